import plugin from 'tailwindcss/plugin';

import { PALETTES, type Palette } from './palette';

function asVariables(palette: Palette): Record<string, string> {
    return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));
}

/** Loaded by global.css, so that the classes and the TypeScript palette cannot drift apart. */
export default plugin(
    ({ addBase }) => {
        addBase({
            ':root': asVariables(PALETTES.light),
            // Phones read only this plain form. Browsers cannot override the media query, so they get an attribute too.
            '@media (prefers-color-scheme: dark)': { ':root': asVariables(PALETTES.dark) },
            ':root[data-theme="light"]': asVariables(PALETTES.light),
            ':root[data-theme="dark"]': asVariables(PALETTES.dark),
        });
    },
    {
        theme: {
            extend: {
                colors: Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
            },
        },
    },
);
