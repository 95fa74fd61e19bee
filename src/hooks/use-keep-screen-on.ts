import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { keepScreenOn } from '@/platform/keep-awake';

/** Holds the screen awake while `isOn` and this route is in front. */
export function useKeepScreenOn(isOn: boolean): void {
    const holder = useId();
    useFocusEffect(useCallback(() => (isOn ? keepScreenOn(holder) : undefined), [isOn, holder]));
}
