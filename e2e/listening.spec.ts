import { expect, test } from './support/fixtures';
import { takeHighlights, takeUtterances, watchPlayback } from './support/playback-probe';
import { audibleSeconds } from './support/recording';
import { button, chooseSystemVoice, importLink, openPlayer, openTab, pasteStory } from './support/steps';

const PARAGRAPHS = [
    'The mill had stood empty for a year. Nobody in the village would say why.',
    'On the first warm morning, Aelwyn walked down to look at it.',
    'The wheel was turning.',
];

const spokenText = async (page) => (await takeUtterances(page)).map(({ text }) => text).join(' ');

test.beforeEach(async ({ page }) => {
    await watchPlayback(page);
    await chooseSystemVoice(page);
});

test('acceptance 2: three pasted paragraphs become one chapter, spoken with each sentence highlighted', async ({
    page,
    sound,
}) => {
    await pasteStory(page, 'The Mill', PARAGRAPHS.join('\n\n'));
    await expect(page.getByText(/^1 chapter\b/)).toBeVisible();
    await openPlayer(page);

    const recorder = await sound.record();
    await page.getByText('mill', { exact: true }).click();
    await expect(page.getByTestId('spoken-sentence')).toHaveText('The wheel was turning.');
    await expect(button(page, 'Play')).toBeVisible();

    expect(audibleSeconds(await recorder.stop())).toBeGreaterThan(5);
    expect((await takeHighlights(page)).map(({ text }) => text).slice(-4)).toEqual([
        'The mill had stood empty for a year.',
        'Nobody in the village would say why.',
        PARAGRAPHS[1],
        PARAGRAPHS[2],
    ]);
    await openTab(page, 'Library');
    await expect(page.getByText('1/1')).toBeVisible();
});

test('acceptance 3: a donation link is a chip, and is not spoken', async ({ page, context, sampleSite, sound }) => {
    await context.route('https://ko-fi.com/**', (route) => route.fulfill({ body: 'A stand-in for the support page' }));
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await openPlayer(page);
    const chip = page.getByRole('link', { name: 'Support on Ko-fi' });
    await expect(chip).toBeInViewport();

    const [opened] = await Promise.all([context.waitForEvent('page'), chip.click()]);
    await expect(opened).toHaveURL('https://ko-fi.com/lanternroadsample');
    await opened.close();

    const recorder = await sound.record();
    await page.getByRole('slider').fill('0.95');
    await expect(page.getByTestId('chapter-title')).toHaveText('Chapter 2: The Toll House');

    const spoken = await spokenText(page);
    expect(spoken).toContain('where one small light was burning');
    expect(spoken).not.toMatch(/ko-fi|coffee|enjoying|fridays|thanks for/i);
    expect(audibleSeconds(await recorder.stop())).toBeGreaterThan(3);
});

test('acceptance 7: a long-pressed word goes into the dictionary, and is then said that way', async ({ page }) => {
    await pasteStory(page, 'The Mill', PARAGRAPHS.join('\n\n'));
    await openPlayer(page);
    await page.getByText('Aelwyn', { exact: true }).click({ delay: 1200 });
    await expect(page.getByLabel('Term')).toHaveValue('Aelwyn');
    await page.getByLabel('Sounds like').fill('EL-win');
    await button(page, 'Save').click();
    await expect(page.getByLabel('Term')).toBeHidden();

    await takeUtterances(page);
    await page.getByText('morning,', { exact: true }).click();

    await expect.poll(() => spokenText(page)).toMatch(/morning, el+-?win+ walked/i);
    await expect(page.getByTestId('paragraph').nth(1)).toHaveText(PARAGRAPHS[1]);
});
