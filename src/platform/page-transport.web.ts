import type { PageTransport } from '@/import/fetch/page-transport';
import { ImportError } from '@/import/import-error';

import { RELAY_PATH, RELAY_REPLY_HEADER, type RelayFailure, type RelayReply } from './relay-protocol';

/** Browsers may not fetch other sites' pages, so the launcher on this computer fetches them. */
export const pageTransport: PageTransport = async (request, signal) => {
    const { default: axios } = await import('axios');
    const relayed = await axios
        .post<ArrayBuffer>(RELAY_PATH, request, { signal, responseType: 'arraybuffer', validateStatus: null })
        .catch(() => {
            throw new ImportError('unreachable', 'The launcher that fetches pages has stopped. Run npm start again.');
        });
    const header: unknown = relayed.headers[RELAY_REPLY_HEADER];
    if (typeof header !== 'string') {
        throw new ImportError(
            'unreachable',
            'In a browser, links can only be imported at the address npm start prints.',
        );
    }
    const reply = JSON.parse(decodeURIComponent(header)) as RelayReply | RelayFailure;
    if ('kind' in reply) {
        throw new ImportError(reply.kind, reply.detail);
    }
    return { ...reply, bytes: new Uint8Array(relayed.data) };
};
