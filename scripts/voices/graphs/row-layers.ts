// Layers over [time, channels] matrices. With time first, a convolution is one matrix product.
import type { GraphBuilder } from './graph-builder';
import { type Layer, matrixOf, type StockModel, type Weights } from './stock-model';

// Both sides are unsigned: with signed weights, x86 processors without VNNI overflow their 16-bit sums.
const BYTE_ZERO = 128;
const BYTE_REACH = 127;

/** [taps × inputs, outputs], to match the rows that `windows` makes. */
export function matrixOfLayer({ weight }: Layer): Weights {
    const [outputs, inputs, taps] = weight.dims as [number, number, number];
    return matrixOf(
        taps * inputs,
        outputs,
        (row, output) => weight.data[(output * inputs + (row % inputs)) * taps + Math.floor(row / inputs)]!,
    );
}

export function dense(graph: GraphBuilder, rows: string, layer: Layer): string {
    return graph.op('Gemm', [rows, graph.weights(matrixOfLayer(layer)), graph.vector(layer.bias)]);
}

/** Each column gets its own scale. */
function quantize({ data, dims }: Weights): { bytes: Uint8Array; scales: Float32Array } {
    const columns = dims[1]!;
    const scales = new Float32Array(columns).fill(1e-12);
    for (let index = 0; index < data.length; index++) {
        scales[index % columns] = Math.max(scales[index % columns]!, Math.abs(data[index]!) / BYTE_REACH);
    }
    const bytes = new Uint8Array(data.length);
    for (let index = 0; index < data.length; index++) {
        bytes[index] = BYTE_ZERO + Math.round(data[index]! / scales[index % columns]!);
    }
    return { bytes, scales };
}

function byteProduct(graph: GraphBuilder, unitRows: string, layer: Layer, bias: string[]): string {
    const matrix = matrixOfLayer(layer);
    const { bytes, scales } = quantize(matrix);
    const [step, zero] = [graph.scalar(1 / BYTE_REACH), graph.byte(BYTE_ZERO)];
    const rowBytes = graph.op('QuantizeLinear', [unitRows, step, zero]);
    const weightBytes = graph.bytes(bytes, matrix.dims);
    return graph.op('MatMulIntegerToFloat', [rowBytes, weightBytes, step, graph.vector(scales), zero, zero, ...bias]);
}

/** `dense` in 8-bit arithmetic, for values within ±1. */
export function unitByteDense(graph: GraphBuilder, unitRows: string, layer: Layer): string {
    return byteProduct(graph, unitRows, layer, [graph.vector(layer.bias)]);
}

/**
 * `dense` in 8-bit arithmetic. Each row is scaled by its own peak. The runtime's dynamic quantization scales by the
 * peak of the whole input, so the sound would depend on where the chunks were cut.
 */
export function byteDense(graph: GraphBuilder, rows: string, layer: Layer): string {
    const peak = graph.op('ReduceMax', [graph.op('Abs', [rows])], { axes: [1] });
    const scale = graph.op('Add', [peak, graph.scalar(1e-9)]);
    const product = byteProduct(graph, graph.op('Div', [rows, scale]), layer, []);
    return graph.op('Add', [graph.op('Mul', [product, scale]), graph.vector(layer.bias)]);
}

export function rowCount(graph: GraphBuilder, rows: string): string {
    return graph.op('Gather', [graph.op('Shape', [rows]), graph.ints([0], [])]);
}

/** The number of every `step`th row, and of the last row. */
export function stepNumbers(graph: GraphBuilder, rows: string, step: number): { numbers: string; last: string } {
    const count = rowCount(graph, rows);
    return {
        numbers: graph.op('Range', [graph.ints([0], []), count, graph.ints([step], [])]),
        last: graph.op('Sub', [count, graph.ints([1], [])]),
    };
}

/** [time, 1]: the number of each row. */
export function rowNumbers(graph: GraphBuilder, rows: string): string {
    return graph.reshape(stepNumbers(graph, rows, 1).numbers, [-1, 1]);
}

/** Returns a function from [time, channels] to [time, taps × channels]: each row with its neighbours, zero past the ends. */
export function windows(graph: GraphBuilder, numbers: string, taps: number, dilation = 1): (rows: string) => string {
    const reach = ((taps - 1) / 2) * dilation;
    const picks = graph.op('Add', [numbers, graph.ints(Array.from({ length: taps }, (_, tap) => tap * dilation))]);
    return (rows) => {
        const padded = graph.op('Pad', [rows, graph.ints([reach, 0, reach, 0])]);
        return graph.op('Flatten', [graph.op('Gather', [padded, picks])]);
    };
}

export function layerNorm(graph: GraphBuilder, stock: StockModel, rows: string, name: string): string {
    const [gamma, beta] = [stock.named(`${name}.gamma`), stock.named(`${name}.beta`)];
    return graph.op('LayerNormalization', [rows, graph.weights(gamma), graph.weights(beta)], { epsilon: 1e-5 });
}
