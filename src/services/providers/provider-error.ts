export type ProviderFailure = 'key' | 'quota' | 'busy' | 'offline' | 'timeout' | 'reply' | 'other';

/** Its message is fit to show the listener, and never holds the key. */
export class ProviderError extends Error {
    constructor(
        readonly kind: ProviderFailure,
        message: string,
    ) {
        super(message);
    }
}
