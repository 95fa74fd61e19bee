import { expect, test } from 'vitest';

import { nodeModels } from '../../../scripts/voices/node-models';
import { prepareVoice } from '../../../scripts/voices/prepare-voice';
import { wordDeliveries } from '../expression/word-delivery';
import { planFrames } from './frame-plan';
import { withDecoderContext } from './latent-reader';
import { applyGains } from './mastering';
import { CHANNELS, FRAME_SAMPLES } from './model-shape';
import { noiseRows } from './noise';
import { phraseSound } from './phrase-sound';
import { phrasesOf } from './phrases';
import { agreement, joined, sentenceOf } from './testing/real-voice';
import { recipeOf } from './voice-catalog';
import { createTurns, openVoiceModel } from './voice-model';
import { tuningOf } from './voice-tuning';

test('a phrase made in chunks is the phrase made whole', async () => {
    await prepareVoice('kristin');
    const model = await openVoiceModel(nodeModels(), 'kristin', createTurns());
    const sentence = await sentenceOf(
        '“Get away from the rail!” he roared, and the whole deck leaned towards the river.',
    );
    const tuning = tuningOf('kristin', recipeOf('kristin'));
    const { directions } = tuning.model;
    const [phrase] = phrasesOf(sentence.words);
    const encoding = await model.encode(phrase.symbols, 0.6);
    const plan = planFrames(phrase, encoding, wordDeliveries(sentence, 'full'), tuning);

    const latent = await model.flow(encoding, { ...plan, noise: noiseRows(plan.noiseSeeds, CHANNELS) }, directions);
    const whole = await model.decode(withDecoderContext(latent, 0, plan.gains.length));
    applyGains(whole, plan.gains, 0);
    const chunks = [];
    const job = { model, encoding, plan, directions, isUrgent: true, stopsShort: false };
    for await (const chunk of phraseSound(job, new AbortController().signal)) {
        chunks.push(chunk);
    }

    // The first and last frames are faded.
    const chunked = joined(chunks.map(({ samples }) => samples)).subarray(FRAME_SAMPLES, -FRAME_SAMPLES);
    const expected = whole.subarray((chunks[0].from + 1) * FRAME_SAMPLES).subarray(0, chunked.length);
    expect(chunks.length).toBeGreaterThan(3);
    expect(agreement(expected, chunked)).toBeGreaterThan(80);
    expect(chunked.reduce((most, sample, index) => Math.max(most, Math.abs(sample - expected[index])), 0)).toBeLessThan(
        1e-4,
    );
});
