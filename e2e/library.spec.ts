import { addTestStory } from '@/storage/testing/test-library';

import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/seeded-library';
import { addShelf, button, openPlayer, openStory, openTab, pasteStory, pauseFromMiniPlayer } from './support/steps';

const SHORT_TALE = 'The tide came in.\n\nThe tide went out.';

async function expectTabs(page, names) {
    await openTab(page, 'Library');
    await expect(page.getByRole('tablist', { name: 'Shelves' }).getByRole('tab')).toHaveText(names);
}

test('acceptance 1: a fresh install shows the empty Library and both import buttons', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('No stories yet')).toBeVisible();
    await button(page, 'Import a link').click();
    await expect(page.getByLabel('Story link')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Paste text').click();
    await expect(page.getByLabel('Story text')).toBeVisible();
});

test('acceptance 11: a deleted shelf’s stories stay in All', async ({ page }) => {
    await pasteStory(page, 'Tides', SHORT_TALE);
    await pasteStory(page, 'Ebb', SHORT_TALE);
    await openTab(page, 'Library');
    const card = (title) => page.getByRole('button', { name: new RegExp(`^${title}, \\d/1 read`) });

    await card('Tides').click({ delay: 800 });
    for (const name of ['Sea', 'Bedtime']) {
        await addShelf(page, name);
        await expect(page.getByRole('checkbox', { name })).toBeChecked();
    }
    await button(page, 'Close').click();
    await page.getByRole('tab', { name: 'Sea', exact: true }).click();
    await expect(card('Tides')).toBeVisible();
    await expect(card('Ebb')).toBeHidden();

    await button(page, 'Shelves').click();
    await button(page, 'Sea 1 story').click();
    await button(page, 'Delete').click();
    await button(page, 'Delete shelf').click();

    await expectTabs(page, ['All', 'Bedtime']);
    await expect(page.getByRole('tab', { name: 'All' })).toHaveAttribute('aria-selected', 'true');
    await expect(card('Tides')).toBeVisible();
    await expect(card('Ebb')).toBeVisible();
});

test('shelves have unique names, and are reordered by dragging or from their menu', async ({ page }) => {
    await page.goto('/shelves');
    for (const name of ['One', 'Two', 'Three', ' two ']) {
        await addShelf(page, name);
    }
    await expect(page.getByText('You already have a shelf called “Two”.')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Discard').click();

    const handles = page.getByTestId('drag-handle');
    await handles.first().hover();
    const last = await handles.last().boundingBox();
    await page.mouse.down();
    await page.mouse.move(last.x + last.width / 2, last.y + last.height / 2, { steps: 20 });
    await page.mouse.up();
    await expectTabs(page, ['All', 'Two', 'Three', 'One']);

    await button(page, 'Shelves').click();
    await button(page, /^Three/).click();
    await button(page, 'Move up').click();
    await expect(page.getByRole('button', { name: /0 stories$/ }).first()).toContainText('Three');
    await page.reload();
    await expectTabs(page, ['All', 'Three', 'Two', 'One']);
});

test('a story is deleted only after a question, and leaves the player', async ({ page }) => {
    await pasteStory(page, 'Tides', SHORT_TALE.repeat(20));
    await pauseFromMiniPlayer(page);
    await button(page, 'Story settings').click();
    await button(page, 'Delete story').click();
    await button(page, 'Cancel').click();

    await openStory(page, 'Tides');
    await button(page, 'Story settings').click();
    await button(page, 'Delete story').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('No stories yet')).toBeVisible();
    await expect(page.getByTestId('mini-player')).toHaveCount(0);
});

test('a second tab says that the library is open elsewhere, and opens once the first is closed', async ({
    page,
    context,
}) => {
    await page.goto('/');
    await expect(page.getByText('No stories yet')).toBeVisible();
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('Already open in another tab')).toBeVisible();

    await page.close();
    await button(second, 'Try again').click();
    await expect(second.getByText('No stories yet')).toBeVisible();
});

test('a long serial opens at its current chapter, clears its badge and warns of failed checks', async ({ page }) => {
    const serial = { sourceType: 'url', currentChapterId: 's-3999', newChapterCount: 2, failedCheckCount: 3 };
    await seedLibrary(page, (db) => addTestStory(db, 's', Array(5000).fill(SHORT_TALE.repeat(20)), serial));
    await page.goto('/');
    await expect(page.getByText('2 new')).toBeVisible();

    await openStory(page, 'Story s');
    await expect(button(page, /^Chapter 4000, .*current chapter$/)).toBeInViewport();
    await expect(page.getByText('The last 3 checks for new chapters failed')).toBeVisible();

    // A covered list must keep its size, or it would draw all 5,000 rows.
    await openPlayer(page);
    await button(page, 'Pause').click();
    expect(await page.getByTestId('chapter-row').count()).toBeLessThan(100);
    await openTab(page, 'Library');
    await expect(page.getByText('0/5000')).toBeVisible();
    await expect(page.getByText('2 new')).toBeHidden();
});

test('a failed write is shown with its cause, and what was typed stays', async ({ page }) => {
    const refuseShelves = "CREATE TRIGGER full BEFORE INSERT ON shelves BEGIN SELECT RAISE(ABORT, 'disk is full'); END";
    await seedLibrary(page, (db) => db.write([], (tx) => tx.run(refuseShelves)));
    await page.goto('/shelves');
    await addShelf(page, 'Sea');
    await expect(page.getByLabel('Shelf name')).toHaveValue('Sea');
    await expect(page.getByRole('alert')).toContainText('disk is full');
});

test('a failed read is an error, not an empty list', async ({ page }) => {
    await seedLibrary(page, (db) => db.write([], (tx) => tx.run('ALTER TABLE dictionaryEntries RENAME term TO lost')));
    await page.goto('/dictionary');
    await expect(page.getByText('Your library could not be read')).toBeVisible();
    await expect(page.getByText('No pronunciations yet')).toBeHidden();
});
