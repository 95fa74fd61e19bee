import type { BlockReason } from './page/page-reading';

export type ImportErrorKind = 'invalid-url' | 'unreachable' | 'no-text' | 'offline' | 'too-large' | BlockReason;

const HEADLINES: Record<ImportErrorKind, string> = {
    'invalid-url': 'Invalid URL',
    unreachable: 'Site unreachable',
    'no-text': 'No readable text',
    offline: 'Offline',
    'too-large': 'Too large to import',
    challenge: 'The site asked for a browser check',
    login: 'The site asks you to log in',
    'adult-gate': 'The site marks this story as adult',
    'not-found': 'Page not found',
    paywall: 'This chapter is behind a paywall',
};

/** A failure that the listener can act on: a short headline, and a detail that names the cause. */
export class ImportError extends Error {
    readonly kind: ImportErrorKind;
    readonly headline: string;
    readonly detail: string;

    constructor(kind: ImportErrorKind, detail: string) {
        super(`${HEADLINES[kind]}: ${detail}`);
        this.name = 'ImportError';
        this.kind = kind;
        this.headline = HEADLINES[kind];
        this.detail = detail;
    }
}
