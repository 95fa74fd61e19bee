import type { ChapterContent } from '@/models/chapter';

import { toContent } from '../text/paragraph';
import { checkTextSize } from './limits';
import { readBody } from './story/read-story';

/** Cleans markup that is known to be a chapter's body. */
export function readChapterHtml(html: string): ChapterContent {
    checkTextSize(html);
    const { paragraphs, supportLinks } = readBody(html, { chapterTitle: null, storyTitle: null });
    return toContent(paragraphs, supportLinks);
}
