import { BREATHS } from '../expression/expression-table';
import { endingAt } from '../expression/sentence-shape';
import { wordDeliveries } from '../expression/word-delivery';
import { SAMPLE_RATE, type SpeechChunk, type SpeechRequest } from '../voice';
import { planFrames } from './frame-plan';
import { FRAME_SAMPLES } from './model-shape';
import { phraseSound } from './phrase-sound';
import { phrasesOf } from './phrases';
import { createResampler } from './resampler';
import type { VoiceModel } from './voice-model';
import { RHYTHM_NOISE, type VoiceTuning } from './voice-tuning';
import { createWordTimes } from './word-times';

function silence(seconds: number): Float32Array {
    return new Float32Array(Math.round(seconds * SAMPLE_RATE));
}

/** One sentence, a phrase at a time. A phrase's word times come with its first chunk. */
export async function* speakSentence(
    model: VoiceModel,
    tuning: VoiceTuning,
    { sentence, expression, isUrgent }: Pick<SpeechRequest, 'sentence' | 'expression' | 'isUrgent'>,
    signal: AbortSignal,
): AsyncGenerator<SpeechChunk> {
    const { size, model: modelId } = tuning.recipe;
    const deliveries = wordDeliveries(sentence, expression);
    const phrases = phrasesOf(sentence.words);
    const times = createWordTimes(sentence.words);
    let elapsed = 0;

    for (const [index, phrase] of phrases.entries()) {
        const encoding = signal.aborted ? null : await model.encode(phrase.symbols, RHYTHM_NOISE[modelId]);
        if (!encoding || signal.aborted) {
            return;
        }
        const plan = planFrames(phrase, encoding, deliveries, tuning);
        const { wordIndex: lastWord, phraseEnd } = phrase.pieces[phrase.pieces.length - 1]!;
        const isLast = index === phrases.length - 1;
        const stopsShort = isLast && expression !== 'off' && endingAt(sentence.words, lastWord) === 'breakingOff';
        const job = {
            model,
            encoding,
            plan,
            directions: tuning.model.directions,
            isUrgent: isUrgent && index === 0,
            stopsShort,
        };
        const resample = size === 1 ? null : createResampler(size);
        const elapsedBefore = elapsed;

        for await (const chunk of phraseSound(job, signal)) {
            if (elapsed === elapsedBefore) {
                const secondsAt = (frame: number) =>
                    (elapsed + Math.max(0, frame - chunk.from) * FRAME_SAMPLES * size) / SAMPLE_RATE;
                plan.spans.forEach(({ from, to }, piece) =>
                    times.add(phrase.pieces[piece]!.wordIndex, secondsAt(from), secondsAt(to)),
                );
            }
            const samples = resample ? resample(chunk.samples, chunk.isLast) : chunk.samples;
            elapsed += samples.length;
            yield { samples, words: isLast ? times.takeRest() : times.take() };
        }
        if (!isLast && !signal.aborted) {
            const samples = silence((BREATHS[phraseEnd] ?? BREATHS.other) * (1 + deliveries[lastWord]!.breakLength));
            elapsed += samples.length;
            yield { samples, words: [] };
        }
    }
    // Words in a script that the voice cannot read still get their turn, so that the player moves on.
    if (phrases.length === 0) {
        yield { samples: silence(BREATHS.other), words: times.takeRest() };
    }
}
