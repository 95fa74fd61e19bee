import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { startApp } from '@/runtime/start';
import { FONT_FILES } from '@/styles/fonts';
import { errorMessage } from '@/utils/error-message';

export function useAppStart(): { isReady: boolean; failure: string | null } {
    const [outcome, setOutcome] = useState<{ failure: string | null } | null>(null);
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

    useEffect(() => {
        startApp().then(
            () => setOutcome({ failure: null }),
            (error: unknown) => setOutcome({ failure: errorMessage(error) }),
        );
    }, []);

    // A browser swaps a font in when it arrives. A phone keeps the one that it first drew with.
    const canDrawText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
    return { isReady: outcome !== null && canDrawText, failure: outcome?.failure ?? null };
}
