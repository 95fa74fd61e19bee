import { CHANNELS } from '@/voices/neural/model-shape';

import { type GraphBuilder, INT64 } from './graph-builder';
import { dense, layerNorm, windows } from './row-layers';
import { matrixOf, type StockModel } from './stock-model';

const BINS = 10;
/** The splines cover ±5. The engine's noise never leaves that range, so their straight tails are left out. */
const BOUND = 5;
const LEAST = 1e-3;

type Encoded = { rows: string; numbers: string; noise: string };

/** Three depthwise-separable convolutions, each reaching three times as far as the last. */
function separableStack(graph: GraphBuilder, stock: StockModel, input: string, numbers: string, path: string): string {
    const name = path.slice(1).replaceAll('/', '.');
    let rows = input;
    for (let index = 0; index < 3; index++) {
        const activate = (value: string, norm: number) =>
            graph.op('Gelu', [layerNorm(graph, stock, value, `${name}.norms_${norm}.${index}`)]);
        const { weight, bias, dilation } = stock.layer(`${path}/convs_sep.${index}`);
        const taps = matrixOf(3, CHANNELS, (tap, channel) => weight.data[channel * 3 + tap]!);
        const weighted = graph.op('Mul', [windows(graph, numbers, 3, dilation)(rows), graph.vector(taps.data)]);
        const summed = graph.op('Sum', graph.split(weighted, 1, [CHANNELS, CHANNELS, CHANNELS]));
        const filtered = activate(graph.op('Add', [summed, graph.vector(bias)]), 1);
        const mixed = activate(dense(graph, filtered, stock.layer(`${path}/convs_1x1.${index}`)), 2);
        rows = graph.op('Add', [rows, mixed]);
    }
    return rows;
}

/** [time, BINS + 1]: the edges of the bins, from -BOUND to BOUND. */
function knots(graph: GraphBuilder, logits: string): string {
    const shares = graph.op('Softmax', [graph.op('Mul', [logits, graph.scalar(CHANNELS ** -0.5)])]);
    const runningSum = matrixOf(BINS, BINS + 1, (bin, knot) => (bin < knot ? 2 * BOUND * (1 - LEAST * BINS) : 0));
    const floors = Float32Array.from({ length: BINS + 1 }, (_, knot) => 2 * BOUND * LEAST * knot - BOUND);
    return graph.op('Gemm', [shares, graph.weights(runningSum), graph.vector(floors)]);
}

/** Solves a rational-quadratic spline for `y`. */
function invertSpline(graph: GraphBuilder, y: string, shape: string): string {
    const binary = (operator: string) => (left: string, right: string) => graph.op(operator, [left, right]);
    const [add, subtract, multiply, divide] = [binary('Add'), binary('Sub'), binary('Mul'), binary('Div')];

    const [widths, heights, bends] = graph.split(shape, 1, [BINS, BINS, BINS - 1]);
    const [xKnots, yKnots] = [knots(graph, widths), knots(graph, heights)];
    const innerSlopes = add(graph.op('Softplus', [bends]), graph.scalar(LEAST));
    const slopes = graph.op('Pad', [innerSlopes, graph.ints([0, 1, 0, 1]), graph.scalar(1)]);

    const passed = graph.op('GreaterOrEqual', [y, graph.slice(yKnots, 1, 1, BINS)]);
    const bin = graph.op('ReduceSum', [graph.op('Cast', [passed], { to: INT64 }), graph.ints([1])]);
    const edges = add(bin, graph.ints([0, 1]));
    const atEdges = (table: string) => graph.split(graph.op('GatherElements', [table, edges], { axis: 1 }), 1, [1, 1]);
    const [[x0, x1], [y0, y1], [slope0, slope1]] = [atEdges(xKnots), atEdges(yKnots), atEdges(slopes)];

    const [width, height, rise] = [subtract(x1, x0), subtract(y1, y0), subtract(y, y0)];
    const slope = divide(height, width);
    const curve = multiply(rise, subtract(add(slope0, slope1), add(slope, slope)));
    const a = add(curve, multiply(height, subtract(slope, slope0)));
    const b = subtract(multiply(height, slope0), curve);
    const minusTwoC = multiply(add(slope, slope), rise);
    const discriminant = graph.op('Relu', [add(multiply(b, b), multiply(add(a, a), minusTwoC))]);
    return add(x0, multiply(width, divide(minusTwoC, add(b, graph.op('Sqrt', [discriminant])))));
}

/** [time, 1]: how many frames each symbol lasts, before rounding. */
export function predictFrames(graph: GraphBuilder, stock: StockModel, { rows, numbers, noise }: Encoded): string {
    const project = (input: string, path: string) =>
        dense(graph, separableStack(graph, stock, input, numbers, `${path}/convs`), stock.layer(`${path}/proj`));
    const context = project(dense(graph, rows, stock.layer('/dp/pre')), '/dp');

    let [moved, held] = graph.split(noise, 1, [1, 1]);
    for (const path of ['/dp/flows.7', '/dp/flows.5', '/dp/flows.3']) {
        const conditioned = graph.op('Add', [dense(graph, held, stock.layer(`${path}/pre`)), context]);
        [moved, held] = [held, invertSpline(graph, moved, project(conditioned, path))];
    }

    const shift = stock.named('dp.flows.0.m').data[0]!;
    const scale = Math.exp(stock.inputOf('/dp/flows.0/Exp', 0).data[0]!);
    return graph.op('Exp', [graph.op('Mul', [graph.op('Sub', [held, graph.scalar(shift)]), graph.scalar(scale)])]);
}
