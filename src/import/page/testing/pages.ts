import { storyParagraphs } from '../../text/story-paragraphs';
import { parsePage } from '../parse-page';
import { readPage } from '../read-page';

export const SITE = 'https://inkwell.example';

const SENTENCES = [
    'Orla counted the lanterns twice and still came up one short.',
    '“You took it,” she told the ferryman, who went on coiling his rope.',
    'The tide had turned an hour ago, and the mud was already shining under the pier.',
    'Nobody on the salt road travelled after dark unless somebody had paid them to.',
    '“I only borrowed it,” he said.',
];

/** Paragraphs that all differ, about 26 words each. */
export function prose(count, from = 1) {
    return Array.from({ length: count }, (_, index) => {
        const at = from + index;
        return `${SENTENCES[at % 5]} It was bell ${at} of the watch. ${SENTENCES[(at + 2) % 5]}`;
    });
}

export const STORY = prose(14);

export const tags = (paragraphs, open = 'p') =>
    paragraphs.map((text) => `<${open}>${text}</${open.split(' ')[0]}>`).join('\n');

export const repeat = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1)).join('\n');

const MENU =
    '<div><a href="/">Home</a> <a href="/browse">Browse</a> <a href="/ranking">Ranking</a> <a href="/login">Log in</a></div>';

export function html(body, { title = 'Chapter 12: The Toll - Salt Road | Inkwell', head = '' } = {}) {
    return `<!doctype html><html><head><title>${title}</title>${head}</head><body>${MENU}${body}<div><p>© Inkwell. All rights reserved.</p></div></body></html>`;
}

export function read(source, path = '/salt-road/chapter-12', { hints = undefined, ...response } = {}) {
    const bytes = typeof source === 'string' ? new TextEncoder().encode(source) : source;
    const reading = readPage(parsePage({ url: SITE + path, bytes, ...response }), hints);
    return {
        ...reading,
        paragraphs: storyParagraphs(reading.content),
        paths: reading.chapters.map(({ url }) => url.replace(SITE, '')),
    };
}
