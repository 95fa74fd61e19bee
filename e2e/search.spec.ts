import { addTestStory } from '@/storage/testing/test-library';

import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/seeded-library';
import { button, chooseSystemVoice, openTab } from './support/steps';

const FILLER = 'The road went on over the hill, and she followed it until dark.';
const MEETING = `${FILLER}\n\n${FILLER}\n\nAt the gate, Élodie said, “Don’t be late.”`;

test('search finds titles and text, and a snippet opens the Player at its match', async ({ page }) => {
    await seedLibrary(page, async (db) => {
        await addTestStory(db, 'a', [...Array(5).fill(FILLER), MEETING], { title: 'Winter Gate', createdAt: 2 });
        await addTestStory(db, 'b', ['少年林动走了。'], { title: 'The Long Road', createdAt: 1 });
    });
    await page.goto('/');
    await chooseSystemVoice(page);
    await openTab(page, 'Search');
    const field = page.getByLabel('Search titles and text');
    const [stories, hits] = [page.getByTestId('search-story'), page.getByTestId('search-hit')];

    await field.fill('ROAD');
    await expect(page.getByText('Found in 2 stories')).toBeVisible();
    await expect(stories.filter({ hasText: 'The Long Road' }).getByTestId('search-match')).toHaveText('Road');
    await expect(hits).toHaveCount(3);
    await button(page, 'More matches in Winter Gate').click();
    await expect(hits).toHaveCount(7);

    await field.fill('%');
    await expect(page.getByText('No matches')).toBeVisible();
    await field.fill('林动');
    await expect(hits).toHaveText([/少年林动走了/]);

    await field.fill('elodie said, "don\'t');
    await expect(page.getByTestId('search-match')).toHaveText(['Élodie said, “Don’t']);
    await hits.click();
    await expect(page.getByTestId('chapter-title')).toHaveText('Chapter 6');
    await expect(page.getByTestId('spoken-sentence')).toContainText('At the gate');
});
