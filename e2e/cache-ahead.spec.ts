import { addTestStory } from '@/storage/testing/test-library';

import { expect, test } from './support/fixtures';
import { takeUtterances, watchPlayback } from './support/playback-probe';
import { audibleSeconds } from './support/recording';
import { seedLibrary } from './support/seeded-library';
import { button, openStory } from './support/steps';

// The second chapter opens with its title, so that the player has nothing to announce in the live voice.
const TEXTS = ['The ferry left.', 'Chapter 2\n\nThe lantern was lit. Aelwyn took the road north.'];

test('Pro renders the next chapter, which plays after a restart without the model', async ({ page, sound }) => {
    await seedLibrary(page, (db) => addTestStory(db, 'a', TEXTS, { currentChapterId: 'a-0', listenedAt: 1 }));
    await page.goto('/settings');
    await expect(page.getByTestId('cache-status')).toBeHidden();
    await button(page, /^Get Pro/).click();
    await button(page, 'Unlock Pro').click();
    await expect(page.getByTestId('cache-status')).toHaveText('1 of 1 chapter ready · 1 MB', { timeout: 90_000 });

    await watchPlayback(page);
    await page.context().route('**/*.onnx', (route) => route.abort());
    await page.reload();
    await expect(page.getByTestId('cache-status')).toContainText('1 of 1 chapter ready');
    const recorder = await sound.record();
    await openStory(page, 'Story a');
    await button(page, /^Chapter 2,/).click();

    await expect(page.getByTestId('spoken-word')).toHaveText(/^(road|north)$/);
    expect(await takeUtterances(page), 'no system voice took over').toEqual([]);
    expect(audibleSeconds(await recorder.stop())).toBeGreaterThan(1);
});
