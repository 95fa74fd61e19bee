// Measures each voice and rewrites src/voices/neural/calibration.json: npx tsx scripts/voices/calibrate.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { loadNarrator } from '@/narration/load-narrator';
import type { ScriptSentence } from '@/narration/script';
import { walkScript } from '@/narration/walk-script';
import { pauseSeconds } from '@/voices/expression/pauses';
import { CHANNELS } from '@/voices/neural/model-shape';
import { normalNumbers } from '@/voices/neural/noise';
import { phrasesOf } from '@/voices/neural/phrases';
import { speakSentence } from '@/voices/neural/speak-sentence';
import { ALL_VOICE_IDS, type ModelId, NEURAL_VOICES, recipeOf } from '@/voices/neural/voice-catalog';
import { createTurns, type Encoding, frameCountOf, openVoiceModel, type VoiceModel } from '@/voices/neural/voice-model';
import { type ModelCalibration, RHYTHM_NOISE, type VoiceTuning } from '@/voices/neural/voice-tuning';
import { SAMPLE_RATE } from '@/voices/voice';

import { median } from '../../bench/timing';
import { PROJECT_ROOT } from '../paths';
import { findDirections, renderSteered } from './calibration/find-directions';
import { frameChanges, levelOf } from './calibration/measure-sound';
import { CALIBRATION_PASSAGE } from './calibration/passage';
import { nodeModels } from './node-models';
import { prepareVoice } from './prepare-voice';

/** With pauses. The passage has short words and no dialogue: at this pace, mixed fiction comes out at about 160. */
const WORDS_PER_MINUTE = 188;
/** The mean level of a sentence. It leaves room for a shout. */
const LEVEL_DB = -23;
const TRIAL_STEERING = { up: 4, down: -2.5, bright: 3 };
/** A level is steady long before the passage ends. */
const LEVEL_SENTENCES = 10;

/** What steering by this much does to the pitch and level. */
async function responseTo(model: VoiceModel, encodings: Encoding[], directions: number[], steering: number[]) {
    const [pitches, levels]: [number[], number[]] = [[], []];
    for (const [seed, encoding] of encodings.entries()) {
        const noise = normalNumbers(frameCountOf(encoding) * CHANNELS, seed);
        const plain = await renderSteered(model, encoding, noise);
        const steered = await renderSteered(model, encoding, noise, directions, steering);
        pitches.push(...frameChanges(plain, steered).map(({ pitch }) => pitch));
        levels.push(levelOf(steered) - levelOf(plain));
    }
    return { pitch: median(pitches), level: median(levels) };
}

async function readPlainly(model: VoiceModel, tuning: VoiceTuning, sentences: ScriptSentence[]) {
    let [count, energy] = [0, 0];
    const { signal } = new AbortController();
    for (const sentence of sentences) {
        for await (const { samples } of speakSentence(
            model,
            tuning,
            { sentence, expression: 'off', isUrgent: false },
            signal,
        )) {
            count += samples.length;
            energy += samples.length * 10 ** (levelOf(samples) / 10);
        }
    }
    return { seconds: count / SAMPLE_RATE, level: 10 * Math.log10(energy / count) };
}

async function calibrateModel(id: ModelId, model: VoiceModel, sentences: ScriptSentence[]): Promise<ModelCalibration> {
    const phrases = sentences.flatMap(({ words }) => phrasesOf(words));
    const encodings = await Promise.all(phrases.map(({ symbols }) => model.encode(symbols, RHYTHM_NOISE[id])));
    const directions = await findDirections(model, encodings);

    const some = encodings.filter((_, index) => index % 2 === 0);
    const up = await responseTo(model, some, directions, [TRIAL_STEERING.up, 0]);
    const down = await responseTo(model, some, directions, [TRIAL_STEERING.down, 0]);
    const bright = await responseTo(model, some, directions, [0, TRIAL_STEERING.bright]);
    const steering = {
        raise: TRIAL_STEERING.up / up.pitch,
        lower: TRIAL_STEERING.down / down.pitch,
        sideLevels: [up.level / up.pitch, down.level / -down.pitch, bright.level / TRIAL_STEERING.bright],
        directions,
    };

    const { seconds } = await readPlainly(
        model,
        { recipe: recipeOf(id)!, model: { ...steering, length: 1 }, level: 0 },
        sentences,
    );
    const sum = (of: (sentence: ScriptSentence) => number) =>
        sentences.reduce((total, sentence) => total + of(sentence), 0);
    const wantedSeconds =
        (60 * sum(({ words }) => words.length)) / WORDS_PER_MINUTE - sum((sentence) => pauseSeconds(sentence, 'off'));
    return { length: wantedSeconds / seconds, ...steering };
}

async function calibrate(): Promise<void> {
    const script = (await loadNarrator()).script({ text: CALIBRATION_PASSAGE, marks: [], language: 'en' });
    const sentences = [...walkScript(script)];
    const models: Record<string, ModelCalibration> = {};
    const levels: Record<string, number> = {};

    for (const { id } of NEURAL_VOICES) {
        console.error(`Calibrating ${id}`);
        await prepareVoice(id);
        const model = await openVoiceModel(nodeModels(), id, createTurns());
        const calibration = (models[id] = await calibrateModel(id, model, sentences));
        for (const voiceId of ALL_VOICE_IDS.filter((each) => recipeOf(each)?.model === id)) {
            const tuning = { recipe: recipeOf(voiceId)!, model: calibration, level: 0 };
            levels[voiceId] = LEVEL_DB - (await readPlainly(model, tuning, sentences.slice(0, LEVEL_SENTENCES))).level;
        }
    }
    const json = JSON.stringify({ levels, models }, (_, value) =>
        typeof value === 'number' ? Number(value.toFixed(4)) : value,
    );
    await writeFile(join(PROJECT_ROOT, 'src', 'voices', 'neural', 'calibration.json'), `${json}\n`);
}

void calibrate();
