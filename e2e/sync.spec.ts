import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button, openTab, pasteStory, pauseFromMiniPlayer } from './support/steps';
import {
    finishThirdChapter,
    newEmail,
    openAccount,
    PASSWORD,
    READ,
    shareStory,
    signIn,
    submitSignIn,
    thirdChapter,
    waitUntilSynced,
} from './support/sync-steps';

async function addStory(page: Page) {
    await pasteStory(page, 'Night Ferry', 'The ferry left at dusk, and nobody waved. '.repeat(40));
    await pauseFromMiniPlayer(page);
}

test('acceptance 9: a chapter finished on one device shows as read on the other', async ({
    page,
    browser,
    sampleSite,
}) => {
    test.slow();
    const other = await (await browser.newContext()).newPage();
    await shareStory(page, other, sampleSite);
    await expect(thirdChapter(other)).not.toContainText(READ);

    await finishThirdChapter(page);
    await expect(thirdChapter(other)).toContainText(READ, { timeout: 30_000 });
    await other.context().close();
});

test('a failing server leaves changes pending, and a 401 signs out of sync only', async ({ page }) => {
    const email = newEmail();
    await signIn(page, email, true);
    await page.reload();
    await waitUntilSynced(page);

    await page.route('**/api/**', (route) => route.abort());
    await addStory(page);
    await openAccount(page);
    await expect(page.getByText(/cannot be reached\. \d+ changes to send/)).toBeVisible();
    await page.unrouteAll();
    await button(page, /Sync now/).click();
    await waitUntilSynced(page);

    await page.route('**/api/**', (route) => route.fulfill({ status: 401 }));
    await expect(page.getByLabel('Email', { exact: true })).toHaveValue(email);
    await openTab(page, 'Library');
    await expect(button(page, /^Night Ferry,/)).toBeVisible();
});

test('the form names what is wrong, and another account’s library is not uploaded unasked', async ({ page }) => {
    const [first, second] = [newEmail(), newEmail()];
    await addStory(page);
    await openAccount(page);
    await submitSignIn(page, 'nobody', { create: true, password: 'short' });
    await expect(page.getByRole('alert')).toHaveText([/Type an email address/, /at least 8 characters/]);
    await submitSignIn(page, first);
    await expect(page.getByRole('alert')).toContainText('The email or password is wrong.');
    await submitSignIn(page, first, { create: true });
    await waitUntilSynced(page);

    await button(page, /Sign out/).click();
    await page.getByText('Sign out of sync').click();
    await submitSignIn(page, second, { create: true });
    await expect(page.getByText(`last synced with ${first}`)).toBeVisible();
    await button(page, 'Remove it from this device').click();
    await waitUntilSynced(page);

    await button(page, /Delete account/).click();
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Delete for good').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await openTab(page, 'Library');
    await expect(page.getByText('No stories yet')).toBeVisible();
});
