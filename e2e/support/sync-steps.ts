import { expect, type Page } from '@playwright/test';

import { button, importLink, openStory, openTab, pauseFromMiniPlayer } from './steps';

export const PASSWORD = 'correct horse';
const SYNCED_STORY = 'The Lantern Road';

export const newEmail = () => `${crypto.randomUUID()}@example.com`;
export const thirdChapter = (page: Page) => page.getByTestId('chapter-row').nth(2);
export const READ = /Read · /;

export async function openAccount(page: Page) {
    await openTab(page, 'Settings');
    await button(page, /(Signed out|Pending|Synced)/).click();
}

export async function submitSignIn(page: Page, email: string, { create = false, password = PASSWORD } = {}) {
    await page.getByRole('radio', { name: create ? 'I’m new' : 'I have an account' }).click();
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, create ? 'Create account' : 'Sign in').click();
}

export function waitUntilSynced(page: Page) {
    return expect(page.getByText('Your library is up to date.')).toBeVisible({ timeout: 60_000 });
}

export async function signIn(page: Page, email: string, create = false) {
    await openAccount(page);
    await submitSignIn(page, email, { create });
    await waitUntilSynced(page);
}

/** Signs both in to a new account. Both end on the story that the first imported. */
export async function shareStory(first: Page, second: Page, sampleSite: string) {
    const email = newEmail();
    await importLink(first, `${sampleSite}/lantern-road/chapter-1`);
    await pauseFromMiniPlayer(first);
    await signIn(first, email, true);
    await signIn(second, email);
    await openStory(first, SYNCED_STORY);
    await openStory(second, SYNCED_STORY);
}

/** Listens to the end of chapter 3, and resolves as the story's own list shows it read. */
export async function finishThirdChapter(page: Page) {
    await thirdChapter(page).click();
    await button(page, 'Pause').click();
    await page.getByRole('slider', { name: 'Position in chapter' }).fill('0.95');
    await button(page, 'Chapters').click();
    await page.getByTestId('mini-player').getByRole('button', { name: 'Play', exact: true }).click();
    await thirdChapter(page).filter({ hasText: READ }).waitFor({ timeout: 90_000 });
}
