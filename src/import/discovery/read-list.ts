import { ImportError } from '../import-error';
import { partUrl } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import type { ListedChapter } from '../page/page-reading';
import type { RuledPage } from '../sites/read-with-rules';
import type { Visit } from './chapter-page';
import { numberInTitle, toEntry } from './entry';
import { orientList, runningAs } from './list-direction';
import { type ChapterList, readListPages } from './read-list-pages';
import { orNull } from './refusal';
import { withoutRepeats } from './tidy-list';

const VOLUME_TITLE = /^(?:vol(?:ume)?|book|arc|season|tome|libro|band)\b|^(?:том |第.{1,6}[卷巻])/i;

function listParts({ url, reading }: RuledPage): ChapterList {
    checkChapterCount(reading.parts.length);
    const entries = reading.parts.map((part, index) => ({ ...toEntry(part.title, partUrl(url, index)), text: part }));
    return { entries, isComplete: true, isWhole: true, failure: null };
}

/** Some contents pages list only volumes, and each volume's page lists its chapters. Null for any other list. */
async function readVolumes({ reading }: RuledPage, visit: Visit, budget: number): Promise<ChapterList | null> {
    const isVolume = ({ title }: ListedChapter) => VOLUME_TITLE.test(title) && numberInTitle(title) === null;
    const lists: ChapterList[] = [];
    let first: RuledPage | undefined;
    for (const { url } of reading.chapters.every(isVolume) ? reading.chapters.slice(0, Math.max(1, budget)) : []) {
        const opened = await orNull(visit.reader.open({ url }, visit.errand), visit.errand.signal);
        if (opened?.reading.kind !== 'contents' || opened.reading.chapters.every(isVolume)) {
            break;
        }
        first ??= await orientList(opened, visit);
        const oriented = runningAs(opened, first.reading.listedNewestFirst);
        lists.push(await readListPages(oriented, visit, budget === Infinity ? budget : 0));
        if (!lists.at(-1)!.isComplete) {
            break;
        }
    }
    if (lists.length === 0) {
        return null;
    }
    const isComplete = lists.length === reading.chapters.length && lists.at(-1)!.isComplete;
    const failure = isComplete ? null : new ImportError('unreachable', 'The list of one volume could not be read.');
    return { entries: withoutRepeats(lists.flatMap(({ entries }) => entries)), isComplete, isWhole: false, failure };
}

/** Reads a list in reading order. `start` is the page that led to it, and `budget` the requests for its further pages. */
export async function readList(
    first: RuledPage,
    visit: Visit,
    { start, budget = Infinity }: { start?: RuledPage; budget?: number } = {},
): Promise<ChapterList> {
    if (first.reading.kind === 'single-page') {
        return listParts(first);
    }
    const volumes = await readVolumes(first, visit, budget);
    if (volumes) {
        return volumes;
    }
    const sentBefore = visit.reader.countRequests();
    const oriented = await orientList(first, visit, start);
    // Chapter 1 is outside the budget, and the first entry is chapter 1 unless earlier ones are on later pages.
    const isOffBudget = !oriented.reading.listedNewestFirst;
    const spent = Math.max(0, visit.reader.countRequests() - sentBefore - Number(isOffBudget));
    return readListPages(oriented, visit, budget - spent);
}
