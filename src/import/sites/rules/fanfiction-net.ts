import { textOf } from '../../page/dom';
import type { SiteRule } from '../site-rule';

const CHAPTER_PATH = /^\/s\/(\d+)(?:\/(\d+)(\/[^/]*)?)?\/?$/;

export const fanFictionNet: SiteRule = {
    name: 'FanFiction.net and FictionPress',
    hosts: ['fanfiction.net', 'fictionpress.com'],
    markers: ['chap_select', 'storytextp'],
    paceMs: 8000,
    hints: {
        text: ['#storytext', '#storycontent'],
        storyTitle: ['#profile_top > b'],
        author: ['#profile_top a[href^="/u/"]'],
    },
    chapterId({ pathname }) {
        const [, story, place = '1'] = CHAPTER_PATH.exec(pathname) ?? [];
        return story && `${story}-${place}`;
    },
    isPositional: true,
    // The list is a menu on every chapter, and may lag behind the next button.
    listRequests: (page) => [{ url: page.url.href.replace('//m.', '//www.') }],
    refine(reading, page) {
        const [, story, place = '1', slug = '/'] = CHAPTER_PATH.exec(page.url.pathname) ?? [];
        const [menu] = page.all('select#chap_select, select[name=chapter]');
        const options = page.all('option[value]').filter(({ parent }) => parent === menu);
        if (!story || options.length === 0) {
            return { contentsUrls: [] };
        }
        const chapters = options.map((option) => ({
            title: textOf(option).replace(/^\d+\. (?=.)/, ''),
            url: `${page.url.origin}/s/${story}/${Number(option.attribs.value)}${slug}`,
        }));
        const index = Number(place) - 1;
        return {
            chapters,
            contentsUrls: [],
            chapterTitle: chapters[index]?.title ?? reading.chapterTitle,
            nextUrl: reading.nextUrl ?? chapters[index + 1]?.url ?? null,
        };
    },
};
