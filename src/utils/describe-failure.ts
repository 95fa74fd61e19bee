import { ImportError, type ImportErrorKind } from '@/import/import-error';

import { errorMessage } from './error-message';

export type Failure = { kind: ImportErrorKind | 'other'; headline: string; detail: string };

/** An import's own words for its failure, else `headline` over whatever was thrown. */
export function describeFailure(error: unknown, headline: string): Failure {
    if (error instanceof ImportError) {
        return error;
    }
    return { kind: 'other', headline, detail: errorMessage(error) };
}
