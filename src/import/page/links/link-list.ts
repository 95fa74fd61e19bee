import { findChapterLabel } from '../../text/chapter-number';
import { folderOf } from '../addresses';
import { namesOf } from '../dom';
import { type Box, inherited, isInside, type Layout, type Line, rangeSums } from '../layout/layout';
import type { Page } from '../page';
import { type Candidate, findCandidates } from './link-candidates';
import { type Listing, listingOf } from './listed-link';

const LATEST = /latest|newest|recent|new ?chap|last ?chap|最新|新着|mới nhất|derniers|últimos|последние/i;
const SITE_PAGE =
    /^(?:(?:support|about|contact)(?: (?:me|us|the \w+))?|donate|shop|discord|glossary|characters|cast|maps?|fan ?art|faq)\W*$|^(?:book|vol(?:ume)?|arc)\b.{0,20} (?:contents|index|toc)$/i;
const VOLUME = /^(?:vol(?:ume|\.)?|book|arc|season) ?\d+/i;
const LONGEST_LATEST_BOX = 30;

/** The kind of row that a link sits in. The entries of one list share it. */
function templateOf({ link: { box } }: Candidate): string {
    return `${box.parent?.element?.name} ${box.element?.name} ${box.element?.attribs.class?.split(' ', 1)[0] ?? ''}`;
}

/** An address with its numbers and its last name blanked, so that one story's chapters look alike. */
function shapeOf({ place }: Candidate): string {
    return place
        .replace(/(?<=[?&][\w-]{1,30})=[^&]*/g, '')
        .replace(/\/[^/?]*(?=\?|$)/, '/*')
        .replace(/\d+/g, '0');
}

function tally(keys: string[]): Map<string, number> {
    const counts = new Map<string, number>();
    keys.forEach((key) => counts.set(key, (counts.get(key) ?? 0) + 1));
    return counts;
}

/** The smallest box with the most chapter links in it and the fewest others. */
function bestBox({ boxes }: Layout, candidates: (Candidate | null)[]): Box | null {
    const timesListed = tally(candidates.map((candidate) => candidate?.place ?? ''));
    const scoreOf = rangeSums(
        candidates.map((candidate) => {
            if (!candidate?.signs) {
                return candidate ? -0.5 : -0.15;
            }
            return (candidate.signs / Math.sqrt(timesListed.get(candidate.place)!)) * (candidate.isInMenu ? 0.3 : 1);
        }),
    );
    let best: Box | null = null;
    let bestScore = 0.9;
    for (const box of boxes) {
        const score = box.endLink > box.firstLink ? scoreOf(box.firstLink, box.endLink) : 0;
        if (score >= bestScore) {
            [best, bestScore] = [box, score];
        }
    }
    return best;
}

/** The links that look like most of the others, and the odd ones that sit among those. */
function listEntries(inBox: Candidate[]): Candidate[] {
    const signed = inBox.filter(({ signs }) => signs >= 1);
    const likely = signed.length > 0 ? signed : inBox.filter(({ signs }) => signs > 0);
    const commonIn = (keyOf: (candidate: Candidate) => string) => {
        const counts = tally(likely.map(keyOf));
        return (candidate: Candidate) => (counts.get(keyOf(candidate)) ?? 0) * 10 >= likely.length;
    };
    const [hasShape, hasTemplate] = [commonIn(shapeOf), commonIn(templateOf)];
    const isMostlyBelow = likely.filter(({ isBelow }) => isBelow).length * 2 > likely.length;
    // Addresses with the title in their middle share no shape, and then the rows must be alike.
    const isShaped = likely.filter(hasShape).length * 2 > likely.length;
    const isTypical = (entry: Candidate) =>
        hasShape(entry) ? entry.signs >= 1 || hasTemplate(entry) : !isShaped && entry.signs >= 1 && hasTemplate(entry);
    const core = inBox.filter((entry) => isTypical(entry) && (entry.isBelow || !isMostlyBelow));

    const inCore = new Set(core);
    const lists = new Set(core.map(({ link }) => link.box.parent));
    const [first, last] = [core[0]?.link.line ?? 0, core.at(-1)?.link.line ?? 0];
    return inBox.filter((entry) => {
        const { box, line, text } = entry.link;
        const isAmongCore = lists.has(box.parent) || (line > first && line < last);
        return (
            inCore.has(entry) ||
            (isAmongCore && entry.signs >= 1 && (hasTemplate(entry) || findChapterLabel(text)?.start === 0))
        );
    });
}

/** Drops the links that most rows carry after their chapter's, such as its reviews or its download. */
function withoutRowActions(entries: Candidate[]): Candidate[] {
    const opensRow = entries.map(({ link }, index) => link.line !== entries[index - 1]?.link.line);
    const rows = opensRow.filter(Boolean).length;
    if (rows < 2 || rows === entries.length) {
        return entries;
    }
    const kinds = entries.map((entry) => `${shapeOf(entry)} ${/\w+\.php/.exec(entry.place)?.[0]}`);
    const opening = new Set(kinds.filter((_, index) => opensRow[index]));
    const counts = tally(kinds);
    return entries.filter(
        ({ link }, index) =>
            opening.has(kinds[index]!) || counts.get(kinds[index]!)! * 2 < rows || findChapterLabel(link.text) !== null,
    );
}

/** The entries that are not under a "latest chapters" heading or in a box so named. */
function withoutLatest({ lines }: Layout, entries: Candidate[]): Candidate[] {
    const isNamedLatest = inherited(false, ({ element }, outer) => outer || LATEST.test(namesOf(element!)));
    let isUnderLatest = false;
    return entries.filter(({ link }, index) => {
        const previous = entries[index - 1]?.link;
        const isInLastRow = ({ box }: Line) => box.parent === previous?.box.parent || box.parent === previous?.box;
        const isLabel = (line: Line) =>
            line.role === 'heading' ||
            line.box.element?.name === 'dt' ||
            (line.links.length === 0 && !isInLastRow(line));
        const label = lines
            .slice(Math.max(previous ? previous.line + 1 : 0, link.line - 4), link.line)
            .filter(isLabel)
            .at(-1);
        isUnderLatest = label ? label.text.length < 80 && LATEST.test(label.text) : isUnderLatest;
        return !isUnderLatest && !isNamedLatest(link.box);
    });
}

/** A hand-made list links to the site's other pages, and to other lists, in the same way as to its chapters. */
function withoutSitePages(entries: Candidate[]): Candidate[] {
    const isMostlyNumbered = entries.filter(({ link }) => /\d/.test(link.text)).length * 2 > entries.length;
    return isMostlyNumbered ? entries.filter(({ link }) => !SITE_PAGE.test(link.text)) : entries;
}

/** A volume's own link, at the head of its chapters. */
function withoutVolumeHeads(entries: Candidate[]): Candidate[] {
    return entries.filter(({ link }, at) => {
        const below = VOLUME.test(link.text) && !findChapterLabel(link.text) ? entries[at + 1]?.link : undefined;
        const isNested = below && below.box !== link.box && isInside(below.box, link.box);
        return !below || VOLUME.test(below.text) || !(isNested || VOLUME.exec(link.text)![0] === link.text);
    });
}

/** A site's menu may unfold every story that it has, each in a folder of its own. */
function ownBranch({ url }: Page, entries: Candidate[]): Candidate[] {
    const folder = /^\/[^/\d]+\//.exec(folderOf(url))?.[0];
    const own = folder ? entries.filter(({ place }) => place.startsWith(folder)) : [];
    return own.length > 1 && entries.every(({ isInMenu }) => isInMenu) ? own : entries;
}

/** The chapter links of a page in the order shown. `isAside` is true where they are only a menu or the latest few. */
export function findLinkList(page: Page): (Listing & { isAside: boolean }) | null {
    const candidates = findCandidates(page);
    const box = bestBox(page.layout, candidates);
    if (!box) {
        return null;
    }
    const inBox = candidates.slice(box.firstLink, box.endLink).filter((candidate) => candidate !== null);
    const entries = ownBranch(page, withoutVolumeHeads(withoutSitePages(withoutRowActions(listEntries(inBox)))));
    const settled = withoutLatest(page.layout, entries);
    const isFewLatest = entries.length - settled.length <= LONGEST_LATEST_BOX;
    const listed = isFewLatest && settled.length > 1 ? settled : entries;
    const isAside = (isFewLatest && settled.length === 0) || entries.every(({ isInMenu }) => isInMenu);
    return { ...listingOf(listed.map(({ link: { element, text }, url }) => ({ element, text, url }))), isAside };
}
