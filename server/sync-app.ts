import type { HttpBindings } from '@hono/node-server';
import { sql } from 'drizzle-orm';
import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import { timestampSchema } from '@/models/record';
import { credentialsSchema, passwordSchema } from '@/sync/credentials';
import { describeProblem, MAX_PUSH_BYTES, pushSchema } from '@/sync/protocol';

import { createAccounts, type Session } from './accounts';
import { SCRYPT_COST, type ScryptCost } from './passwords';
import { pullRecords } from './pull';
import { pushRecords } from './push';
import { refusal } from './refusal';
import type { Store } from './store';

export type SyncAppOptions = {
    quotaBytes?: number;
    /** Takes the caller's address from the last entry of X-Forwarded-For, which a reverse proxy appends. */
    trustProxy?: boolean;
    now?: () => number;
    scryptCost?: ScryptCost;
};

type Env = { Bindings: Partial<HttpBindings>; Variables: { session: Session } };

const DEFAULT_QUOTA_BYTES = 4 * 2 ** 30;
const MAX_FORM_BYTES = 16 * 2 ** 10;

const pullQuerySchema = z.object({ since: z.coerce.number().pipe(timestampSchema).default(0) });
const deletionSchema = z.object({ password: passwordSchema });

function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw refusal(400, describeProblem(result.error));
    }
    return result.data;
}

async function readBody<Output>(c: Context, schema: z.ZodType<Output>): Promise<Output> {
    // Another site's page cannot send this type without asking first.
    if (!c.req.header('Content-Type')?.startsWith('application/json')) {
        throw refusal(415, 'Send the body as application/json.');
    }
    const body: unknown = await c.req.json().catch(() => {
        throw refusal(400, 'The body is not valid JSON.');
    });
    return validate(schema, body);
}

function limitBody(maxSize: number) {
    return bodyLimit({
        maxSize,
        onError() {
            throw refusal(413, `The body can have at most ${maxSize.toLocaleString('en')} bytes.`);
        },
    });
}

/** The API. It keeps nothing in memory, so any number of them can share one store. */
export function createSyncApp(store: Store, options: SyncAppOptions = {}) {
    const { quotaBytes = DEFAULT_QUOTA_BYTES, trustProxy = false, now = Date.now, scryptCost = SCRYPT_COST } = options;
    const accounts = createAccounts(store, now, scryptCost);
    const app = new Hono<Env>();

    const signedIn = createMiddleware<Env>(async (c, next) => {
        const token = /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
        c.set('session', await accounts.authenticate(token));
        await next();
    });

    function addressOf(c: Context<Env>): string {
        const forwarded = trustProxy ? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() : undefined;
        return forwarded ?? c.env?.incoming?.socket.remoteAddress ?? 'unknown';
    }

    app.get('/health', async (c) => {
        await store.execute(sql`SELECT 1`);
        return c.json({ ok: true });
    });

    app.post('/auth/signin', limitBody(MAX_FORM_BYTES), async (c) => {
        return c.json(await accounts.signIn(await readBody(c, credentialsSchema), addressOf(c)));
    });

    app.post('/auth/signout', signedIn, async (c) => {
        await accounts.signOut(c.var.session);
        return c.body(null, 204);
    });

    app.post('/auth/delete', signedIn, limitBody(MAX_FORM_BYTES), async (c) => {
        await accounts.remove(c.var.session, (await readBody(c, deletionSchema)).password);
        return c.body(null, 204);
    });

    app.get('/sync', signedIn, compress(), async (c) => {
        const { since } = validate(pullQuerySchema, c.req.query());
        const reply = await pullRecords(store, c.var.session, since, now());
        return c.body(reply, 200, {
            'Content-Type': 'application/json',
            'Content-Length': String(Buffer.byteLength(reply)),
            'Cache-Control': 'no-store',
        });
    });

    app.post('/sync', signedIn, limitBody(MAX_PUSH_BYTES), async (c) => {
        const push = await readBody(c, pushSchema);
        const reply = await pushRecords(store, push, { accountId: c.var.session.accountId, now: now(), quotaBytes });
        return c.json({ ...reply, now: now() });
    });

    app.notFound((c) => c.json({ error: 'There is nothing at this address.' }, 404));

    app.onError((error, c) => {
        if (error instanceof HTTPException) {
            return error.getResponse();
        }
        // A failed query's own message lists its parameters: listeners' text and password hashes.
        const cause = error.cause instanceof Error ? error.cause : error;
        console.error(`${c.req.method} ${c.req.path} failed: ${cause.stack}`);
        return c.json({ error: 'The sync server had a problem.' }, 500);
    });

    return app;
}
