import { resolve } from 'node:path';

import { z } from 'zod';

import { type Pronunciation, pronunciationSchema } from '@/models/dictionary-entry';
import { loadNarrator } from '@/narration/load-narrator';
import type { ScriptSentence } from '@/narration/script';
import { walkScript } from '@/narration/walk-script';
import { errorMessage } from '@/utils/error-message';
import { isEnglish } from '@/utils/language';
import { pauseSeconds } from '@/voices/expression/pauses';
import { createNeuralVoice } from '@/voices/neural/create-neural-voice';
import { ALL_VOICE_IDS, recipeOf } from '@/voices/neural/voice-catalog';
import { SAMPLE_RATE, type TimedWord } from '@/voices/voice';

import { nodeModels } from '../../scripts/voices/node-models';
import { prepareVoice } from '../../scripts/voices/prepare-voice';
import { progressBar } from '../../scripts/voices/progress-bar';
import { describeFailure, writeJson } from '../json-lines';
import { readChapterFile } from '../read-chapter-file';
import { readTextFile } from '../read-text-file';
import { openWavWriter } from '../wav-writer';

type NarrateOptions = { out: string; voice: string; threads?: number; plain?: boolean; dictionary?: string };

async function readDictionary(path: string): Promise<Pronunciation[]> {
    try {
        return z.array(pronunciationSchema).parse(JSON.parse(await readTextFile(path)));
    } catch (error) {
        throw new Error(`The dictionary ${path} cannot be used: ${describeFailure(error)}`);
    }
}

async function fetchVoice(voiceId: string): Promise<void> {
    const recipe = recipeOf(voiceId);
    if (!recipe) {
        throw new Error(`There is no voice called "${voiceId}". Choose from ${ALL_VOICE_IDS.join(', ')}.`);
    }
    await prepareVoice(recipe.model).catch((error: unknown) => {
        throw new Error(`The voice ${recipe.model} is not here: ${errorMessage(error)}.`);
    });
}

function rounded(value: number): number {
    return Math.round(value * 10_000) / 10_000;
}

function describeSentence({ start, end, words }: ScriptSentence, timed: TimedWord[], from: number, to: number) {
    return {
        start,
        end,
        from: rounded(from),
        to: rounded(to),
        words: timed.map((word, index) => ({
            ...word,
            from: rounded(from + word.from),
            to: rounded(Math.min(to, from + word.to)),
            mood: words[index]!.mood,
            emphasis: words[index]!.emphasis,
        })),
    };
}

export async function runNarrate(file: string, options: NarrateOptions): Promise<void> {
    if ([file, options.dictionary].some((input) => input && resolve(input) === resolve(options.out))) {
        throw new Error(`--out would overwrite ${options.out}, which is being read.`);
    }
    const chapter = await readChapterFile(file);
    if (!isEnglish(chapter.language)) {
        throw new Error(`The neural voices read only English, and the language of ${file} is "${chapter.language}".`);
    }
    const dictionary = options.dictionary ? await readDictionary(options.dictionary) : [];
    await fetchVoice(options.voice);

    const loadStart = performance.now();
    const voice = createNeuralVoice(nodeModels(options.threads));
    const [narrator] = await Promise.all([loadNarrator(), voice.load(options.voice)]);
    const loadMs = performance.now() - loadStart;

    const expression = options.plain ? 'off' : 'full';
    const { signal } = new AbortController();
    const sentences = [];
    const wav = await openWavWriter(options.out);
    const bar = progressBar('Narrating', chapter.text.length);
    const [renderStart, cpuStart] = [performance.now(), process.cpuUsage()];
    let firstAudioMs: number | null = null;
    try {
        for (const sentence of walkScript(narrator.script(chapter, dictionary))) {
            const from = wav.seconds;
            const timed: TimedWord[] = [];
            const request = { chapterId: null, sentence, voiceId: options.voice, isUrgent: from === 0 };
            for await (const { samples, words } of voice.render({ ...request, expression }, signal)) {
                firstAudioMs ??= performance.now() - renderStart;
                timed.push(...words);
                await wav.write(samples);
            }
            sentences.push(describeSentence(sentence, timed, from, wav.seconds));
            await wav.write(new Float32Array(Math.round(pauseSeconds(sentence, expression) * SAMPLE_RATE)));
            bar.update(sentence.end);
        }
        bar.update(chapter.text.length);
    } finally {
        bar.stop();
        await wav.close();
    }
    const { user, system } = process.cpuUsage(cpuStart);

    await writeJson({
        text: chapter.text,
        voice: options.voice,
        sampleRate: SAMPLE_RATE,
        seconds: rounded(wav.seconds),
        loadMs: Math.round(loadMs),
        firstAudioMs: Math.round(firstAudioMs ?? 0),
        renderMs: Math.round(performance.now() - renderStart),
        cpuMs: Math.round((user + system) / 1000),
        sentences,
    });
}
