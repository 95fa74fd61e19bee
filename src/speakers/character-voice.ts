import type { ScriptSentence } from '@/narration/script';
import { sliceSentence } from '@/narration/slice-sentence';
import { BREATHS } from '@/voices/expression/expression-table';
import { SAMPLE_RATE, type RenderedVoice, type SpeechRequest } from '@/voices/voice';

import type { Character } from './cast';
import type { CastReader, Part } from './cast-reader';

/** Null leaves the character to the narrator. */
export type VoiceOf = (character: Character) => string | null;

type Run = { voiceId: string; sentence: ScriptSentence };

function runsOf({ sentence, voiceId: narratorId }: SpeechRequest, parts: Part[], voiceOf: VoiceOf): Run[] {
    const near = parts.filter(({ start, end }) => start < sentence.end && end > sentence.start);
    const voiceIds = sentence.words.map((word) => {
        const part = near.find(({ start, end }) => start <= word.start && word.start < end);
        return (part && voiceOf(part.character)) ?? narratorId;
    });
    const firsts = voiceIds.flatMap((voiceId, at) => (voiceId === voiceIds[at - 1] ? [] : [at]));
    return firsts.map((first, at) => ({
        voiceId: voiceIds[first]!,
        sentence: sliceSentence(sentence, first, (firsts[at + 1] ?? voiceIds.length) - 1),
    }));
}

/** Cuts a sentence where its speaker changes, and has `voice` say each run of words as that speaker. */
export function createCharacterVoice(voice: RenderedVoice, castOf: CastReader, voiceOf: VoiceOf): RenderedVoice {
    return {
        async *render(request, signal) {
            const runs = runsOf(request, request.chapterId ? await castOf(request.chapterId) : [], voiceOf);
            let sampleCount = 0;
            for (const [at, run] of runs.entries()) {
                if (signal.aborted) {
                    return;
                }
                if (at > 0) {
                    const breath = BREATHS[runs[at - 1]!.sentence.words.at(-1)!.phraseEnd] ?? BREATHS.other;
                    const samples = new Float32Array(Math.round(breath * SAMPLE_RATE));
                    sampleCount += samples.length;
                    yield { samples, words: [] };
                }
                const lead = sampleCount / SAMPLE_RATE;
                const isUrgent = request.isUrgent && at === 0;
                for await (const { samples, words } of voice.render({ ...request, ...run, isUrgent }, signal)) {
                    sampleCount += samples.length;
                    yield { samples, words: words.map((it) => ({ ...it, from: lead + it.from, to: lead + it.to })) };
                }
            }
        },
    };
}
