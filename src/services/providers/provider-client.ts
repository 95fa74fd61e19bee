import type { z } from 'zod';

import type { Clock } from '@/utils/clock';
import { withDeadline } from '@/utils/deadline';

import { ProviderError } from './provider-error';
import { PROVIDER_NAMES, type Provider } from './provider-names';
import { parseJson, readRefusal } from './read-refusal';

type FetchOptions = {
    method: string;
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
    credentials: 'omit';
    redirect: 'error';
};

export type StreamingFetch = (url: string, options: FetchOptions) => Promise<Pick<Response, 'ok' | 'status' | 'body'>>;

export type Network = { fetch: StreamingFetch; clock: Clock; isOnline(): Promise<boolean> };

/** A POST where it has a body, else a GET. `patienceMs` is how long the provider may stay silent. */
export type ProviderCall = { path: string; body?: object; patienceMs?: number; signal?: AbortSignal };

export type ProviderClient = {
    json<Shape>(call: ProviderCall, schema: z.ZodType<Shape>): Promise<Shape>;
    /** A reply of one JSON value on each line, as it arrives. */
    jsonLines<Shape>(call: ProviderCall, schema: z.ZodType<Shape>): AsyncGenerator<Shape>;
};

type Account = { provider: Provider; address: string; key: string; headers: Record<string, string> };

const USUAL_PATIENCE_MS = 20_000;
const LONGEST_REPLY = 64 * 2 ** 20;

export function createProviderClient(network: Network, { provider, address, key, headers }: Account): ProviderClient {
    const name = PROVIDER_NAMES[provider];
    const unreadable = () => new ProviderError('reply', `The reply from ${name} was cut off or could not be read.`);

    /** The platform's own error is dropped, because it can quote the request's headers. */
    async function unreachable(): Promise<ProviderError> {
        const isOnline = await network.isOnline();
        return new ProviderError('offline', isOnline ? `${name} could not be reached.` : 'Offline.');
    }

    async function* receive({ path, body, patienceMs = USUAL_PATIENCE_MS, signal }: ProviderCall) {
        const request = new AbortController();
        const abort = () => request.abort();

        async function inTime<Result>(work: Promise<Result>): Promise<Result> {
            const result = await withDeadline(network.clock, patienceMs, work).catch(async () => {
                throw await unreachable();
            });
            if (result === undefined) {
                throw new ProviderError('timeout', `${name} took too long to answer.`);
            }
            return result;
        }

        if (signal?.aborted) {
            abort();
        }
        signal?.addEventListener('abort', abort);
        try {
            const response = await inTime(
                network.fetch(address + path, {
                    method: body ? 'POST' : 'GET',
                    headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
                    body: body && JSON.stringify(body),
                    signal: request.signal,
                    credentials: 'omit',
                    // A redirect would carry the key's header to another address.
                    redirect: 'error',
                }),
            );
            const reader = response.body?.getReader();
            const decoder = new TextDecoder();
            let refusal = '';
            let size = 0;
            for (let part; reader && !(part = await inTime(reader.read())).done;) {
                size += part.value.length;
                if (size > LONGEST_REPLY) {
                    throw unreadable();
                }
                const text = decoder.decode(part.value, { stream: true });
                if (response.ok) {
                    yield text;
                } else {
                    refusal += text;
                }
            }
            if (!response.ok) {
                throw readRefusal(name, key, response.status, refusal);
            }
        } finally {
            signal?.removeEventListener('abort', abort);
            abort();
        }
    }

    function parse<Shape>(text: string, schema: z.ZodType<Shape>): Shape {
        const value = parseJson(text, schema);
        if (value === undefined) {
            throw unreadable();
        }
        return value;
    }

    return {
        async json(call, schema) {
            let text = '';
            for await (const piece of receive(call)) {
                text += piece;
            }
            return parse(text, schema);
        },
        async *jsonLines(call, schema) {
            let unfinished = '';
            for await (const piece of receive(call)) {
                const lines = piece.split('\n');
                lines[0] = unfinished + lines[0];
                unfinished = lines.pop()!;
                yield* lines.filter((line) => line.trim()).map((line) => parse(line, schema));
            }
            if (unfinished.trim()) {
                yield parse(unfinished, schema);
            }
        },
    };
}
