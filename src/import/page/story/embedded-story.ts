import { embeddedJson, isJsonObject, type JsonObject } from '../embedded-json';
import type { Page } from '../page';
import { attributeObjects, flattenedObjects, scriptStrings, streamedStrings } from './framework-data';

const TEXT_KEYS = ['content', 'chapterContent', 'chapter_content', 'body', 'html', 'text', 'rendered', 'articleBody'];
const SHORTEST_STORY = 1200;

/** A text may also be given as a list of its paragraphs. */
function textsOf(object: JsonObject): string[] {
    return [...TEXT_KEYS, 'paragraphs'].map((key) => {
        const strings = [object[key]].flat().filter((value) => typeof value === 'string');
        return strings.join('\n\n');
    });
}

/** Long enough, and neither more JSON nor ciphertext. */
function isWriting(text: string): boolean {
    const opening = text.slice(0, SHORTEST_STORY);
    return text.length >= SHORTEST_STORY && !/^\s*[[{]\s*["{]|^[\w+/=:-]{200}/.test(opening);
}

/** The markup of a chapter that a script would put on the page, from the data that the page carries. */
export function findEmbeddedStory(page: Page): string | null {
    const objects = [
        ...embeddedJson(page, /(?:content|body|html|text|rendered|paragraphs)"\s*:\s*\[?\s*"/i).filter(isJsonObject),
        ...attributeObjects(page),
        ...flattenedObjects(page),
    ];
    const texts = [...objects.flatMap(textsOf), ...scriptStrings(page, TEXT_KEYS), ...streamedStrings(page, TEXT_KEYS)];
    const longest = texts.filter(isWriting).reduce((best, text) => (text.length > best.length ? text : best), '');
    if (!longest) {
        return null;
    }
    return /<(?:p|br|div)\b/i.test(longest)
        ? longest
        : `<pre>${longest.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</pre>`;
}
