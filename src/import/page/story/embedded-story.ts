import { embeddedJson, isJsonObject, stringAt } from '../embedded-json';
import type { Page } from '../page';

const TEXT_KEYS = ['content', 'chapterContent', 'chapter_content', 'body', 'html', 'text', 'rendered', 'articleBody'];
const SHORTEST_STORY = 1200;

/** The markup of a chapter that a script would put on the page, from the JSON that the page carries. */
export function findEmbeddedStory(page: Page): string | null {
    const objects = embeddedJson(page, /(?:content|body|html|text|rendered)"\s*:\s*"[^"]{40}/i).filter(isJsonObject);
    const texts = objects.map((object) => stringAt(object, TEXT_KEYS) ?? '');
    const longest = texts.reduce((best, text) => (text.length > best.length ? text : best), '');
    if (longest.length < SHORTEST_STORY || /^\s*[[{]\s*["{]/.test(longest)) {
        return null;
    }
    return /<(?:p|br|div)\b/i.test(longest)
        ? longest
        : `<pre>${longest.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</pre>`;
}
