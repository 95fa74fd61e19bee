import { useContext } from 'react';

import { ChoicesContext, type Question } from '@/context/choices-context';

export type { Choice, Question } from '@/context/choices-context';

/** Asks with an action sheet. A confirmation is a question with one choice. A choice that fails shows its error. */
export function useChoices(): (question: Question) => void {
    return useContext(ChoicesContext);
}
