import type { Page } from '@playwright/test';

import { button } from './steps';

export type Highlight = { text: string; at: number };
export type SpokenUtterance = { text: string; rate: number; language: string; wasQueued: boolean };

// A string, because the bench's compiler would put calls to helpers of its own into a function.
const PROBE = `
    const probe = (window.playbackProbe = { highlights: [], utterances: [], actions: {} });

    let shown = null;
    new MutationObserver(() => {
        const text = document.querySelector('[data-testid="spoken-sentence"]')?.textContent;
        if (text && text !== shown) {
            shown = text;
            requestAnimationFrame(() => probe.highlights.push({ text, at: Date.now() }));
        }
    }).observe(document, { subtree: true, childList: true, characterData: true });

    const unfinished = new Set();
    const speak = SpeechSynthesis.prototype.speak;
    SpeechSynthesis.prototype.speak = function (utterance) {
        const { text, rate, lang: language } = utterance;
        const onend = utterance.onend;
        probe.utterances.push({ text, rate, language, wasQueued: this.speaking && unfinished.size > 0 });
        unfinished.add(utterance);
        utterance.onend = (event) => unfinished.delete(utterance) && onend(event);
        utterance.addEventListener('error', () => unfinished.delete(utterance));
        speak.call(this, utterance);
    };

    const setActionHandler = MediaSession.prototype.setActionHandler;
    MediaSession.prototype.setActionHandler = function (action, handler) {
        probe.actions[action] = handler;
        setActionHandler.call(this, action, handler);
    };
`;

/** Call it before the app loads. It only watches: the browser's own speech and media session still do the work. */
export async function watchPlayback(page: Page): Promise<void> {
    await page.addInitScript(PROBE);
}

/** Each sentence that was highlighted since the last call, with the time of the frame that drew it. */
export const takeHighlights = (page: Page) => page.evaluate<Highlight[]>('playbackProbe.highlights.splice(0)');

export const takeUtterances = (page: Page) => page.evaluate<SpokenUtterance[]>('playbackProbe.utterances.splice(0)');

/** What the browser does for a press on the lock screen or a headset. */
export async function pressMediaControl(page: Page, action: MediaSessionAction): Promise<void> {
    await page.evaluate(`playbackProbe.actions.${action}({ action: '${action}' })`);
}

export async function chooseSpeed(page: Page, speed: number): Promise<void> {
    await button(page, /^Speed /).click();
    await page
        .getByText(`${speed.toFixed(1)}×`, { exact: true })
        .last()
        .click();
    await button(page, 'Close').click();
}
