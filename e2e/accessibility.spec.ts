import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import {
    addShelf,
    button,
    chooseSystemVoice,
    confirmImport,
    openPlayer,
    openStory,
    openTab,
    previewLink,
    untilSheetIsOpen,
} from './support/steps';

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

/** Checks what is on screen in both colour schemes. Soft, so that one run lists every screen's findings. */
async function check(page, screen: string, landmark) {
    await expect(landmark).toBeVisible();
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
        const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
        const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
        expect.soft(serious, `${screen}, ${colorScheme}`).toEqual([]);
        await page.screenshot({ path: test.info().outputPath(`${screen} ${colorScheme}.png`) });
    }
}

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test.beforeEach(({ page }) => page.addInitScript(axe.source));

test('a small phone shows no serious accessibility finding from import to listening', async ({ page, sampleSite }) => {
    await chooseSystemVoice(page);
    await openTab(page, 'Library');
    await check(page, 'Empty library', page.getByText('No stories yet'));
    await button(page, 'Paste text').click();
    await check(page, 'Import text', page.getByLabel('Story text'));
    await previewLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await check(page, 'Preview', button(page, 'Confirm and listen'));
    await confirmImport(page);
    await check(page, 'Story Detail', button(page, 'Story settings'));

    await openPlayer(page);
    await button(page, 'Pause').click();
    await check(page, 'Player', page.getByTestId('spoken-sentence'));
    await button(page, /^Speed /).click();
    await check(page, 'Speed', heading(page, 'Speed'));
    await button(page, 'Close').click();
    await button(page, 'Sleep timer').click();
    await untilSheetIsOpen(page);
    await check(page, 'Action sheet', page.getByRole('dialog', { name: 'Stop reading after' }));
    await button(page, 'Cancel').click();
    await button(page, 'Ambient').click();
    await check(page, 'Ambient', button(page, 'Exit'));

    await openStory(page, 'The Lantern Road');
    await button(page, 'Story settings').click();
    await check(page, 'Story Settings', button(page, 'Delete story'));
    await openTab(page, 'Library');
    await check(page, 'Library', button(page, 'Add a story'));
    await openTab(page, 'Search');
    await page.getByLabel('Search titles and text').fill('lantern');
    await check(page, 'Search', page.getByText('The Toll House').first());
});

test('a small phone shows no serious accessibility finding in Settings and its screens', async ({ page }) => {
    await openTab(page, 'Settings');
    await check(page, 'Settings', button(page, /^Default voice/));
    await button(page, /^Default voice/).click();
    await check(page, 'Voices', page.getByRole('radio', { name: /^Kristin/ }));

    for (const screen of ['Shelves', 'Account', 'API keys', 'Licences', 'Dictionary']) {
        await page.goto(`/${screen.toLowerCase().replace(' ', '-')}`);
        await check(page, screen, heading(page, screen).first());
    }
    await button(page, 'Add a pronunciation').first().click();
    await check(page, 'Pronunciation', page.getByLabel('Sounds like'));
    await page.getByLabel('Term').fill('Aelwyn');
    await page.getByLabel('Sounds like').fill('EL-win');
    await button(page, 'Save').click();
    await check(page, 'Filled Dictionary', button(page, 'Preview Aelwyn'));

    await page.goto('/shelves');
    await addShelf(page, 'Bedtime');
    await check(page, 'Filled Shelves', button(page, /^Bedtime/));
});
