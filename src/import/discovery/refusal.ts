import { ImportError, type ImportErrorKind } from '../import-error';
import type { BlockReason } from '../page/page-reading';
import type { RuledPage } from '../sites/read-with-rules';

const PASTE_INSTEAD = 'Open it in your browser and paste the text instead.';

const DETAILS: Record<BlockReason, (host: string) => string> = {
    challenge: (host) => `${host} does not let apps read this page. ${PASTE_INSTEAD}`,
    login: (host) => `${host} shows this page only to members. ${PASTE_INSTEAD}`,
    'adult-gate': (host) => `${host} wants to know that you are an adult. Confirm that when you import the link.`,
    'not-found': (host) => `${host} has no page at this address. It may have been moved or removed.`,
    paywall: (host) => `${host} shows only the start of it. If you have bought it, paste the text instead.`,
};

/** A page that came, but holds no chapter. Its links may still lead on. */
export class RefusedPage extends ImportError {
    readonly opened: RuledPage;

    constructor(kind: ImportErrorKind, detail: string, opened: RuledPage) {
        super(kind, detail);
        this.opened = opened;
    }
}

export function refusalOf(opened: RuledPage, status: number): ImportError | null {
    const { host } = opened.page.url;
    const shown = opened.reading.blockReason;
    const isServerFault = status === 429 || status >= 500;
    const reason = isServerFault && shown !== 'challenge' ? null : shown;
    if (reason) {
        return new RefusedPage(reason, DETAILS[reason](host), opened);
    }
    const advice = status === 403 ? ` ${PASTE_INSTEAD}` : '';
    return status >= 300 ? new ImportError('unreachable', `${host} answered with error ${status}.${advice}`) : null;
}

export function hasKind(error: unknown, ...kinds: ImportErrorKind[]): boolean {
    return error instanceof ImportError && kinds.includes(error.kind);
}

/** Whether the site is at fault, and not the device's connection, its storage or a cancel. */
export function isSiteFailure(error: unknown, signal: AbortSignal | undefined): error is ImportError {
    return error instanceof ImportError && error.kind !== 'offline' && !signal?.aborted;
}

/** For a page that is only worth a try: null where the site fails to give it. */
export async function orNull<Result>(attempt: Promise<Result>, signal?: AbortSignal): Promise<Result | null> {
    try {
        return await attempt;
    } catch (error) {
        if (!isSiteFailure(error, signal)) {
            throw error;
        }
        return null;
    }
}
