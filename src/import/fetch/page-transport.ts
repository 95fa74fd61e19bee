import type { PageResponse } from '../page/page-reading';

/** The most that one page or one paste may hold. */
export const MAX_PAGE_BYTES = 20 * 1024 * 1024;

/** With `form`, the request is a POST of those fields. */
export type PageRequest = { url: string; form?: Record<string, string>; headers?: Record<string, string> };

export type PageReply = PageResponse & { status: number; retryAfter: string | null };

/** Makes one request, following redirects. Any status is a reply; no reply at all is an `ImportError`. */
export type PageTransport = (request: PageRequest, signal?: AbortSignal) => Promise<PageReply>;
