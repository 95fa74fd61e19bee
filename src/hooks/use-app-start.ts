import { useEffect } from 'react';

import { useFontsReady } from '@/platform/fonts';
import { startApp, useStartStore } from '@/runtime/start';

/** Screens are drawn as soon as the theme is known, and wait for the database behind their skeletons. */
export function useAppStart(): { isReady: boolean; failure: string | null } {
    const hasSettings = useStartStore((start) => start.hasSettings);
    const failure = useStartStore((start) => start.failure);
    const canDrawText = useFontsReady();

    useEffect(startApp, []);

    return { isReady: (hasSettings || failure !== null) && canDrawText, failure };
}
