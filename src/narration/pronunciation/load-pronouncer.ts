import type { Pronouncer } from './pronouncer';

let loading: Promise<Pronouncer> | undefined;

/** The tables are megabytes, so they load on first use and stay out of the web app's first bundle. */
export function loadPronouncer(): Promise<Pronouncer> {
    loading ??= import('./english-pronouncer').then(
        ({ createEnglishPronouncer }) => createEnglishPronouncer(),
        (error: unknown) => {
            // In a browser the bundle is fetched, and the next try may find the network back.
            loading = undefined;
            throw error;
        },
    );
    return loading;
}
