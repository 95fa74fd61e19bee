import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { chooseSpeed, pressMediaControl, takeUtterances, watchPlayback } from './support/playback-probe';
import { audibleSeconds, soundSpans, type Recorder } from './support/recording';
import { button, chooseSystemVoice, importLink, openPlayer, pasteStory } from './support/steps';

const SENTENCE = 'Morning came slowly over the wide brown river and the long low hills beyond it.';

const nowPlaying = (page: Page) => {
    return page.evaluate(() => `${navigator.mediaSession.playbackState}: ${navigator.mediaSession.metadata?.title}`);
};

/** As near to a locked screen as a page gets: it is hidden, draws no frames, and its timers never fire. */
async function lockScreen(page: Page) {
    await page.evaluate(`
        Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
        Object.defineProperty(document, 'hidden', { value: true, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
        window.setTimeout = window.setInterval = window.requestAnimationFrame = () => 0;
    `);
}

/** How long the first whole sentence lasts that the recorder hears from here on. */
async function sentenceSeconds(recorder: Recorder, shortestPause: number): Promise<number> {
    const from = recorder.soFar().samples.length;
    const spans = () => soundSpans({ startedAt: 0, samples: recorder.soFar().samples.subarray(from) }, shortestPause);
    await expect.poll(() => spans().length, { timeout: 60_000 }).toBeGreaterThan(2);
    return spans()[1].to - spans()[1].from;
}

for (const voice of ['neural', 'system']) {
    test(`acceptance 6: at 1.8 the ${voice} voice goes on faster while locked, and the lock screen's Next advances the chapter`, async ({
        page,
        sound,
    }) => {
        // Long enough to be split at its headings.
        const chapter = Array(700).fill(SENTENCE).join('\n\n');
        const recorder = await sound.record();
        await watchPlayback(page);
        if (voice === 'system') {
            await chooseSystemVoice(page);
        }
        await pasteStory(page, 'The River', `Chapter 1\n\n${chapter}\n\nChapter 2\n\n${chapter}`);
        await openPlayer(page);
        await expect(page.getByTestId('spoken-sentence')).toHaveText(SENTENCE, { timeout: 60_000 });
        await expect.poll(() => audibleSeconds(recorder.soFar())).toBeGreaterThan(2);
        const atNormalSpeed = await sentenceSeconds(recorder, 0.3);

        await chooseSpeed(page, 1.8);
        await lockScreen(page);
        const whileLocked = await sentenceSeconds(recorder, 0.2);
        expect(atNormalSpeed / whileLocked).toBeGreaterThan(1.6);
        expect(atNormalSpeed / whileLocked).toBeLessThan(2.3);
        expect(await nowPlaying(page)).toBe('playing: Chapter 1');

        await pressMediaControl(page, 'nexttrack');
        await expect.poll(() => nowPlaying(page)).toBe('playing: Chapter 2');
        const heardSoFar = audibleSeconds(recorder.soFar());
        await expect.poll(() => audibleSeconds(recorder.soFar())).toBeGreaterThan(heardSoFar + 2);

        await pressMediaControl(page, 'pause');
        await expect.poll(() => nowPlaying(page)).toBe('paused: Chapter 2');
        await recorder.stop();
    });
}

test('a wrongly decoded page stops with a reason, and nothing is marked as read', async ({ page }) => {
    const chinese = Array(12).fill('天色渐渐暗了下来，少年背着长剑走进了山谷。').join('\n\n');
    const garbled = new TextDecoder('gbk').decode(new TextEncoder().encode(chinese));
    await pasteStory(page, 'The Valley', garbled);
    await openPlayer(page);
    await expect(page.getByRole('alert').filter({ hasText: 'Reading stopped' })).toContainText('garbled');
    await expect(page.getByRole('slider')).toHaveValue('0');
});

test('a story from a link is read in the neural voice, with the highlight moving word by word', async ({
    page,
    sampleSite,
    sound,
}) => {
    const recorder = await sound.record();
    await watchPlayback(page);
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await openPlayer(page);

    for (const marked of [page.getByTestId('spoken-word'), page.getByTestId('spoken-sentence')]) {
        const first = await marked.textContent({ timeout: 60_000 });
        await expect(marked).not.toHaveText(String(first));
    }
    await expect.poll(() => audibleSeconds(recorder.soFar())).toBeGreaterThan(4);
    await button(page, 'Pause').click();

    const { samples } = await recorder.stop();
    expect(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)).toBeLessThan(1);
    expect(await takeUtterances(page)).toEqual([]);
});
