// The only place where colours are written. tailwind-plugin.ts turns each into classes such as `bg-card`.
const light = {
    background: '#ffffff',
    card: '#f5f8fa',
    input: '#f9f9f9',
    pressed: '#e6ecf1',
    border: '#e0e0e0',
    'border-input': '#8f8f8f',
    /** Skeleton bars and the track of a progress bar. */
    track: '#dddddd',
    fg: '#11181c',
    body: '#333333',
    secondary: '#555555',
    muted: '#727272',
    /** For icons only: too faint for text. */
    faded: '#8f8f8f',
    /** No one blue passes both as text on a dark page and under white text, so text and fills have one each. */
    accent: '#1572cc',
    'accent-fill': '#1572cc',
    'accent-pressed': '#115ea9',
    'on-accent': '#ffffff',
    error: '#cd3e42',
    highlight: '#d7eafc',
    'highlight-word': '#a9d2f8',
    'tab-active': '#1572cc',
    scrim: '#00000066',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
    background: '#151718',
    card: '#1e2426',
    input: '#252b2d',
    pressed: '#2d3438',
    border: '#2d3438',
    'border-input': '#6b7477',
    track: '#363e42',
    fg: '#ecedee',
    body: '#c0c8cc',
    secondary: '#9ba1a6',
    muted: '#879296',
    faded: '#737373',
    accent: '#2e92f8',
    'accent-fill': '#1572cc',
    'accent-pressed': '#115ea9',
    'on-accent': '#ffffff',
    error: '#f0615f',
    highlight: '#183a5a',
    'highlight-word': '#1d5286',
    'tab-active': '#ffffff',
    scrim: '#00000099',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** Book cloths for covers, the same in both schemes, under an `on-accent` initial. */
export const COVER_COLORS = ['#2f5d8a', '#7a3b46', '#3d6b5a', '#5b4b8a', '#8a5a2b', '#2c6672', '#55606b', '#7d4468'];

/** The Ambient screen is dark in both schemes. Its two gradients fade into each other. */
export const AMBIENT_COLORS = {
    dusk: ['#05070d', '#0d2747', '#2b1745'],
    tide: ['#0a2e36', '#0a1630', '#05070d'],
    control: '#ffffff24',
} as const;
