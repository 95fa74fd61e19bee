import { createNarrator } from './narrator';
import { loadPronouncer } from './pronunciation/load-pronouncer';
import type { Narrator } from './script';

let loading: Promise<Narrator> | null = null;

export function loadNarrator(): Promise<Narrator> {
    loading ??= loadPronouncer().then(createNarrator, (error: unknown) => {
        // A failed load is not remembered, so the next Play tries again.
        loading = null;
        throw error;
    });
    return loading;
}
