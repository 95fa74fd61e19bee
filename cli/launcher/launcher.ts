import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { RELAY_PATH } from '@/platform/relay-protocol';

import { createSampleSite, listSamples } from '../../sample-site/sample-site';
import type { SyncServer } from '../../server/sync-server';
import { serveOnLoopback } from './loopback-server';
import { createRelay } from './relay';
import { createWebFiles } from './web-files';

export type LauncherOptions = {
    webFolder: string;
    /** The sample site takes the next port, so that its stories' links last from one start to the next. */
    port: number;
    allowedHosts: readonly string[];
    /** Where the sync server keeps its accounts. Without it they last only until the launcher stops. */
    accountsFolder?: string;
};

export type Launcher = { origin: string; sampleOrigin: string; close(): Promise<void> };

const OWN_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** Serves the web app, the page relay, the sync server and the sample site, all on loopback. */
export async function startLauncher(options: LauncherOptions): Promise<Launcher> {
    const { webFolder, port, allowedHosts, accountsFolder } = options;
    let syncServer: Promise<SyncServer> | undefined;
    const sampleSite = await serveOnLoopback(createSampleSite().fetch, port === 0 ? 0 : port + 1);
    const app = new Hono();

    // Another site can point its own name at 127.0.0.1, and would then count as the same origin.
    app.use(async (context, next) => {
        if (!OWN_HOSTNAMES.includes(new URL(context.req.url).hostname)) {
            return context.text('Open the address that the launcher printed.', 403);
        }
        return next();
    });
    // SQLite and the voice share memory between threads, which browsers allow only on an isolated page.
    app.use(secureHeaders({ crossOriginEmbedderPolicy: 'credentialless', strictTransportSecurity: false }));

    app.route(RELAY_PATH, createRelay([sampleSite.host, ...allowedHosts]));
    app.mount('/api', async (request, bindings) => {
        // Its database takes seconds to open, and most listeners never sign in.
        syncServer ??= import('../../server/sync-server').then(({ createSyncServer }) =>
            createSyncServer({ folder: accountsFolder }),
        );
        return (await syncServer).app.fetch(request, bindings);
    });
    app.get('/samples', (context) => context.json(listSamples(sampleSite.origin)));
    app.route('/', createWebFiles(webFolder));

    const server = await serveOnLoopback(app.fetch, port).catch(async (error: unknown) => {
        await sampleSite.close();
        throw error;
    });
    return {
        origin: server.origin,
        sampleOrigin: sampleSite.origin,
        async close() {
            await Promise.all([server.close(), sampleSite.close()]);
            await (await syncServer)?.close();
        },
    };
}
