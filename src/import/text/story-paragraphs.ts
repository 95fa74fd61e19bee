import type { ChapterContent } from '@/models/chapter';

import { PARAGRAPH_GAP } from './paragraph';

/** The story's own paragraphs, without the footnotes and glosses that the reader shows beside them. */
export function storyParagraphs({ text, marks }: ChapterContent): string[] {
    let story = '';
    let from = 0;
    for (const { start, end } of marks.filter(({ kind }) => kind === 'unspoken')) {
        story += text.slice(from, Math.max(from, start)).replace(/ $/, '');
        from = Math.max(from, end);
    }
    return (story + text.slice(from)).split(PARAGRAPH_GAP).filter(Boolean);
}
