import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FILES } from '@/styles/fonts';

/** Loads the fonts, and says whether text may be drawn: a phone keeps the font that it first drew with. */
export function useFontsReady(): boolean {
    const [areLoaded, error] = useFonts({ ...FONT_FILES, ...Ionicons.font });
    return areLoaded || error !== null;
}

/** A phone has loaded them all before its first screen. */
export function fetchUnusedFonts(): void {}
