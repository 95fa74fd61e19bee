import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { errorMessage } from '@/utils/error-message';

const identifiedSchema = z.object({ id: z.union([z.string(), z.number()]) });

export async function writeJson(value: unknown): Promise<void> {
    if (!process.stdout.write(`${JSON.stringify(value)}\n`)) {
        await once(process.stdout, 'drain');
    }
}

/** One line that names each field at fault. */
export function describeFailure(error: unknown): string {
    if (error instanceof z.ZodError) {
        return error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean).join(': ')).join('; ');
    }
    return errorMessage(error);
}

/** Answers each JSON line of standard input with one line. A bad item gives `{id, error}`, and the rest go on. */
export async function answerJsonLines<Item>(
    schema: z.ZodType<Item>,
    answer: (item: Item) => object | Promise<object>,
): Promise<void> {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
        const json = line.trim();
        if (!json) {
            continue;
        }
        let id: string | number | null = null;
        try {
            const item: unknown = JSON.parse(json);
            id = identifiedSchema.parse(item).id;
            await writeJson({ id, ...(await answer(schema.parse(item))) });
        } catch (error) {
            await writeJson({ id, error: describeFailure(error) });
        }
    }
}
