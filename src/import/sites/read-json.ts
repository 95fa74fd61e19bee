import type { z } from 'zod/mini';

/** Undefined where the text is not JSON of that shape, so that the general reading stands. */
export function readJson<Shape>(schema: z.ZodMiniType<Shape>, json: string | undefined): Shape | undefined {
    try {
        return schema.parse(JSON.parse(json ?? ''));
    } catch {
        return undefined;
    }
}
