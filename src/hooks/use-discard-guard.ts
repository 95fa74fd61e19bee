import { usePreventRemove } from '@react-navigation/native';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { goBack } from '@/components/shell/go-back';
import { holdPage } from '@/platform/browser-back';

import { useChoices, type Question } from './use-choices';

export function discardQuestion(discard: () => void): Question {
    return {
        title: 'Discard what you typed?',
        choices: [{ label: 'Discard', destructive: true, run: discard }],
        cancelLabel: 'Keep editing',
    };
}

/** Asks before a screen that holds unsaved text is left, by its button, a swipe, or a phone's or browser's Back. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
    const navigation = useNavigation();
    const ask = useChoices();
    usePreventRemove(hasUnsavedText, ({ data }) => ask(discardQuestion(() => navigation.dispatch(data.action))));
    useFocusEffect(useCallback(() => (hasUnsavedText ? holdPage(goBack) : undefined), [hasUnsavedText]));
}
