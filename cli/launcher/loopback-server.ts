import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

export type LoopbackServer = { origin: string; host: string; port: number; close(): Promise<void> };

/** Serves on 127.0.0.1 alone. Port 0 takes any free one. */
export async function serveOnLoopback(
    answer: (request: Request) => Response | Promise<Response>,
    wantedPort = 0,
): Promise<LoopbackServer> {
    const server = createServer(getRequestListener(answer)).listen(wantedPort, '127.0.0.1');
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE'
            ? new Error(`Port ${wantedPort} is in use. Stop the program that has it, or choose another with --port.`)
            : error;
    });
    const { port } = server.address() as AddressInfo;
    return {
        origin: `http://127.0.0.1:${port}`,
        host: `127.0.0.1:${port}`,
        port,
        async close() {
            const closed = once(server.close(), 'close');
            server.closeAllConnections();
            await closed;
        },
    };
}
