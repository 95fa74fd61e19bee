import axios, { type AxiosResponse, type CreateAxiosDefaults } from 'axios';

import { errorMessage } from '@/utils/error-message';

import { ImportError } from '../import-error';
import { MAX_PAGE_BYTES, type PageTransport } from './page-transport';

const TIMEOUT_MS = 30_000;

const HEADERS = {
    Accept: 'text/html,application/xhtml+xml,application/json;q=0.9,*/*;q=0.8',
    'User-Agent': 'Mozilla/5.0 (compatible; WebNovelAudioReader/1.0)',
};

/** A transport for phones and Node. It keeps no cookies. */
export function createAxiosTransport(config: CreateAxiosDefaults = {}): PageTransport {
    const client = axios.create({
        timeout: TIMEOUT_MS,
        responseType: 'arraybuffer',
        maxContentLength: MAX_PAGE_BYTES,
        maxRedirects: 10,
        withCredentials: false,
        validateStatus: null,
        headers: HEADERS,
        ...config,
    });

    return async ({ url, form, headers }, signal) => {
        const { host } = new URL(url);
        const stopper = new AbortController();
        const stop = () => stopper.abort();
        let isTooLarge = false;
        signal?.addEventListener('abort', stop);
        if (signal?.aborted) {
            stop();
        }
        try {
            const response = await client.request<ArrayBuffer>({
                url,
                method: form ? 'POST' : 'GET',
                data: form && new URLSearchParams(form).toString(),
                headers: { ...(form && { 'Content-Type': 'application/x-www-form-urlencoded' }), ...headers },
                signal: stopper.signal,
                // A phone's XMLHttpRequest ignores `maxContentLength`.
                onDownloadProgress:
                    typeof XMLHttpRequest === 'undefined'
                        ? undefined
                        : ({ loaded, total = 0 }) => {
                              isTooLarge = Math.max(loaded, total) > MAX_PAGE_BYTES;
                              if (isTooLarge) {
                                  stop();
                              }
                          },
            });
            return {
                url: finalUrl(response, url),
                bytes: new Uint8Array(response.data),
                status: response.status,
                contentType: headerOf(response, 'content-type'),
                retryAfter: headerOf(response, 'retry-after'),
            };
        } catch (error) {
            if (isTooLarge || errorMessage(error).includes('maxContentLength')) {
                throw new ImportError('too-large', `The page is over ${MAX_PAGE_BYTES / 2 ** 20} MB.`);
            }
            throw new ImportError('unreachable', `${host} did not answer (${errorMessage(error)}).`);
        } finally {
            signal?.removeEventListener('abort', stop);
        }
    };
}

function headerOf(response: AxiosResponse, name: string): string | null {
    const value: unknown = response.headers[name];
    return typeof value === 'string' ? value : null;
}

/** As in a browser, the fragment that was asked for survives a redirect that names none. */
function finalUrl({ request }: AxiosResponse, askedUrl: string): string {
    const reached = new URL(request?.responseURL || request?.res?.responseUrl || askedUrl);
    reached.hash ||= new URL(askedUrl).hash;
    return reached.href;
}
