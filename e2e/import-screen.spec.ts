import { serveOnLoopback } from '../cli/launcher/loopback-server';
import { expect, test } from './support/fixtures';
import {
    button,
    confirmImport,
    openImport,
    openTab,
    pauseFromMiniPlayer,
    previewLink,
    previewText,
} from './support/steps';

test('acceptance 4: 60,000 pasted words without headings become 12 chapters of about 5,000', async ({ page }) => {
    const paragraph = 'The road went on over the hill and she followed. '.repeat(10).trim();
    await previewText(page, 'The Road', Array(600).fill(paragraph).join('\n\n'));
    await expect(page.getByText('12 chapters', { exact: true })).toBeVisible();
    await confirmImport(page);
    await pauseFromMiniPlayer(page);

    await page.setViewportSize({ width: 390, height: 1400 });
    await expect(page.getByTestId('chapter-row')).toHaveText(Array(12).fill(/(4,9|5,0)\d\d words/));
});

test('acceptance 5: a free import of 120 chapters takes 50 and offers Pro, which brings the rest', async ({
    page,
    sampleSite,
}) => {
    await previewLink(page, `${sampleSite}/long-stair/chapter-1`);
    const notice = page.getByText('70 chapters are left out. Pro imports them all.');
    await expect(notice).toBeVisible();
    await confirmImport(page);
    await pauseFromMiniPlayer(page);
    await expect(page.getByText(/^50 chapters · \d read$/)).toBeVisible();
    await expect(notice).toBeVisible();

    const ads = page.getByTestId('ad-slot');
    await expect(ads.filter({ visible: true })).toHaveCount(1);
    await button(page, 'Get Pro').click();
    await button(page, 'Unlock Pro').click();
    await expect(page.getByText(/^120 chapters · \d read$/)).toBeVisible();
    await expect(notice).toBeHidden();
    await expect(ads).toHaveCount(0);
});

test('each failed import names its cause, offers a way on and saves nothing', async ({ page, context }) => {
    const site = await serveOnLoopback(
        () => new Response('<html><body></body></html>', { headers: { 'content-type': 'text/html' } }),
    );
    const preview = async (link) => {
        await page.getByLabel('Story link').fill(link);
        await button(page, 'Preview').click();
    };
    await openImport(page);
    await preview('not a link');
    await expect(page.getByRole('alert')).toContainText('Invalid URL');
    await preview(`${site.origin}/blank`);
    await expect(page.getByRole('alert')).toContainText('No readable text');

    await site.close();
    await context.setOffline(true);
    await preview(`${site.origin}/gone`);
    await expect(page.getByRole('alert')).toContainText('Offline');
    await context.setOffline(false);
    await button(page, 'Try again').click();
    await expect(page.getByRole('alert')).toContainText('Site unreachable');

    await button(page, 'Paste the text instead').click();
    await page.getByLabel('Story text').fill('A start.');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(page.getByLabel('Story text')).toHaveValue('A start.');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(page.getByText('No stories yet')).toBeVisible();
});

test('a link from the clipboard is previewed, and its story opens at that chapter', async ({
    page,
    context,
    sampleSite,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openImport(page);
    await page.evaluate((link) => navigator.clipboard.writeText(link), `${sampleSite}/long-stair/chapter-40`);
    await button(page, 'Paste').click();
    await button(page, 'Preview').click();
    await expect(page.getByTestId('excerpt')).toContainText('Floor 1 of the tower');
    await confirmImport(page);
    await pauseFromMiniPlayer(page);
    await expect(button(page, /Floor 40, .*current chapter$/)).toBeInViewport();

    await button(page, /Floor 39,/).click({ delay: 800 });
    await button(page, 'Mark read up to here').click();
    await expect(button(page, /Floor 38, Read/)).toBeVisible();
    await openTab(page, 'Library');
    await expect(page.getByText('39/50')).toBeVisible();
});

test('a download can be stopped, and goes on after a restart with every chapter once', async ({ page, sampleSite }) => {
    await previewLink(page, `${sampleSite}/long-stair/chapter-1`);
    await confirmImport(page);
    await button(page, 'Cancel').click();
    await expect(page.getByText('Download stopped')).toBeVisible();
    await pauseFromMiniPlayer(page);
    await page.reload();
    await button(page, 'Resume').click();
    await expect(page.getByText(/^Downloading \d+ of 50$/)).toBeVisible();

    await page.setViewportSize({ width: 390, height: 3800 });
    await page.reload();
    const floors = Array.from({ length: 50 }, (_, index) => new RegExp(`Chapter ${index + 1}: Floor .*\\d words$`));
    await expect(page.getByTestId('chapter-row')).toHaveText(floors, { timeout: 90_000 });
});

test('an adult gate is passed only after the listener agrees', async ({ page }) => {
    const gate = '<p>This work could have adult content.</p><a href="/tale?view_adult=true">Yes, Continue</a>';
    const tale = `<h1>A Tale</h1>${'<p>The road went on over the hill, and she followed it until dark.</p>'.repeat(30)}`;
    const asked = [];
    const site = await serveOnLoopback(({ url }) => {
        asked.push(url);
        return new Response(url.includes('view_adult') ? tale : gate, { headers: { 'content-type': 'text/html' } });
    });
    await previewLink(page, `${site.origin}/tale`);
    await expect(page.getByText('The site marks this story as adult')).toBeVisible();
    expect(asked).toEqual([`${site.origin}/tale`]);

    await button(page, 'I am an adult, continue').click();
    await expect(page.getByTestId('excerpt')).toContainText('The road went on');
    await site.close();
});
