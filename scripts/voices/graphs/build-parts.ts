import type { ModelPart } from '@/voices/neural/model-shape';

import { buildDecoder } from './decoder-graph';
import { buildEncoder } from './encoder-graph';
import { buildFlow } from './flow-graph';
import { readStockModel } from './stock-model';

/** Three new graphs over the weights of a published Piper model. */
export function buildParts(stockFile: Uint8Array): Record<ModelPart, Uint8Array> {
    const stock = readStockModel(stockFile);
    return { encoder: buildEncoder(stock), flow: buildFlow(stock), decoder: buildDecoder(stock) };
}
