import type { Page } from '@playwright/test';

import { BAD_KEY, GOOD_KEY, startProviderServer } from '../src/services/providers/testing/provider-server';
import { expect, test as base } from './support/fixtures';
import { takeUtterances, watchPlayback } from './support/playback-probe';
import {
    button,
    chooseSystemVoice,
    openPlayer,
    openStory,
    openTab,
    pasteStory,
    pauseFromMiniPlayer,
} from './support/steps';
import { newEmail, signIn } from './support/sync-steps';

const TITLE = 'The Ferry';
const TEXT = [
    'The ferry left at dusk.',
    '“Stay near,” Mara said.',
    '“I will,” said Tom.',
    'The far bank was dark, and the river ran fast beneath them. '.repeat(12).trim(),
].join('\n\n');
const SPEAKERS = JSON.stringify({
    characters: [
        { name: 'Mara', gender: 'female' },
        { name: 'Tom', gender: 'male' },
    ],
    quotations: [
        { number: 1, speaker: 'Mara' },
        { number: 2, speaker: 'Tom' },
    ],
});

type Providers = Awaited<ReturnType<typeof startProviderServer>>;

/** Every https address goes to the stand-in, so no provider can be called. */
async function routeProviders(page: Page, providers: Providers) {
    await page.context().route(/^https:/, async (route) => {
        const response = await route.fetch({ url: providers.localAddress(route.request().url()) });
        await route.fulfill({ response, headers: { 'access-control-allow-origin': '*' } });
    });
}

const test = base.extend<{ providers: Providers }>({
    providers: [
        async ({ page }, provide) => {
            const providers = await startProviderServer();
            providers.answer = SPEAKERS;
            await routeProviders(page, providers);
            await provide(providers);
            await page.context().unrouteAll({ behavior: 'ignoreErrors' });
            await providers.close();
        },
        { auto: true },
    ],
});

async function openKeys(page: Page) {
    await openTab(page, 'Settings');
    await button(page, /API keys/).click();
}

async function testKey(page: Page, provider: string, key: string) {
    const section = page.getByTestId(provider === 'ElevenLabs' ? 'premium-voice-key' : 'language-model-key');
    await section.getByLabel(`${provider} key`).fill(key);
    await section.getByRole('button', { name: 'Test' }).click();
    return section;
}

async function saveKeys(page: Page) {
    await openKeys(page);
    for (const provider of ['OpenAI', 'ElevenLabs']) {
        await expect(await testKey(page, provider, GOOD_KEY)).toContainText('The key works, and is saved.');
    }
}

async function openStorySettings(page: Page) {
    await openStory(page, TITLE);
    await button(page, 'Story settings').click();
}

async function addStory(page: Page) {
    await chooseSystemVoice(page);
    await pasteStory(page, TITLE, TEXT);
    await pauseFromMiniPlayer(page);
    await openPlayer(page);
    await button(page, 'Pause').click();
    await page.getByRole('slider', { name: 'Position in chapter' }).fill('0');
}

async function switchOn(page: Page, name: string, answer = 'Allow') {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByText('Text leaves the device')).toBeVisible();
    await button(page, answer).click();
    await expect(page.getByText('Text leaves the device')).toBeHidden();
}

/** Web storage, and every file of the database. */
function readStorage(page: Page) {
    return page.evaluate<string>(`(async () => {
        const read = async (entry) => entry.kind === 'file'
            ? (await entry.getFile()).text()
            : (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join();
        const files = await read(await navigator.storage.getDirectory());
        return JSON.stringify([localStorage, sessionStorage, document.cookie, location.href]) + files;
    })()`);
}

test('acceptance 10: testing an invalid language-model key shows an error, and the key is not stored', async ({
    page,
}) => {
    await openKeys(page);
    const section = await testKey(page, 'OpenAI', BAD_KEY);
    await expect(section.getByRole('alert')).toHaveText('OpenAI: Incorrect API key provided: (hidden)');
    await page.getByRole('radio', { name: 'Gemini' }).click();
    await testKey(page, 'Gemini', BAD_KEY);
    await expect(section.getByRole('alert')).toHaveText('Gemini: API key not valid.');

    // With the field empty, Test tries the saved key.
    await testKey(page, 'Gemini', '');
    await expect(section.getByRole('alert')).toHaveText('Paste a key first.');
    expect(await readStorage(page)).not.toContain(BAD_KEY);

    await testKey(page, 'Gemini', GOOD_KEY);
    await expect(button(page, /^Model/)).toContainText('gemini-2.5-flash');
});

test('no text is sent before consent, on each device, and no key is stored or synced', async ({
    page,
    browser,
    providers,
}) => {
    const ownTraffic: string[] = [];
    page.on('request', (request) => {
        if (request.url().startsWith('http:')) {
            ownTraffic.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
        }
    });
    page.on('console', (message) => ownTraffic.push(message.text()));
    const email = newEmail();
    await saveKeys(page);
    await addStory(page);
    await openStorySettings(page);
    await switchOn(page, 'Speaker detection', 'Cancel');
    await expect(page.getByRole('switch', { name: 'Speaker detection' })).not.toBeChecked();
    expect(providers.paid()).toEqual([]);

    await switchOn(page, 'Speaker detection');
    await button(page, /^Mara/).click();
    await page.getByRole('radio', { name: /^Odile/ }).click();
    await button(page, 'Close').click();
    await switchOn(page, 'Premium voice');
    await signIn(page, email, true);

    const stored = await readStorage(page);
    expect(stored).toContain('"speaker":"Mara"');
    expect(ownTraffic.join()).toContain('speakerMap');
    expect(stored + ownTraffic.join()).not.toContain(GOOD_KEY);

    const other = await browser.newPage();
    await routeProviders(other, providers);
    await saveKeys(other);
    await chooseSystemVoice(other);
    await signIn(other, email);
    await openStory(other, TITLE);
    await openPlayer(other);
    await expect(other.getByTestId('spoken-sentence')).toContainText('The far bank', { timeout: 60_000 });
    await openStorySettings(other);
    await expect(button(other, /Allow on this device/)).toHaveCount(2);
    await expect(button(other, /^Mara/)).toContainText('Odile');
    expect(providers.paid().map(({ host }) => host)).toEqual(['api.openai.com']);
    await other.close();
});

test('a premium story voices its characters, and falls back from the same sentence with a toast', async ({
    page,
    providers,
}) => {
    await watchPlayback(page);
    await saveKeys(page);
    await addStory(page);
    await openStorySettings(page);
    await switchOn(page, 'Speaker detection');
    await switchOn(page, 'Premium voice');
    await expect(button(page, /^Mara/)).toContainText('Ada');
    await openStory(page, TITLE);

    providers.requests.length = 0;
    providers.faults = [undefined, undefined, undefined, 'quota'];
    await takeUtterances(page);
    await openPlayer(page);
    await expect(page.getByRole('alert')).toContainText('out of credit, so the local voice reads the rest');
    await expect(page.getByTestId('spoken-sentence')).toContainText('The far bank', { timeout: 60_000 });

    expect(providers.paid().map(({ path, body }) => [path.split('/')[3], body.text.trim()])).toEqual([
        ['id-Nell', 'The ferry left at dusk.'],
        ['id-Ada', 'Stay near,'],
        ['id-Nell', 'Mara said.'],
        ['id-Ben', 'I will,'],
    ]);
    expect((await takeUtterances(page)).map(({ text }) => text).join('')).toMatch(/^I will,/);
});
