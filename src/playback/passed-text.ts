import type { Chapter } from '@/models/chapter';

import type { Line } from './reading/line';
import type { StoryVoicing } from './story-voicing';

type Setup = { voicing: StoryVoicing; notify(message: string): void };

/** Takes each audible line, and tells the listener, once for a chapter, of text in or after it that is not said. */
export function createPassedTextNotice({ voicing, notify }: Setup): (line: Line) => void {
    let checked: Line | null = null;
    let reported: Chapter | null = null;

    return (line) => {
        const { chapter, said } = line;
        if (line === checked || !chapter || chapter === reported) {
            return;
        }
        checked = line;
        if ([said.start, said.end].some((offset) => voicing.lines()?.unreadableAt(chapter, offset) === 'short')) {
            reported = chapter;
            notify('The voice can’t read a line here: it is garbled, or in another script.');
        }
    };
}
