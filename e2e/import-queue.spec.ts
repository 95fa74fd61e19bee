import { serveSite } from '../src/import/testing/fixture-site';
import { plainSerial, serialChapters } from '../src/import/testing/plain-serial';
import { expect, test } from './support/fixtures';
import { importLink, openStory, pauseFromMiniPlayer } from './support/steps';

const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;

test('an import that is cut short goes on at the next launch, and a later launch finds new chapters', async ({
    page,
}) => {
    const chapters = serialChapters(1, 6);
    const serial = plainSerial(chapters);
    let isBusy = true;
    const site = await serveSite((request) => {
        const isHeldUp = isBusy && /chapter-[4-6]/.test(request.path);
        return isHeldUp ? { status: 429, headers: { 'retry-after': '100' } } : serial(request);
    });
    const rows = page.getByTestId('chapter-row');
    const downloaded = (count: number) => chapters.slice(0, count).map(({ title }) => new RegExp(`${title}.*words`));
    await page.setViewportSize({ width: 390, height: 1400 });

    await importLink(page, `${site.origin}/tale/chapter-2`);
    await pauseFromMiniPlayer(page);
    await expect(page.getByText(/^Downloading \d of 6$/)).toBeVisible();

    isBusy = false;
    await page.goto('/');
    await openStory(page, 'The Crossing');
    await expect(rows).toHaveText(downloaded(6));

    chapters.push(...serialChapters(7, 8));
    await page.clock.setSystemTime(Date.now() + SEVEN_HOURS_MS);
    await page.goto('/');
    await expect(page.getByText('2 new')).toBeVisible();
    await openStory(page, 'The Crossing');
    await expect(rows).toHaveText(downloaded(8));
    site.close();
});
