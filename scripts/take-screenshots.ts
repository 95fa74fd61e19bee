// Makes the README's picture from the built web app and the sample stories: npx tsx scripts/take-screenshots.ts
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { withBrowser, type BenchBrowser } from '../bench/browser';
import { PHONE } from '../e2e/support/chromium';
import { addShelf, button, confirmImport, importLink, openPlayer, openTab, previewLink } from '../e2e/support/steps';
import { PROJECT_ROOT } from './paths';

const PICTURE = join(PROJECT_ROOT, 'docs', 'images', 'screens.png');
const SCALE = 2;
const WIDTH = PHONE.viewport.width * SCALE;
const HEIGHT = PHONE.viewport.height * SCALE;
const GAP = 48;
const SETTLING_MS = 700;

async function markReadUpTo(page: Page, number: number) {
    await button(page, `Options for number ${number}`).click();
    await button(page, 'Mark read up to here').click();
    await page.getByText(`· ${number} read`).waitFor();
}

/** Moves to a share of the chapter, and lets the voice read on until it says `word`. */
async function listenUntil(page: Page, share: number, word: string) {
    await page.getByRole('slider').fill(String(share));
    await page.waitForFunction(
        (wanted) => document.querySelector('[data-testid=spoken-word]')?.textContent?.includes(wanted),
        word,
    );
}

async function takeScreens({ app, newPage }: BenchBrowser): Promise<Buffer[]> {
    const page = await newPage({ deviceScaleFactor: SCALE, reducedMotion: 'reduce' });
    const settled = () => page.waitForTimeout(SETTLING_MS).then(() => page.screenshot());
    page.setDefaultTimeout(90_000);

    await page.goto('/shelves');
    await addShelf(page, 'Commute');
    await addShelf(page, 'Bedtime');
    await button(page, /^Bedtime/).waitFor();
    await importLink(page, `${app.sampleOrigin}/le-phare/chapter-1`);
    await markReadUpTo(page, 1);
    await importLink(page, `${app.sampleOrigin}/long-stair/chapter-12`);
    await markReadUpTo(page, 11);
    await button(page, 'Cancel').click();

    await previewLink(page, `${app.sampleOrigin}/lantern-road/chapter-1`);
    await button(page, 'Confirm and listen').waitFor();
    const preview = await settled();
    await confirmImport(page);
    await openPlayer(page);
    await listenUntil(page, 0.26, 'braid');
    const light = await page.screenshot();
    await page.emulateMedia({ colorScheme: 'dark' });
    await listenUntil(page, 0.66, 'exploded');
    const dark = await page.screenshot();
    await page.emulateMedia({ colorScheme: 'light' });
    await openTab(page, 'Library');
    return [await settled(), preview, light, dark];
}

/** Rounds a screen's corners and outlines it, so that it stands out on a light or a dark page. */
function framed(screen: Buffer): Promise<Buffer> {
    const shape = (paint: string) =>
        Buffer.from(
            `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="36" ${paint}/></svg>`,
        );
    return sharp(screen)
        .composite([
            { input: shape('fill="#000"'), blend: 'dest-in' },
            { input: shape('fill="none" stroke="#9aa3ab" stroke-width="2"') },
        ])
        .toBuffer();
}

void withBrowser(takeScreens).then(async (screens) => {
    mkdirSync(dirname(PICTURE), { recursive: true });
    await sharp(await Promise.all(screens.map(framed)), {
        join: { across: screens.length, shim: GAP, background: 'transparent' },
    })
        .png({ palette: true, dither: 0 })
        .toFile(PICTURE);
});
