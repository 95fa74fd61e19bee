import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';

import { useChoices, type Question } from './use-choices';

export function discardQuestion(discard: () => void): Question {
    return {
        title: 'Discard what you typed?',
        choices: [{ label: 'Discard', destructive: true, run: discard }],
        cancelLabel: 'Keep editing',
    };
}

/** Asks before a screen that holds unsaved text is left, by its button, a swipe or the phone's back key. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
    const navigation = useNavigation();
    const ask = useChoices();
    usePreventRemove(hasUnsavedText, ({ data }) => ask(discardQuestion(() => navigation.dispatch(data.action))));
}
