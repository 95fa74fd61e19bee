import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Walks back to the tabs and opens one. A reload would stop the player, so it only loads the app if that is not open. */
export async function openTab(page: Page, name: 'Library' | 'Search' | 'Settings') {
    if (page.url() === 'about:blank') {
        await page.goto('/');
    }
    const tab = page.getByRole('tab', { name, exact: true });
    const wayBack = button(page, /^(Back|Exit)$/);
    await expect(async () => {
        if (await wayBack.isVisible()) {
            await wayBack.click({ timeout: 2000 });
        }
        await expect(tab).toBeVisible({ timeout: 500 });
    }).toPass();
    await tab.click();
}

export async function openImport(page: Page) {
    await openTab(page, 'Library');
    await button(page, 'Add a story').click();
}

export async function previewLink(page: Page, link: string) {
    await openImport(page);
    await page.getByLabel('Story link').fill(link);
    await button(page, 'Preview').click();
}

export async function previewText(page: Page, title: string, text: string) {
    await openImport(page);
    await page.getByRole('radio', { name: 'Text' }).click();
    await page.getByLabel('Title').fill(title);
    // Chromium takes minutes to type a novel, so this sets the value as a paste does: all at once.
    await page.getByLabel('Story text').evaluate((field, pasted) => {
        Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value')?.set?.call(field, pasted);
        field.dispatchEvent(new Event('input', { bubbles: true }));
    }, text);
    await button(page, 'Preview').click();
}

/** Ends on Story Detail, with the story being read. */
export async function confirmImport(page: Page) {
    await button(page, 'Confirm and listen').click();
    await expect(button(page, 'Story settings')).toBeVisible();
}

export async function importLink(page: Page, link: string) {
    await previewLink(page, link);
    await confirmImport(page);
}

export async function pasteStory(page: Page, title: string, text: string) {
    await previewText(page, title, text);
    await confirmImport(page);
}

/** Makes the device's best voice the default. Ends on Settings. */
export async function chooseSystemVoice(page: Page) {
    await openTab(page, 'Settings');
    await button(page, /^Default voice/).click();
    await page.getByRole('radio', { name: /^System voice/ }).click();
    await button(page, 'Close').click();
}

export async function openStory(page: Page, title: string) {
    await openTab(page, 'Library');
    await page
        .getByRole('button', { name: `${title},` })
        .first()
        .click();
    await expect(button(page, 'Story settings')).toBeVisible();
}

/** From Story Detail: presses Play, which opens the Player and reads on. */
export async function openPlayer(page: Page) {
    await page.getByTestId('story-actions').getByRole('button', { name: 'Play' }).click();
    await expect(page.getByTestId('chapter-title')).toBeVisible();
}

export async function pauseFromMiniPlayer(page: Page) {
    await page.getByTestId('mini-player').getByRole('button', { name: 'Pause' }).click();
}

/** An action sheet fades in. Until it has, its colours are not its own and it takes no answer. */
export async function untilSheetIsOpen(page: Page) {
    const lastControl = page.getByRole('dialog').getByRole('button').last();
    const isOpaque = (control: Element) => {
        let layer: Element | null = control;
        while (layer && getComputedStyle(layer).opacity === '1') {
            layer = layer.parentElement;
        }
        return layer === null;
    };
    await expect.poll(() => lastControl.evaluate(isOpaque)).toBe(true);
}

export async function addShelf(page: Page, name: string) {
    await button(page, 'New shelf').click();
    await page.getByLabel('Shelf name').fill(name);
    await button(page, 'Save').click();
}
