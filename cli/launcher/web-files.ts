import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const SCRIPTS_PATH = '/_expo/static/js/web';
const NAMED_BY_HASH = /[.-][0-9a-f]{32}\./;

/** The exported web app, and the list of its scripts. */
export function createWebFiles(webFolder: string): Hono {
    const serveFile = serveStatic({ root: webFolder });
    const serveScreen = serveStatic({ root: webFolder, path: 'index.html' });
    return new Hono()
        .get('/scripts', async (context) => {
            const names = await readdir(join(webFolder, SCRIPTS_PATH));
            return context.json(names.map((name) => `${SCRIPTS_PATH}/${name}`));
        })
        .get('/*', (context, next) => {
            const { path } = context.req;
            context.header('cache-control', NAMED_BY_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
            return /\.\w+$/.test(path) ? serveFile(context, next) : serveScreen(context, next);
        });
}
