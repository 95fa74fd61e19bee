import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const SCRIPTS_PATH = '/_expo/static/js/web';
const NAMED_BY_HASH = /[.-][0-9a-f]{32}\./;

/** The exported web app. */
export function createWebFiles(webFolder: string): Hono {
    const files = serveStatic({ root: webFolder });
    return new Hono().get('/*', async (context, next) => {
        const { path } = context.req;
        context.header('cache-control', NAMED_BY_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
        if (/\.\w+$/.test(path)) {
            return files(context, next);
        }
        // Any other path is a screen. Code that loads late is fetched when the browser is idle, so it is there offline.
        const scripts = await readdir(join(webFolder, SCRIPTS_PATH));
        context.header(
            'link',
            scripts.map((name) => `<${SCRIPTS_PATH}/${encodeURIComponent(name)}>; rel=prefetch`).join(', '),
        );
        return context.html(await readFile(join(webFolder, 'index.html'), 'utf8'));
    });
}
