@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source('./src');
@import 'nativewind/theme';

/* The colours, from src/styles/palette.ts. */
@plugin './src/styles/tailwind-plugin.ts';

@theme inline {
    --color-*: initial;
    --color-transparent: transparent;

    --text-caption: 12px;
    --text-caption--line-height: 1.35;
    --text-detail: 13px;
    --text-detail--line-height: 1.4;
    --text-label: 15px;
    --text-label--line-height: 1.35;
    --text-story: 16px;
    --text-story--line-height: 1.4;
    --text-title: 17px;
    --text-title--line-height: 1.3;
    --text-heading: 20px;
    --text-heading--line-height: 1.4;
    --text-display: 36px;
    --text-display--line-height: 1.4;

    /* The names are those that src/styles/fonts.ts loads. A weight is a family of its own, so add no font-bold. */
    --font-title: Literata_600SemiBold, Georgia, serif;
    --font-reading: Literata_400Regular, Georgia, serif;

    --radius-card: 10px;
    --spacing-touch: 44px;
    --container-page: 680px;
}

/* A rem is 14 on phones. Browsers get the same, so that they show a phone's sizes. */
html {
    font-size: 14px;
    background-color: var(--background);
}

/*
 * In a browser the navigator hides a covered screen with `display: none`. A list there measures its rows as 0 high, and
 * so draws every one of them. This hides the screen but keeps its size.
 */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
