import { CHANNELS, DECODER_CONTEXT, FRAME_SAMPLES } from '@/voices/neural/model-shape';

import { fastConvolve } from './fast-convolution';
import { GraphBuilder } from './graph-builder';
import { dense, rowCount } from './row-layers';
import { type Layer, matrixOf, type StockModel } from './stock-model';

const BLOCKS = 3;
const TILE = 6;
const WIDEST_DILATION = 12;
/** The last layer gives this many samples to a row. */
const SAMPLES_PER_ROW = 8;

/**
 * `margin` is how many rows a stage works out beyond each end of the chunk: the 45 that its own convolutions reach,
 * and what the later stages need. The other context frames are dropped as early as they can be.
 */
const STAGES = [
    { inputRowsPerFrame: 1, stride: 8, margin: 52 },
    { inputRowsPerFrame: 8, stride: 8, margin: 60 },
    { inputRowsPerFrame: 64, stride: 4, margin: 50 },
];

function scaled(layer: Layer, factor: number): Layer {
    return { ...layer, weight: { ...layer.weight, data: layer.weight.data.map((value) => value * factor) } };
}

/** A transposed convolution as an ordinary one of two taps, which gives `stride` rows side by side. */
function upsampling({ weight, bias }: Layer, stride: number): Layer {
    const [inputs, outputs, taps] = weight.dims as [number, number, number];
    const { data } = matrixOf(stride * outputs, inputs * 2, (row, column) => {
        const [phase, output, input, tap] = [Math.floor(row / outputs), row % outputs, column >> 1, column & 1];
        return weight.data[(input * outputs + output) * taps + phase + (1 - tap) * stride]!;
    });
    return {
        weight: { data, dims: [stride * outputs, inputs, 2] },
        bias: Float32Array.from({ length: stride * outputs }, (_, row) => bias[row % outputs]!),
        dilation: 1,
    };
}

/** The last convolution, for rows that hold `SAMPLES_PER_ROW` steps side by side. */
function toSamples({ weight }: Layer): Layer {
    const [, inputs, taps] = weight.dims as [number, number, number];
    const { data } = matrixOf(SAMPLES_PER_ROW, SAMPLES_PER_ROW * inputs * 2, (sample, column) => {
        const [place, row] = [column >> 1, column & 1];
        const tap = row * SAMPLES_PER_ROW + Math.floor(place / inputs) - sample;
        return tap >= 0 && tap < taps ? weight.data[(place % inputs) * taps + tap]! : 0;
    });
    const dims = [SAMPLES_PER_ROW, SAMPLES_PER_ROW * inputs, 2];
    return { weight: { data, dims }, bias: new Float32Array(SAMPLES_PER_ROW), dilation: 1 };
}

/** `count` rows of output, the first reading from row `first`. Past the end, the last row is repeated. */
function convolveFrom(graph: GraphBuilder, rows: string, layer: Layer, first: number, count: string): string {
    const starts = graph.reshape(graph.op('Range', [graph.ints([0], []), count, graph.ints([1], [])]), [-1, 1]);
    const taps = graph.ints(Array.from({ length: layer.weight.dims[2]! }, (_, tap) => first + tap));
    const last = graph.op('Sub', [rowCount(graph, rows), graph.ints([1], [])]);
    const picks = graph.op('Min', [graph.op('Add', [starts, taps]), last]);
    return dense(graph, graph.op('Flatten', [graph.op('Gather', [rows, picks])]), layer);
}

function leaky(graph: GraphBuilder, rows: string, alpha = 0.1): string {
    return graph.op('LeakyRelu', [rows], { alpha });
}

/** The sum of a stage's residual blocks. The next layer's weights turn it into their mean. */
function residualBlocks(graph: GraphBuilder, stock: StockModel, input: string, stage: number): string {
    const layersAt = (depth: number) =>
        Array.from({ length: BLOCKS }, (_, block) =>
            stock.layer(`/dec/resblocks.${stage * BLOCKS + block}/convs.${depth}`),
        );
    const [inner, outer] = [layersAt(0), layersAt(1)];
    const outerBias = outer[0]!.bias.map((_, channel) => outer.reduce((sum, { bias }) => sum + bias[channel]!, 0));

    const activated = leaky(graph, input);
    const blocks = inner.map((layer, block) => {
        const middle = graph.op('Add', [fastConvolve(graph, activated, layer, TILE), input]);
        const bias = block === 0 ? outerBias : outerBias.map(() => 0);
        return graph.op('Add', [fastConvolve(graph, leaky(graph, middle), { ...outer[block]!, bias }, TILE), middle]);
    });
    return graph.op('Sum', blocks);
}

/** From a chunk's latent, with `DECODER_CONTEXT` more frames on each side, to the chunk's samples. */
export function buildDecoder(stock: StockModel): Uint8Array {
    const graph = new GraphBuilder();
    const whole = (operator: string, value: string, by: number) => graph.op(operator, [value, graph.ints([by], [])]);

    const latent = graph.input('latent', 'float32', ['frames', CHANNELS]);
    const frames = whole('Sub', rowCount(graph, latent), 2 * DECODER_CONTEXT);
    let rowsBefore = DECODER_CONTEXT - 3;
    let rows = convolveFrom(graph, latent, stock.layer('/dec/conv_pre'), 0, whole('Add', frames, 2 * rowsBefore));

    STAGES.forEach(({ inputRowsPerFrame, stride, margin }, stage) => {
        const layer = scaled(stock.layer(`/dec/ups.${stage}`, 'ConvTranspose'), stage === 0 ? 1 : 1 / BLOCKS);
        const reach = (margin + stride / 2) / stride;
        const needed = whole('Add', whole('Mul', frames, inputRowsPerFrame), 2 * reach - 1);
        const group = (TILE * WIDEST_DILATION) / stride;
        const inWholeTiles = whole('Mul', whole('Div', whole('Add', needed, group - 1), group), group);
        const phases = convolveFrom(
            graph,
            leaky(graph, rows),
            upsampling(layer, stride),
            rowsBefore - reach,
            inWholeTiles,
        );
        rows = residualBlocks(graph, stock, graph.reshape(phases, [-1, layer.bias.length]), stage);
        rowsBefore = margin;
    });

    const post = scaled(stock.layer('/dec/conv_post'), 1 / BLOCKS);
    const aligned = graph.slice(rows, 0, rowsBefore - 3, ((rowsBefore - 3) % SAMPLES_PER_ROW) - SAMPLES_PER_ROW);
    const folded = graph.reshape(leaky(graph, aligned, 0.01), [-1, SAMPLES_PER_ROW * post.weight.dims[1]!]);
    const count = whole('Mul', frames, FRAME_SAMPLES / SAMPLES_PER_ROW);
    const samples = convolveFrom(graph, folded, toSamples(post), 0, count);
    return graph.encode({ samples: graph.op('Tanh', [samples]) });
}
