import { useIsSystemDark } from '@/platform/system-scheme';
import { useSettingsStore } from '@/stores/settings-store';
import { PALETTES, type Palette, type Scheme } from '@/styles/palette';

/** For props that take a colour. Styles use classes such as `bg-card` instead. */
export function useTheme(): { scheme: Scheme; colors: Palette } {
    const choice = useSettingsStore((settings) => settings.theme);
    const systemScheme = useIsSystemDark() ? 'dark' : 'light';
    const scheme = choice === 'system' ? systemScheme : choice;
    return { scheme, colors: PALETTES[scheme] };
}
