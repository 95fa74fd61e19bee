import { z } from 'zod';

import { ProviderError, type ProviderFailure } from './provider-error';

const LONGEST_MESSAGE = 300;

const withMessage = z.object({ message: z.string() }).transform(({ message }) => message);

// The language models answer with `error`. ElevenLabs answers with `detail`, in three shapes.
const messageSchema = z.union([
    z.object({ error: withMessage }).transform(({ error }) => error),
    z.object({ detail: z.union([withMessage, z.string()]) }).transform(({ detail }) => detail),
    z.object({ detail: z.array(z.object({ msg: z.string() })).min(1) }).transform(({ detail }) => detail[0]!.msg),
]);

/** Undefined where the text is not JSON of this shape. */
export function parseJson<Shape>(text: string, schema: z.ZodType<Shape>): Shape | undefined {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}

/** The status alone misleads: Gemini answers a bad key with 400, and ElevenLabs a spent quota with 401. */
function kindOf(status: number, body: string): ProviderFailure {
    if (status === 402 || /insufficient_quota|quota_exceeded/.test(body)) {
        return 'quota';
    }
    if (status === 401 || status === 403 || body.includes('API_KEY_INVALID')) {
        return 'key';
    }
    return status === 429 ? 'busy' : 'other';
}

/** Providers quote a wrong key back, whole or with its middle starred. A few letters are no key, and match any word. */
function withoutKey(message: string, key: string): string {
    const isKey = (word: string) => word.includes('***') || (key.length > 4 && word.includes(key));
    return message.replace(/\S+/g, (word) => (isKey(word) ? '(hidden)' : word));
}

export function readRefusal(providerName: string, key: string, status: number, body: string): ProviderError {
    const said = parseJson(body, messageSchema);
    const message = said
        ? `${providerName}: ${withoutKey(said, key).slice(0, LONGEST_MESSAGE)}`
        : `${providerName} answered with error ${status}.`;
    return new ProviderError(kindOf(status, body), message);
}
