/** A phone's back key already closes the open sheet. */
export function watchBrowserBack(): void {}

/** A phone's navigator asks before a screen is removed. */
export function holdPage(_onBack: () => void): () => void {
    return () => {};
}
