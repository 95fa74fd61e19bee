import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Thrown to answer `{ error }`, in words that the app can show as they are. */
export function refusal(status: ContentfulStatusCode, error: string, headers?: Record<string, string>): HTTPException {
    return new HTTPException(status, { message: error, res: Response.json({ error }, { headers }) });
}

export function sessionEnded(): HTTPException {
    return refusal(401, 'This session has ended. Sign in again.', { 'WWW-Authenticate': 'Bearer' });
}
