import type { PageReply } from '@/import/fetch/page-transport';
import type { ImportErrorKind } from '@/import/import-error';

/** The web app posts a `PageRequest` here, and the page's bytes come back as the body. */
export const RELAY_PATH = '/relay';

/** Holds a `RelayReply` or a `RelayFailure`, as percent-encoded JSON. */
export const RELAY_REPLY_HEADER = 'x-relay-reply';

export type RelayReply = Omit<PageReply, 'bytes'>;
export type RelayFailure = { kind: ImportErrorKind; detail: string };
