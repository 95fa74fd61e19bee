import { statSync } from 'node:fs';

import { onnx } from 'onnx-proto';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { expect, test } from 'vitest';

import { CHANNELS, CONTROLS, DECODER_CONTEXT, FRAME_SAMPLES, MODEL_PARTS } from '@/voices/neural/model-shape';
import { symbolIds } from '@/voices/neural/symbols';
import { agreement } from '@/voices/neural/testing/real-voice';
import { createTurns, openVoiceModel } from '@/voices/neural/voice-model';

import { CACHE_FOLDER } from '../../paths';
import { loadStockModel } from '../download-model';
import { nodeModels } from '../node-models';
import { preparedFile, prepareVoice } from '../prepare-voice';

const SYMBOLS = 'ðə ɡˈeɪt ʃˈʌt bɪhˈaɪnd hɜː.';
const INNER_VALUES = ['/Exp_output_0', '/enc_p/Split_output_0', '/Mul_7_output_0'];

/** The published graph, run without noise, with the values between its parts as outputs. */
async function runStock() {
    const stock = onnx.ModelProto.decode(await loadStockModel('kristin', CACHE_FOLDER));
    stock.graph.output.push(...INNER_VALUES.map((name) => ({ name })));
    const options = { intraOpNumThreads: 1, graphOptimizationLevel: 'disabled' };
    const session = await InferenceSession.create(onnx.ModelProto.encode(stock).finish(), options);
    const ids = [...symbolIds(SYMBOLS)];
    const outputs = await session.run({
        input: new Tensor('int64', ids, [1, ids.length]),
        input_lengths: new Tensor('int64', [ids.length], [1]),
        scales: new Tensor('float32', [0, 1, 0], [3]),
    });
    const [frames, mean, latent] = INNER_VALUES.map((name) => outputs[name].data);
    const timeFirst = (data) =>
        data.map((_, at) => data[(at % CHANNELS) * (data.length / CHANNELS) + Math.floor(at / CHANNELS)]);
    return { frames, mean: timeFirst(mean), latent: timeFirst(latent), samples: outputs.output.data };
}

test('each rebuilt part gives what the published model gives', async () => {
    await prepareVoice('kristin');
    const [stock, model] = await Promise.all([runStock(), openVoiceModel(nodeModels(), 'kristin', createTurns())]);

    const encoding = await model.encode(SYMBOLS, 0);
    const symbolOfFrame = Int32Array.from([...stock.frames].flatMap((length, at) => Array(Math.ceil(length)).fill(at)));
    const count = symbolOfFrame.length;
    const frames = {
        symbolOfFrame,
        noise: new Float32Array(count * CHANNELS),
        controls: new Float32Array(count * CONTROLS),
    };
    const latent = await model.flow({ ...encoding, mean: stock.mean }, frames, Array(CONTROLS * CHANNELS).fill(0));
    const context = DECODER_CONTEXT * FRAME_SAMPLES;

    // The encoder and the flow work in 8 bits; the decoder differs only by rounding.
    expect(agreement(stock.frames, encoding.frames)).toBeGreaterThan(28);
    expect(agreement(stock.mean, encoding.mean)).toBeGreaterThan(28);
    expect(agreement(stock.latent, latent)).toBeGreaterThan(33);
    expect(agreement(stock.samples.slice(context, -context), await model.decode(stock.latent))).toBeGreaterThan(90);
    expect(MODEL_PARTS.reduce((bytes, part) => bytes + statSync(preparedFile('kristin', part)).size, 0)).toBeLessThan(
        25e6,
    );
});
