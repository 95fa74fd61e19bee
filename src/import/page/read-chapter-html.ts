import type { ChapterContent } from '@/models/chapter';

import { toContent } from '../text/paragraph';
import { layOut } from './layout/lay-out';
import { checkTextSize } from './limits';
import { parseHtml } from './parse-page';
import { wholeBox } from './story/find-story';
import { readStory } from './story/read-story';

/** Cleans markup that is known to be a chapter's body. */
export function readChapterHtml(html: string): ChapterContent {
    checkTextSize(html);
    const layout = layOut(parseHtml(html), html);
    const { paragraphs, supportLinks } = readStory(layout, [wholeBox(layout.root)], {
        chapterTitle: null,
        storyTitle: null,
    });
    return toContent(paragraphs, supportLinks);
}
