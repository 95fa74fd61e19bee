import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { holdsText, linksOf, openChapter, type Visit } from './chapter-page';
import { numberInTitle } from './entry';
import { orNull } from './refusal';

function isNumbered({ reading: { chapters } }: RuledPage): boolean {
    return chapters.filter(({ title }) => numberInTitle(title) !== null).length * 2 > chapters.length;
}

/** Reads a page of a list as running the given way, unless its own numbers say otherwise. */
export function runningAs(opened: RuledPage, listedNewestFirst: boolean): RuledPage {
    const { reading } = opened;
    return reading.listedNewestFirst === listedNewestFirst || isNumbered(opened)
        ? opened
        : { ...opened, reading: { ...reading, chapters: [...reading.chapters].reverse(), listedNewestFirst } };
}

/** Whether a chapter's links run against the list as it was read. Null where they do not lead to its neighbours. */
function linksRunAgainst({ reading: { chapters } }: RuledPage, chapter: RuledPage): boolean | null {
    const { url, next, previous } = linksOf(chapter);
    const at = chapters.findIndex((listed) => isSamePage(listed.url, url));
    const leadsBy = (link: string | null, step: number) => {
        const neighbour = at < 0 ? undefined : chapters[at + step];
        return link !== null && neighbour !== undefined && isSamePage(link, neighbour.url);
    };
    if (leadsBy(next, 1) || leadsBy(previous, -1)) {
        return false;
    }
    return leadsBy(next, -1) || leadsBy(previous, 1) ? true : null;
}

/**
 * Where no number shows which way a list runs, the links between its chapters do: those of `start`, the page at hand,
 * else those of its first chapter, else those of its last, since the newest has no next link.
 */
export async function orientList(listPage: RuledPage, visit: Visit, start?: RuledPage): Promise<RuledPage> {
    const { chapters, listedNewestFirst } = listPage.reading;
    if (chapters.length < 2 || isNumbered(listPage) || listPage.rule?.isListWhole) {
        return listPage;
    }
    let isBackwards = start && holdsText(start) ? linksRunAgainst(listPage, start) : null;
    for (const { url } of [chapters[0]!, chapters.at(-1)!]) {
        const opened = isBackwards === null && (await orNull(openChapter(url, visit), visit.errand.signal));
        isBackwards = opened ? linksRunAgainst(listPage, opened) : isBackwards;
    }
    return isBackwards ? runningAs(listPage, !listedNewestFirst) : listPage;
}
