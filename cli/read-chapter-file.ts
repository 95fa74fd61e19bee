import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';

import { ImportError } from '@/import/import-error';
import { parsePage } from '@/import/page/parse-page';
import { readChapterHtml } from '@/import/page/read-chapter-html';
import { readPage } from '@/import/page/read-page';
import { countWords } from '@/import/text/count-words';
import { detectLanguage } from '@/import/text/detect-language';
import { toContent } from '@/import/text/paragraph';
import { cleanTypedText } from '@/import/text/read-pasted-text';
import type { ChapterContent } from '@/models/chapter';

import { readFileBytes, readTextFile } from './read-text-file';

async function readHtmlFile(path: string): Promise<ChapterContent> {
    const page = parsePage({ url: pathToFileURL(path).href, bytes: await readFileBytes(path, 'page') });
    if (!/<(?:html|head|body)[\s>]/i.test(page.html)) {
        return readChapterHtml(page.html);
    }
    const { blockReason, content } = readPage(page);
    if (blockReason) {
        throw new ImportError(blockReason, `${path} holds the site's notice and not the chapter.`);
    }
    return content;
}

async function readTypedFile(path: string): Promise<ChapterContent> {
    const { paragraphs, supportLinks } = cleanTypedText(await readTextFile(path));
    return toContent(paragraphs, supportLinks);
}

/** One chapter, cleaned and never split, from plain text, a saved page or a chapter's body. */
export async function readChapterFile(path: string): Promise<ChapterContent & { language: string }> {
    const extension = extname(path).toLowerCase();
    if (!/^\.(?:txt|x?html?)$/.test(extension)) {
        throw new Error(`Expected a .txt or .html file, but got ${path}.`);
    }
    const content = await (extension === '.txt' ? readTypedFile(path) : readHtmlFile(path));
    if (countWords(content.text) === 0) {
        throw new ImportError('no-text', `${path} holds no story text.`);
    }
    return { ...content, language: detectLanguage(content.text) };
}
