import { createNarrator } from './narrator';
import { loadPronouncer } from './pronunciation/load-pronouncer';
import type { Pronouncer } from './pronunciation/pronouncer';
import type { Narrator } from './script';

const REHEARSAL = '“Read it, Mr. Orlawyn!” she said, and threw the *last* 20 at him.';

/** The engine compiles each rule on first use. The app loads the narrator early, so that wait is spent here. */
function prepareNarrator(pronouncer: Pronouncer): Narrator {
    const narrator = createNarrator(pronouncer);
    narrator.script({ text: REHEARSAL, marks: [], language: 'en' }).sentenceAt(0);
    return narrator;
}

let loading: Promise<Narrator> | null = null;

export function loadNarrator(): Promise<Narrator> {
    loading ??= loadPronouncer().then(prepareNarrator, (error: unknown) => {
        // A failed load is not remembered, so the next Play tries again.
        loading = null;
        throw error;
    });
    return loading;
}
