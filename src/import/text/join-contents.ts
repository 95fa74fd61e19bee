import type { ChapterContent, Mark } from '@/models/chapter';

import { PARAGRAPH_GAP } from './paragraph';
import { uniqueSupportLinks } from './support-links';

/** One chapter from the pages that it is spread over. */
export function joinContents(contents: ChapterContent[]): ChapterContent {
    const marks: Mark[] = [];
    let text = '';
    for (const content of contents.filter((page) => page.text)) {
        text += text && PARAGRAPH_GAP;
        for (const { kind, start, end } of content.marks) {
            marks.push({ kind, start: start + text.length, end: end + text.length });
        }
        text += content.text;
    }
    return { text, marks, supportLinks: uniqueSupportLinks(contents.flatMap(({ supportLinks }) => supportLinks)) };
}
