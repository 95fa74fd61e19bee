import { findChapterLabel } from '../text/chapter-number';
import { folderOf, pathOf } from './addresses';
import type { FoundList } from './links/chapter-list';
import type { Neighbour } from './links/neighbours';
import type { Page } from './page';

/** A blurb or a review is seldom longer than this, and a chapter seldom shorter. */
const LONGEST_BLURB_WORDS = 600;

/** Whether the page is there to list chapters. A chapter's page may list them too, in a menu or a sidebar. */
export function isContentsPage(page: Page, list: FoundList, neighbours: Neighbour[], words: number): boolean {
    const { chapters, source, current } = list;
    if (chapters.length === 0 || (current && words > 20) || (page.hinted.length > 0 && words > 0)) {
        return false;
    }
    if (words > 20 && neighbours.some(({ unit, score }) => unit === 'chapter' && score >= 7)) {
        return false;
    }
    const folder = folderOf(page.url);
    const below = chapters.filter(
        ({ url }) =>
            folder !== '/' && pathOf(url).startsWith(folder) && !/^\d{1,2}$/.test(pathOf(url).slice(folder.length)),
    );
    const isTitledAsChapter = findChapterLabel(page.title) !== null && !/latest|最新|\d ?- ?\d/i.test(page.title);
    if (isTitledAsChapter && words > 100) {
        return false;
    }
    if (below.length * 2 > chapters.length) {
        return chapters.length > 1 || words < LONGEST_BLURB_WORDS;
    }
    const leadsOn = neighbours.some(({ unit, score }) => unit !== 'page' && score >= 4);
    if (source === 'links' && (chapters.length < 2 || (leadsOn && words > 50 && list.isAside))) {
        return false;
    }
    return (
        words < (list.isAside ? 100 : LONGEST_BLURB_WORDS) ||
        (!list.isAside && !leadsOn && chapters.length * 30 > words)
    );
}
