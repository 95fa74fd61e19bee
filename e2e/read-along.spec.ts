import { expect, test } from './support/fixtures';
import { button, chooseSystemVoice, importLink, openPlayer, pasteStory } from './support/steps';

const sentences = (from, count) =>
    Array.from({ length: count }, (_, index) => `Bell ${from + index} rang over the town.`);
const LONG_CHAPTER = Array.from({ length: 300 }, (_, index) => sentences(index * 4, 4).join(' ')).join('\n\n');

const highlight = (page) => page.getByTestId('spoken-sentence');
const bellNumber = async (page) => Number(/\d+/.exec(await highlight(page).textContent())[0]);

async function openPaused(page, text) {
    await chooseSystemVoice(page);
    await pasteStory(page, 'Bells', text);
    await openPlayer(page);
    await button(page, 'Pause').click();
}

async function scrubTo(page, share, leastBell) {
    await page.getByRole('slider').fill(String(share));
    await expect.poll(() => bellNumber(page)).toBeGreaterThan(leastBell);
    await expect(highlight(page)).toBeInViewport({ ratio: 1 });
}

test('the page lands on a far place, and on the saved place after a reload', async ({ page }) => {
    await openPaused(page, LONG_CHAPTER);
    await scrubTo(page, 0.8, 900);
    const place = await highlight(page).textContent();

    await button(page, 'Chapters').click();
    await expect(page.getByText(/(79|80)%/)).toBeVisible();
    await page.goto('/player');

    await expect(highlight(page)).toHaveText(place);
    await expect(highlight(page)).toBeInViewport({ ratio: 1 });
});

test('the page follows the voice inside a paragraph taller than the screen', async ({ page }) => {
    await openPaused(page, sentences(0, 130).join(' '));
    await scrubTo(page, 0.5, 55);
    await scrubTo(page, 0.9, 110);
});

test('scrolling by hand stops the following until the reader goes back', async ({ page }) => {
    await openPaused(page, LONG_CHAPTER);
    await button(page, 'Play').click();

    await page.getByTestId('reading-page').hover();
    await page.mouse.wheel(0, 5000);
    await expect(highlight(page)).not.toBeInViewport();
    await button(page, 'Forward 15 seconds').click();
    await expect(page.getByText(/^0:(1[5-9]|[2-5]\d)$/)).toBeVisible();
    await expect(highlight(page)).not.toBeInViewport();

    await button(page, 'Back to the voice').click();
    await expect(highlight(page)).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Back to the voice')).toBeHidden();

    await page.getByTestId('reading-page').hover();
    await page.mouse.wheel(0, 5000);
    await expect(button(page, 'Back to the voice')).toBeVisible();
    await scrubTo(page, 0.8, 900);
});

test('a step of the highlight draws only the paragraphs that it leaves and enters', async ({ page }) => {
    await openPaused(page, sentences(0, 8).join('\n\n'));
    await page.getByRole('slider').fill('0.3');
    await expect(highlight(page)).toHaveText(/Bell 2/);
    // React hands an element a new props object each time that it draws it.
    const drawnProps = () =>
        page.evaluateHandle(() =>
            [...document.querySelectorAll('[data-testid=paragraph]')].map(
                (paragraph) => Object.entries(paragraph).find(([key]) => key.startsWith('__reactProps'))[1],
            ),
        );
    const before = await drawnProps();

    await page.getByRole('slider').fill('0.42');
    await expect(highlight(page)).toHaveText(/Bell 3/);

    const redrawn = await (
        await drawnProps()
    ).evaluate((now, then) => now.flatMap((props, index) => (props === then[index] ? [] : [index])), before);
    expect(redrawn).toEqual([2, 3]);
});

test('a phone on its side has room for the text, and for Play beside the chapters', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await openPaused(page, LONG_CHAPTER);
    expect((await page.getByTestId('reading-page').boundingBox()).height).toBeGreaterThan(390 / 2);

    await button(page, 'Chapters').click();
    await expect(page.getByTestId('story-actions')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('chapter-row')).toBeInViewport({ ratio: 1 });
});

test('a pronunciation being typed outlasts the chapter, and Ambient outlasts a reload', async ({
    page,
    sampleSite,
}) => {
    await chooseSystemVoice(page);
    await importLink(page, `${sampleSite}/lantern-road/chapter-1`);
    await openPlayer(page);
    await page.getByTestId('paragraph').getByText('Harrow').first().click({ delay: 900 });
    await page.getByLabel('Sounds like').fill('HAR-oh');

    await button(page, 'Next chapter').dispatchEvent('click');
    await expect(page.getByTestId('chapter-title')).toContainText('The Toll House');
    await expect(page.getByLabel('Sounds like')).toHaveValue('HAR-oh');

    await page.goto('/ambient');
    await expect(page.getByText('Tap anywhere to play')).toBeVisible();
});

test('keys, text size and the sleep timer work from the Player', async ({ page }) => {
    await openPaused(page, LONG_CHAPTER);
    await page.keyboard.press('+');
    await expect(button(page, 'Speed 1.1×')).toBeVisible();

    await scrubTo(page, 0.5, 550);
    await button(page, 'Text size').click();
    for (let step = 0; step < 8; step++) {
        await button(page, 'Increase text size').click();
    }
    await button(page, 'Close').click();
    await expect(highlight(page)).toHaveCSS('font-size', '26px');
    await expect(highlight(page)).toBeInViewport({ ratio: 1 });

    await button(page, 'Sleep timer').click();
    await button(page, '15 minutes').click();
    await expect(button(page, 'Sleep timer: 15 min')).toBeVisible();
});
