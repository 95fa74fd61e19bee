type Entry = { key: string; index: number };
type NavigateEvent = {
    navigationType: string;
    userInitiated: boolean;
    destination: { index: number; sameDocument: boolean };
};
/** The part of the Navigation API that is used here, which TypeScript's own types lack. */
type BrowserNavigation = {
    currentEntry: Entry;
    traverseTo(key: string): unknown;
    addEventListener(name: 'navigate', listener: (event: NavigateEvent) => void): void;
};

let onBackWhileHeld: (() => void) | null = null;

/** React Native for Web gives the topmost modal its `onRequestClose` on Escape, and has no other way to reach it. */
function closeDialog(): void {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
}

/**
 * Makes the browser's Back act as a phone's does: it closes the open sheet, or asks about typed text, and stays on the
 * screen. A page cannot always refuse Back, so the step is hidden from the router and then undone.
 */
export function watchBrowserBack(): void {
    const { navigation } = globalThis as { navigation?: BrowserNavigation };
    if (!navigation) {
        return;
    }
    let undoing: { key: string; answer(): void } | null = null;

    navigation.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
        const { key, index } = navigation.currentEntry;
        const onLeave = destination.index < index ? onBackWhileHeld : null;
        const answer = document.querySelector('[aria-modal]') ? closeDialog : onLeave;
        if (answer && navigationType === 'traverse' && userInitiated && destination.sameDocument) {
            undoing ??= { key, answer };
        }
    });

    addEventListener(
        'popstate',
        (event) => {
            if (!undoing) {
                return;
            }
            event.stopImmediatePropagation();
            const { key, answer } = undoing;
            if (navigation.currentEntry.key !== key) {
                navigation.traverseTo(key);
                return;
            }
            undoing = null;
            answer();
        },
        { capture: true },
    );
}

/** Until it is released, Back calls `onBack` in place of leaving, and the browser asks before a reload. */
export function holdPage(onBack: () => void): () => void {
    const askFirst = (event: Event) => event.preventDefault();
    onBackWhileHeld = onBack;
    addEventListener('beforeunload', askFirst);
    return () => {
        onBackWhileHeld = onBackWhileHeld === onBack ? null : onBackWhileHeld;
        removeEventListener('beforeunload', askFirst);
    };
}
