import Ionicons from '@expo/vector-icons/Ionicons';
import { Asset } from 'expo-asset';

import { FONT_FILES } from '@/styles/fonts';

// Not through expo-font, which fetches every font at once. The browser fetches these when text first needs them.
const FACES = Object.entries(FONT_FILES).map(
    ([family, file]) => new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' }),
);
FACES.forEach((face) => document.fonts.add(face));
Ionicons.loadFont().catch(console.warn);

/** A browser swaps a font in when it arrives, so nothing waits. */
export function useFontsReady(): boolean {
    return true;
}

/** So that the reading page has its fonts offline. One that fails leaves the fallback serif. */
export function fetchUnusedFonts(): void {
    void Promise.allSettled(FACES.map((face) => face.load()));
}
