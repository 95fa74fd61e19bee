// Toom-Cook convolution, also known as Winograd's. A tile of `size` outputs takes size + taps - 1 products for each
// pair of channels, in place of size × taps. Those products are nearly all of the decoder's work.
import type { GraphBuilder } from './graph-builder';
import { matrixOfLayer, stepNumbers } from './row-layers';
import { type Layer, matrixOf, type Weights } from './stock-model';

/** Points spread evenly round the projective line keep rounding errors far smaller than the usual 0, ±1, ±2. */
function angleOf(point: number, points: number): number {
    return (Math.PI * point) / points;
}

function powerAt(point: number, points: number, power: number, terms: number): number {
    const angle = angleOf(point, points);
    return Math.sin(angle) ** power * Math.cos(angle) ** (terms - 1 - power);
}

/** The coefficients of the polynomial that is 1 at `point` and 0 at the others. */
function lagrangePolynomial(point: number, points: number): number[] {
    let coefficients = [1];
    for (let other = 0; other < points; other++) {
        if (other === point) {
            continue;
        }
        const angle = angleOf(other, points);
        const gap = Math.sin(angle - angleOf(point, points));
        const before = coefficients;
        coefficients = [...before, 0].map(
            (value, power) => (value * Math.sin(angle) - (before[power - 1] ?? 0) * Math.cos(angle)) / gap,
        );
    }
    return coefficients;
}

/** A tile's outputs are `output × ((kernel × taps) ⊙ (input × samples))`. */
function tileTransforms(size: number, taps: number): Record<'input' | 'kernel' | 'output', Weights> {
    const points = size + taps - 1;
    const polynomials = Array.from({ length: points }, (_, point) => lagrangePolynomial(point, points));
    return {
        input: matrixOf(points, points, (point, power) => polynomials[point]![power]!),
        kernel: matrixOf(points, taps, (point, power) => powerAt(point, points, power, taps)),
        output: matrixOf(size, points, (power, point) => powerAt(point, points, power, size)),
    };
}

/**
 * Convolves [time, channels]. `time` must be a multiple of `size` × the dilation. Past either end
 * the input is repeated, so rows within the layer's reach of an end are not to be kept.
 */
export function fastConvolve(graph: GraphBuilder, rows: string, layer: Layer, size: number): string {
    const [outputs, inputs, taps] = layer.weight.dims as [number, number, number];
    const points = size + taps - 1;
    const { input, kernel, output } = tileTransforms(size, taps);

    // The runtime works this out once, as it loads. Stored, it would be twice the size.
    const tapWeights = graph.weights({ data: matrixOfLayer(layer).data, dims: [taps, inputs * outputs] });
    const kernels = graph.reshape(graph.op('MatMul', [graph.weights(kernel), tapWeights]), [points, inputs, outputs]);

    // With `dilation` rows side by side, neighbouring taps read neighbouring rows.
    const folded = graph.reshape(rows, [-1, layer.dilation * inputs]);
    const { numbers: tileStarts, last } = stepNumbers(graph, folded, size);
    const offsets = Array.from({ length: points }, (_, point) => point - Math.floor(taps / 2));
    const picks = graph.op('Clip', [
        graph.op('Add', [graph.ints(offsets, [points, 1]), tileStarts]),
        graph.ints([0], []),
        last,
    ]);
    const tiles = graph.reshape(graph.op('Gather', [folded, picks]), [points, -1]);

    const atPoints = graph.reshape(graph.op('MatMul', [graph.weights(input), tiles]), [points, -1, inputs]);
    const products = graph.op('MatMul', [atPoints, kernels]);
    const width = layer.dilation * outputs;
    const results = graph.op('MatMul', [graph.weights(output), graph.reshape(products, [points, -1])]);
    let tileRows = graph.op('Transpose', [graph.reshape(results, [size, -1, width])], { perm: [1, 0, 2] });
    if (layer.bias.some((value) => value !== 0)) {
        // Added to whole tiles, because the runtime is slow at repeating a short vector.
        const tileBias = matrixOf(size, width, (_, column) => layer.bias[column % outputs]!);
        tileRows = graph.op('Add', [tileRows, graph.weights(tileBias)]);
    }
    return graph.reshape(tileRows, [-1, outputs]);
}
