import { CHANNELS } from '@/voices/neural/model-shape';

import { predictFrames } from './duration-graph';
import { GraphBuilder } from './graph-builder';
import { byteDense, dense, layerNorm, rowNumbers, windows } from './row-layers';
import { type Layer, matrixOf, type StockModel } from './stock-model';

const LAYERS = 6;
const HEADS = 2;
const HEAD_SIZE = CHANNELS / HEADS;
/** Attention knows the relative position of this many symbols on each side. */
const REACH = 4;
const BAND = 2 * REACH + 1;

/** Indexes that move between a [heads, time, time] matrix and the band around its diagonal. */
type BandIndexes = { toSquare: string; toBand: string };

function bandIndexes(graph: GraphBuilder, numbers: string): BandIndexes {
    const forEachHead = (indexes: string) => graph.op('Expand', [indexes, graph.ints([HEADS, 1, 1])]);
    const distance = graph.op('Sub', [graph.reshape(numbers, [1, -1]), numbers]);
    const shifted = graph.op('Add', [distance, graph.ints([REACH + 1])]);
    return {
        toSquare: forEachHead(graph.op('Clip', [shifted, graph.ints([0], []), graph.ints([BAND + 1], [])])),
        toBand: forEachHead(graph.op('Add', [numbers, graph.ints([...Array(BAND).keys()])])),
    };
}

function sideBySide(layers: Layer[]): Layer {
    const data = Float32Array.from(layers.flatMap(({ weight }) => [...weight.data]));
    const bias = Float32Array.from(layers.flatMap((layer) => [...layer.bias]));
    return { weight: { data, dims: [bias.length, CHANNELS, 1] }, bias, dilation: 1 };
}

function attend(graph: GraphBuilder, stock: StockModel, rows: string, index: number, band: BandIndexes): string {
    const layer = (name: string) => stock.layer(`/enc_p/encoder/attn_layers.${index}/conv_${name}`);
    const positions = (name: string) => stock.named(`enc_p.encoder.attn_layers.${index}.emb_rel_${name}`);

    const projected = byteDense(graph, rows, sideBySide(['q', 'k', 'v'].map(layer)));
    const heads = graph.op('Transpose', [graph.reshape(projected, [-1, 3 * HEADS, HEAD_SIZE])], { perm: [1, 0, 2] });
    const [rawQuery, key, value] = graph.split(heads, 0, [HEADS, HEADS, HEADS]);
    const query = graph.op('Mul', [rawQuery, graph.scalar(HEAD_SIZE ** -0.5)]);

    // The first and last columns are zero, and stand for every symbol out of reach.
    const { data: keyPositions } = positions('k');
    const positionKeys = matrixOf(HEAD_SIZE, BAND + 2, (row, at) => keyPositions[(at - 1) * HEAD_SIZE + row] ?? 0);
    const positionScores = graph.op('MatMul', [query, graph.weights(positionKeys)]);
    const scores = graph.op('Add', [
        graph.op('MatMul', [query, graph.op('Transpose', [key], { perm: [0, 2, 1] })]),
        graph.op('GatherElements', [positionScores, band.toSquare], { axis: 2 }),
    ]);
    const shares = graph.op('Softmax', [scores]);
    const padded = graph.op('Pad', [shares, graph.ints([0, 0, REACH, 0, 0, REACH])]);
    const nearShares = graph.op('GatherElements', [padded, band.toBand], { axis: 2 });
    const mixed = graph.op('Add', [
        graph.op('MatMul', [shares, value]),
        graph.op('MatMul', [nearShares, graph.weights(positions('v'))]),
    ]);
    const joined = graph.reshape(graph.op('Transpose', [mixed], { perm: [1, 0, 2] }), [-1, CHANNELS]);
    return byteDense(graph, joined, layer('o'));
}

/** From symbol ids to each one's length in frames, and the mean and deviation of its latent. */
export function buildEncoder(stock: StockModel): Uint8Array {
    const graph = new GraphBuilder();
    const ids = graph.input('ids', 'int32', ['symbols']);
    const noise = graph.input('noise', 'float32', ['symbols', 2]);

    const embedded = graph.op('Gather', [graph.weights(stock.inputOf('/enc_p/emb/Gather', 0)), ids]);
    let rows = graph.op('Mul', [embedded, graph.scalar(Math.sqrt(CHANNELS))]);
    const numbers = rowNumbers(graph, rows);
    const band = bandIndexes(graph, numbers);
    const inThrees = windows(graph, numbers, 3);

    for (let index = 0; index < LAYERS; index++) {
        const addAndNorm = (change: string, norm: number) =>
            layerNorm(graph, stock, graph.op('Add', [rows, change]), `enc_p.encoder.norm_layers_${norm}.${index}`);
        const convolve = (input: string, name: string) =>
            byteDense(graph, inThrees(input), stock.layer(`/enc_p/encoder/ffn_layers.${index}/${name}`));

        rows = addAndNorm(attend(graph, stock, rows, index, band), 1);
        rows = addAndNorm(convolve(graph.op('Relu', [convolve(rows, 'conv_1')]), 'conv_2'), 2);
    }

    const [mean, logDeviation] = graph.split(dense(graph, rows, stock.layer('/enc_p/proj')), 1, [CHANNELS, CHANNELS]);
    const frames = predictFrames(graph, stock, { rows, numbers, noise });
    return graph.encode({ frames, mean, deviation: graph.op('Exp', [logDeviation]) });
}
