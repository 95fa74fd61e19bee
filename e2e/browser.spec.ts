import { expect, test } from './support/fixtures';
import { button, openImport, openPlayer, openTab, pasteStory, previewText, untilSheetIsOpen } from './support/steps';

const TEXT = 'The road went on over the hill, and she followed it until dark. '.repeat(30);

/** Playwright's own `goBack` waits for an arrival, and these steps are undone. */
async function pressBack(page) {
    const session = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
    await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back closes a sheet first, and then leaves the screen', async ({ page }) => {
    await pasteStory(page, 'The Road', TEXT);
    await openPlayer(page);
    for (const tool of ['Sleep timer', /^Speed /]) {
        await button(page, tool).click();
        await untilSheetIsOpen(page);
        await pressBack(page);
        await expect(page.getByRole('dialog')).toBeHidden();
        await expect(page).toHaveURL('/player');
    }
    await pressBack(page);
    await expect(button(page, 'Story settings')).toBeVisible();
    await expect(page).toHaveURL(/\/story\//);
});

test('the browser’s Back asks about typed text, and the address follows the answer', async ({ page }) => {
    await openImport(page);
    await page.getByLabel('Story link').fill('half a link');
    await pressBack(page);
    await button(page, 'Keep editing').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/import');
    await expect(page.getByLabel('Story link')).toHaveValue('half a link');

    await pressBack(page);
    await button(page, 'Discard').click();
    await expect(page.getByText('No stories yet')).toBeVisible();
    await expect(page).toHaveURL('/');

    await openTab(page, 'Settings');
    await button(page, /^Shelves/).click();
    await button(page, 'New shelf').click();
    await page.getByLabel('Shelf name').fill('Bedt');
    await pressBack(page);
    await button(page, 'Keep editing').click();
    await expect(page.getByLabel('Shelf name')).toHaveValue('Bedt');
    await expect(page).toHaveURL('/shelves');
});

test('a reload asks before typed text is lost', async ({ page }) => {
    await openImport(page);
    await page.getByLabel('Story link').fill('half a link');
    const question = page.waitForEvent('dialog');
    await page.evaluate('setTimeout(() => location.reload())');
    await (await question).dismiss();
    await expect(page.getByLabel('Story link')).toHaveValue('half a link');
});

test('a reload straight after Confirm comes back to the new story', async ({ page }) => {
    await pasteStory(page, 'The First', TEXT);
    await openPlayer(page);
    await expect(page.getByTestId('spoken-word')).toBeVisible({ timeout: 60_000 });
    await previewText(page, 'The Second', `${TEXT} The end.`);
    await button(page, 'Confirm and listen').click();
    await page.waitForURL(/\/story\//);
    await page.reload();
    await expect(page.getByTestId('mini-player').last()).toContainText('The Second');
});

test('a notice is drawn over a sheet that fills the window', async ({ page, context }) => {
    await page.setViewportSize({ width: 320, height: 480 });
    await context.route('**/john-*.onnx*', (route) => route.abort());
    await openTab(page, 'Settings');
    await button(page, /^Default voice/).click();
    await button(page, 'Preview John').click();
    const notice = page.getByRole('alert');
    // A click lands only on what is uppermost.
    await notice.click({ timeout: 8000 });
    await expect(notice).toBeHidden();
    await expect(page.getByRole('dialog')).toBeVisible();
});
