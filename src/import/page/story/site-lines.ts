import { cutRanges, linkedLength, type Paragraph } from '../../text/paragraph';
import { startsWithSpeech } from '../../text/sentence-ends';
import { toSupportLink } from '../../text/support-links';
import { comparable } from '../../text/tidy-text';
import { isNavigationText } from '../links/link-words';
import { mastheadLength, repeatsTitles, type Titles } from './repeated-titles';
import { isSiteNotice } from './site-notices';
import { withoutWatermark } from './watermarks';

const LONGEST_SITE_LINE = 260;
/** How far from a chapter's start or end a site puts its own lines. */
const EDGE = 5;

const SHOP_LINK = /\b(?:merch\w*|store|shop|pre-?order|amazon|audible|kindle|e-?book|discord|vote|announcements?)\b/i;
const FIRST_HOME = /^\W?(?:originally|first|also|cross)[ -]?(?:posted|published)\b/i;
/** Lines about the post itself. None is a sentence, and a bare date is not among them, since scenes open with one. */
const STAMP = new RegExp(
    [
        '^(?:posted|published|updated|released|submitted|last (?:edited|updated)|publié le|(?:dernière )?mise à jour)\\b.{0,50}(?:\\b(?:19|20)\\d\\d\\b|\\bago\\b|il y a \\d)(?!.*[a-z]{3}[.!?]$)',
        '^by \\S+ .{0,12}\\b[a-z]{3,9} \\d\\d?, 20\\d\\d[\\d :apm]*$|^(?:copyright ?)?©|^copyright (?:\\(c\\) )?\\d{4}',
        '^\\d[\\d,.]*k? (?:words|views|comments)$|^pages:(?: \\d+)+$|\\d min(?:ute)? read$|^(?:estimated )?reading time: \\d',
        '^(?:本章)?(?:[浏瀏][览覽]|[阅閱][读讀]|[点點][击擊])(?:量|人?次?[数數])[:： ]*[\\d,-]*$',
        '^(?:[\\d: -]{8,20})?(?:作者|更新[时時][间間]|字[数數]|[书書]名)[:：]',
    ].join('|'),
    'i',
);

/** A line of links, or a bracketed advert with a link in it. Support links are left for the step that collects them. */
function isLinkLine(paragraph: Paragraph, isAtEdge: boolean): boolean {
    const { text, links } = paragraph;
    if (links.length === 0) {
        return isAtEdge && text.length < 80 && isNavigationText(text) && /[|/]|chapter|章/i.test(text);
    }
    if (links.some(({ href }) => toSupportLink(href))) {
        return false;
    }
    const leadsAway = links.some(({ href }) => !/^(?:#|javascript:)/.test(href));
    const unlinked = comparable(
        cutRanges(paragraph, links).text.replace(/\b(?:back|return|forward|on) to\b/gi, ''),
    ).length;
    // Some writers link a character's name to a glossary, and the character may well walk into a shop.
    const isSelling =
        SHOP_LINK.test(text) &&
        (/\b(?:my|our|your?|now|here)\b/i.test(text) ||
            links.some(({ href, start, end }) => SHOP_LINK.test(`${href} ${text.slice(start, end)}`)));
    const isAdvert =
        /^[[(].*[\])]$/.test(text) || ((isSelling || FIRST_HOME.test(text)) && text.length < LONGEST_SITE_LINE);
    const isAttribution = /^[-–—]/.test(text);
    const isAllLinks =
        (unlinked === 0 && !isAttribution) ||
        (links.length > 1 && !text.endsWith('.') && linkedLength(paragraph) > unlinked * 2);
    const isContentsEntry = !leadsAway && unlinked === 0 && paragraph.role !== 'heading' && !startsWithSpeech(text);
    return (
        isNavigationText(text) ||
        isContentsEntry ||
        (isAtEdge && leadsAway && !startsWithSpeech(text) && (isAdvert || isAllLinks))
    );
}

/** Removes what a site adds inside the story's container: navigation, watermarks, adverts and the title again. */
export function withoutSiteLines(paragraphs: Paragraph[], titles: Titles): Paragraph[] {
    const kept: Paragraph[] = [];
    const start = mastheadLength(paragraphs, titles);
    paragraphs.forEach((whole, index) => {
        const isAtEdge = kept.length < EDGE || index >= paragraphs.length - EDGE;
        const isShort = whole.text.length < LONGEST_SITE_LINE;
        if (
            index < start ||
            (isShort && repeatsTitles(whole, kept.length, titles)) ||
            ((isAtEdge || whole.links.length > 0) && isLinkLine(whole, isAtEdge)) ||
            (isAtEdge && isShort && (STAMP.test(whole.text) || isSiteNotice(whole)))
        ) {
            return;
        }
        const paragraph = withoutWatermark(whole, titles.siteName);
        if (paragraph.text) {
            kept.push(paragraph);
        }
    });
    return kept;
}

/** Project Gutenberg fences each book off from its licence with two marked lines. */
export function withinBookFences(paragraphs: Paragraph[]): Paragraph[] {
    const fence = (pattern: RegExp) => paragraphs.findIndex(({ text }) => text.length < 300 && pattern.test(text));
    const end = fence(/^(?:\*{3} ?END OF TH\w+|End of (?:the )?) ?Project Gutenberg/i);
    return paragraphs.slice(fence(/^\*{3} ?START OF TH\w+ PROJECT GUTENBERG/i) + 1, end < 0 ? undefined : end);
}
