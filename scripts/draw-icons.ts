// Draws the app's icons from assets/brand/glyph.svg: npx tsx scripts/draw-icons.ts
import { join } from 'node:path';

import sharp from 'sharp';

import { PROJECT_ROOT } from './paths';

const ASSETS = join(PROJECT_ROOT, 'assets');
const CANVAS = 1024;

// The glyph is drawn small enough for Android's adaptive mask; `inset` crops that margin where there is no mask.
const ICONS = [
    { file: 'glyph.png', size: 1024, inset: 0, background: null },
    { file: 'icon.png', size: 1024, inset: 112, background: '#1572cc' },
    { file: 'favicon.png', size: 64, inset: 176, background: '#1572cc' },
    { file: 'notification-icon.png', size: 96, inset: 224, background: null },
];

for (const { file, size, inset, background } of ICONS) {
    const side = CANVAS - 2 * inset;
    void sharp(join(ASSETS, 'brand', 'glyph.svg'))
        .extract({ left: inset, top: inset, width: side, height: side })
        .resize(size)
        .flatten(background ? { background } : false)
        .toFile(join(ASSETS, file));
}
