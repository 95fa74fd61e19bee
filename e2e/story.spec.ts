import { expect, test } from './support/fixtures';
import { audibleSeconds } from './support/recording';
import {
    button,
    confirmImport,
    importLink,
    openPlayer,
    openTab,
    pauseFromMiniPlayer,
    previewLink,
} from './support/steps';

async function expectSpeech(sound) {
    const recorder = await sound.record();
    await expect.poll(() => audibleSeconds(recorder.soFar())).toBeGreaterThan(1);
    await recorder.stop();
}

test('acceptance 8: a French story cannot have a neural voice, and the system voice reads it', async ({
    page,
    sampleSite,
    sound,
}) => {
    await page.addInitScript(() => {
        const speak = speechSynthesis.speak.bind(speechSynthesis);
        window.spokenLanguages = [];
        speechSynthesis.speak = (utterance) => {
            window.spokenLanguages.push(utterance.voice?.lang ?? utterance.lang);
            speak(utterance);
        };
    });
    await importLink(page, `${sampleSite}/le-phare/chapter-1`);
    await expectSpeech(sound);
    expect(await page.evaluate(() => window.spokenLanguages)).toContainEqual(expect.stringMatching(/^fr/));

    await button(page, 'Story settings').click();
    await expect(page.getByText('so the system voice reads this story')).toBeVisible();
    await button(page, 'Voice System voice').click();
    for (const name of ['Kristin', 'John', 'Linda']) {
        await expect(page.getByRole('radio', { name })).toBeDisabled();
    }
    await expect(page.getByRole('radio', { name: /^System voice/ })).toBeEnabled();
});

test('a story’s language can be corrected, which decides its voices', async ({ page, sampleSite }) => {
    await importLink(page, `${sampleSite}/le-phare/chapter-1`);
    await button(page, 'Story settings').click();
    await button(page, 'Language Français').click();
    await page.getByRole('radio', { name: 'English' }).click();
    await button(page, 'Close').click();
    await expect(button(page, 'Voice Kristin')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Language English')).toBeVisible();
});

test('a small phone shows Confirm, then Cancel and the current chapter, without scrolling', async ({
    page,
    sampleSite,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await previewLink(page, `${sampleSite}/long-stair/chapter-12`);
    await expect(button(page, 'Confirm and listen')).toBeInViewport({ ratio: 1 });
    await confirmImport(page);
    await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
    await expect(button(page, /Floor 12, .*current chapter$/)).toBeInViewport({ ratio: 0.9 });
});

test('acceptance 12: offline, a check says so and saved chapters still play', async ({
    page,
    context,
    sampleSite,
    sound,
}) => {
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await expect(page.getByTestId('chapter-row')).toHaveText(Array(3).fill(/\d words/));
    await expectSpeech(sound);
    await pauseFromMiniPlayer(page);
    await button(page, 'Check for new chapters').click();
    await expect(page.getByText('No new chapters.')).toBeVisible();

    // A restart, so that nothing the import had loaded is still in memory.
    await page.reload();
    await expect(page.getByTestId('mini-player').last()).toBeVisible();
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await button(page, 'Check for new chapters').click();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await button(page, /^Chapter 2/).click();
    await expect(page.getByTestId('chapter-title')).toContainText('The Toll House');
    await expect(page.getByTestId('spoken-sentence').first()).toBeVisible();
    await expectSpeech(sound);
});

test('a tap anywhere on the Ambient screen pauses and plays, and Exit leaves it', async ({ page, sampleSite }) => {
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await openPlayer(page);
    await button(page, 'Ambient').click();
    await expect(page.getByText('Tap anywhere to pause')).toBeVisible();
    await page.mouse.click(370, 820);
    await expect(page.getByText('Tap anywhere to play')).toBeVisible();
    await page.mouse.click(370, 20);
    await expect(page.getByText('Tap anywhere to pause')).toBeVisible();
    await button(page, 'Exit').click();
    await expect(page.getByTestId('chapter-title')).toBeVisible();
});

test('a dictionary entry is added, heard, edited and deleted', async ({ page, sound }) => {
    await page.goto('/dictionary');
    await button(page, 'Add a pronunciation').click();
    await page.getByLabel('Term').fill('Aelwyn');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Type how it sounds');
    await page.getByLabel('Sounds like').fill('EL-win');
    await button(page, 'Save').click();

    const recorder = await sound.record();
    await button(page, 'Preview Aelwyn').click();
    await expect.poll(() => audibleSeconds(recorder.soFar())).toBeGreaterThan(0.2);
    await recorder.stop();

    await button(page, 'Edit Aelwyn: EL-win').click();
    await page.getByRole('switch', { name: 'Case-sensitive' }).click();
    await button(page, 'Save').click();
    await button(page, 'Edit Aelwyn: EL-win, case-sensitive').click();
    await button(page, 'Delete entry').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('No pronunciations yet')).toBeVisible();
});

test('settings survive a restart', async ({ page }) => {
    await openTab(page, 'Settings');
    await button(page, 'Increase speed').click();
    await button(page, /^Default voice/).click();
    await page.getByRole('radio', { name: 'John' }).click();
    await button(page, 'Close').click();
    await page.getByRole('radio', { name: 'Dark' }).click();

    await page.reload();
    await expect(button(page, 'Default voice John')).toBeVisible();
    await expect(page.getByText('1.1×')).toBeVisible();
    await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(21, 23, 24)');
});
