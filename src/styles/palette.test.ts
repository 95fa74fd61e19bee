import { describe, expect, it } from 'vitest';

import { AMBIENT_COLORS, COVER_COLORS, PALETTES } from './palette';

function luminance(color) {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
    const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const SURFACES = ['background', 'card', 'input'];

it('measures contrast as WCAG does', () => {
    expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
    expect(contrast('#777777', '#ffffff')).toBeCloseTo(4.48);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
    it.each([
        ...pairs(['fg', 'body', 'secondary', 'muted', 'accent', 'error', 'tab-active'], SURFACES),
        ...pairs(['fg', 'body'], ['highlight', 'highlight-word', 'pressed']),
        ...pairs(['on-accent'], ['accent-fill', 'accent-pressed']),
    ])('keeps %s text readable on %s', (ink, ground) => {
        expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
    });

    it.each(pairs(['faded', 'border-input'], SURFACES))('keeps %s shapes visible on %s', (ink, ground) => {
        expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(3);
    });
});

it.each([...COVER_COLORS, ...AMBIENT_COLORS.dusk, ...AMBIENT_COLORS.tide])(
    'keeps white text readable on %s',
    (color) => {
        expect(contrast(PALETTES.dark['on-accent'], color)).toBeGreaterThanOrEqual(4.5);
    },
);
