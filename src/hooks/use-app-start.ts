import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { startApp, useStartStore } from '@/runtime/start';
import { FONT_FILES } from '@/styles/fonts';

/** Screens are drawn as soon as the theme is known, and wait for the database behind their skeletons. */
export function useAppStart(): { isReady: boolean; failure: string | null } {
    const hasSettings = useStartStore((start) => start.hasSettings);
    const failure = useStartStore((start) => start.failure);
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

    useEffect(startApp, []);

    // A browser swaps a font in when it arrives. A phone keeps the one that it first drew with.
    const canDrawText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
    return { isReady: (hasSettings || failure !== null) && canDrawText, failure };
}
