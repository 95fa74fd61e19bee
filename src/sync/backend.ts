import { type AxiosRequestConfig, create, type CreateAxiosDefaults, isAxiosError } from 'axios';
import { z } from 'zod';

import type { Credentials } from './credentials';
import { pullReplySchema, pushReplySchema, signInReplySchema } from './protocol';

const FIRST_TIMEOUT_MS = 20_000;
/** Nothing retries a sign-in, and it may be the call that wakes the server. */
const SIGN_IN_TIMEOUT_MS = 90_000;
const LONGEST_TIMEOUT_MS = 10 * 60_000;

const refusalSchema = z.object({ error: z.string().max(300) });

export type Backend = ReturnType<typeof connectToBackend>;

export class BackendError extends Error {
    constructor(
        message: string,
        /** Null where no answer came. */
        readonly status: number | null = null,
    ) {
        super(message);
    }
}

type BackendOptions = { address: string; token?: string; signal?: AbortSignal; http?: CreateAxiosDefaults };

export function connectToBackend({ address, token, signal, http }: BackendOptions) {
    const client = create({
        baseURL: address,
        headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
        maxRedirects: 0,
        signal,
        ...http,
    });
    let timeout = FIRST_TIMEOUT_MS;

    function explain(error: unknown): BackendError {
        const { response, code } = isAxiosError(error) ? error : { response: undefined, code: undefined };
        if (response) {
            const reason = refusalSchema.safeParse(response.data).data?.error;
            return new BackendError(
                reason ?? `The sync server answered with error ${response.status}.`,
                response.status,
            );
        }
        if (code !== 'ECONNABORTED' && code !== 'ETIMEDOUT') {
            return new BackendError('The sync server cannot be reached.');
        }
        // A long chapter on a slow link gets through in the end.
        timeout = Math.min(timeout * 2, LONGEST_TIMEOUT_MS);
        return new BackendError('The sync server is slow to answer.');
    }

    async function call<Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
        const response = await client.request({ method: 'POST', timeout, ...request }).catch((error: unknown) => {
            throw explain(error);
        });
        const reply = schema.safeParse(response.data);
        if (!reply.success) {
            throw new BackendError('The answer did not come from a sync server that this version of the app can use.');
        }
        return reply.data;
    }

    return {
        signIn: (credentials: Credentials) =>
            call(signInReplySchema, { url: '/auth/signin', data: credentials, timeout: SIGN_IN_TIMEOUT_MS }),
        signOut: () => call(z.literal(''), { url: '/auth/signout' }),
        deleteAccount: (password: string) => call(z.literal(''), { url: '/auth/delete', data: { password } }),
        pull: (since: number) => call(pullReplySchema, { method: 'GET', url: '/sync', params: { since } }),
        push: (since: number, jsonRecords: string[]) =>
            call(pushReplySchema, {
                url: '/sync',
                data: `{"since":${since},"records":[${jsonRecords.join(',')}]}`,
                // Axios would parse the whole string, only to see that it is JSON.
                transformRequest: [],
            }),
    };
}
