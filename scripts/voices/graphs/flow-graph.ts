import { CHANNELS, CONTROLS, NOISE_SCALE } from '@/voices/neural/model-shape';

import { GraphBuilder } from './graph-builder';
import { byteDense, dense, rowNumbers, unitByteDense, windows } from './row-layers';
import type { StockModel } from './stock-model';

const HALF = CHANNELS / 2;
const GATED_LAYERS = 4;

/** What one coupling subtracts from half of the channels, worked out from the other half. */
function couplingShift(
    graph: GraphBuilder,
    stock: StockModel,
    held: string,
    path: string,
    inFives: (rows: string) => string,
): string {
    let rows = dense(graph, held, stock.layer(`${path}/pre`));
    const skips: string[] = [];
    for (let index = 0; index < GATED_LAYERS; index++) {
        const filtered = byteDense(graph, inFives(rows), stock.layer(`${path}/enc/in_layers.${index}`));
        const [signal, gate] = graph.split(filtered, 1, [CHANNELS, CHANNELS]);
        const gated = graph.op('Mul', [graph.op('Tanh', [signal]), graph.op('Sigmoid', [gate])]);
        const mixed = unitByteDense(graph, gated, stock.layer(`${path}/enc/res_skip_layers.${index}`));
        if (index === GATED_LAYERS - 1) {
            skips.push(mixed);
            break;
        }
        const [residual, skip] = graph.split(mixed, 1, [CHANNELS, CHANNELS]);
        rows = graph.op('Add', [rows, residual]);
        skips.push(skip);
    }
    return dense(graph, graph.op('Sum', skips), stock.layer(`${path}/post`));
}

/** Draws each frame from its symbol's distribution, steers it, and turns it into the decoder's latent. */
export function buildFlow(stock: StockModel): Uint8Array {
    const graph = new GraphBuilder();
    const symbolOfFrame = graph.input('symbolOfFrame', 'int32', ['frames']);
    const forEachFrame = (name: string) =>
        graph.op('Gather', [graph.input(name, 'float32', ['symbols', CHANNELS]), symbolOfFrame]);

    const steeredNoise = graph.op(
        'Gemm',
        [
            graph.input('controls', 'float32', ['frames', CONTROLS]),
            graph.input('directions', 'float32', [CONTROLS, CHANNELS]),
            graph.input('noise', 'float32', ['frames', CHANNELS]),
        ],
        { beta: NOISE_SCALE },
    );
    let latent = graph.op('Add', [forEachFrame('mean'), graph.op('Mul', [forEachFrame('deviation'), steeredNoise])]);

    const inFives = windows(graph, rowNumbers(graph, symbolOfFrame), 5);
    for (const coupling of [6, 4, 2, 0]) {
        const flipped = graph.slice(latent, 1, -1, -CHANNELS - 1, -1);
        const [held, moved] = graph.split(flipped, 1, [HALF, HALF]);
        const shift = couplingShift(graph, stock, held, `/flow/flows.${coupling}`, inFives);
        latent = graph.op('Concat', [held, graph.op('Sub', [moved, shift])], { axis: 1 });
    }
    return graph.encode({ latent });
}
