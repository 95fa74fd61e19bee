import { findChapterLabel } from '../../text/chapter-number';
import { cutMatches, cutRanges, linkedLength, type Paragraph } from '../../text/paragraph';
import { sentenceRanges, startsWithSpeech } from '../../text/sentence-ends';
import { toSupportLink } from '../../text/support-links';
import { comparable } from '../../text/tidy-text';
import { isNavigationText } from '../links/link-words';

const LONGEST_SITE_LINE = 260;
/** How far from a chapter's start or end a site puts its own lines. */
const EDGE = 5;

const ADDRESS =
    /[a-z0-9] ?(?:\.|\(\.\)|\[\.\]|\(dot\))(?:com|net|org|me|io|co|cc|tv|ru|info|site|xyz|top|online|club|app|la|vip|tw|vn)(?![a-z])|www\.|https?:/i;
const SITE_TALK =
    /\b(?:novels?|chapters?|read(?:ing)?|updat\w+|visit|source|content|translat\w+|stolen|hosted|published|chapitres?|cap[ií]tulos?|truyện)\b|глав|чита|[阅閱][读讀]|更新|小[说說]|[网網]址|首[发發]|本站|域名/i;
const NOTICES = new RegExp(
    [
        '^(?:advertisements?|sponsored(?: content| links?)?|ads? by \\w+|loading|share this|like this|related|publicité|publicidad|реклама|[广廣]告|スポンサーリンク)[.:…]*$',
        '^if you find any errors \\(|^tip: you can use left, right|^report (?:this )?chapter$|will be updated first on this website',
        '\\b(?:if you|should you) (?:\\w+ ){1,3}(?:this|the) (?:story|tale|narrative|novel) on amazon|\\breport (?:any|it|the|this)[\\w ]{0,30} on amazon',
        '\\b(?:story|tale|narrative|content|novel)\\b.{0,60}\\b(?:from|on) royal road\\b',
        '本章未完|[请請]?[记記]住本[站书書]|[请請]收藏本站|天才一秒|手[机機](?:版|用[户戶]).{0,30}[阅閱][读讀]|[点點][击擊]下一[页頁]|最新章[节節]|^[（(]?本章完[)）]?$|章[节節][错錯][误誤]',
    ].join('|'),
    'i',
);
const LOAD_FAILURE = /[（(][^（()）]{0,12}加[载載]失[败敗][^（()）]{0,30}[)）]/g;
/** Look-alike letters that a site writes its name in to dodge filters: mathematical, circled or small capitals. */
const DISGUISED = /\ud835|[\u1d00-\u1d2b\u24b6-\u24e9\uff41-\uff5a]/;
const SHOP_LINK = /\b(?:merch\w*|store|shop|pre-?order|amazon|audible|kindle|e-?book|discord|vote|announcements?)\b/i;
const STAMP =
    /^(?:(?:posted|published|updated|released)(?: on| by|:) .{0,50}\d|\d[\d,.]*k? (?:words|views|comments)$|(?:作者|更新[时時][间間]|字[数數]|[书書]名)[:：])/i;

function isWatermark(text: string): boolean {
    if (text.length > LONGEST_SITE_LINE || startsWithSpeech(text)) {
        return false;
    }
    return NOTICES.test(text) || (ADDRESS.test(text) && (SITE_TALK.test(text) || !text.includes(' ')));
}

/** Cuts a watermark that is a whole line, the last sentence of one, or a disguised address in mid-sentence. */
function withoutWatermark(whole: Paragraph): Paragraph {
    let paragraph = whole.text.includes('失') ? cutMatches(whole, LOAD_FAILURE) : whole;
    if (DISGUISED.test(paragraph.text)) {
        const words = [...paragraph.text.matchAll(/\S+/g)].filter(
            ([word]) => DISGUISED.test(word) && /\w\.\w|novel|ɴᴏᴠᴇʟ/i.test(word.normalize('NFKC')),
        );
        const isAllAdvert =
            words.length > 0 && paragraph.text.length < 120 && isWatermark(paragraph.text.normalize('NFKC'));
        const cuts = words.map(({ index, 0: word }) => ({ start: index, end: index + word.length }));
        paragraph = isAllAdvert ? { ...paragraph, text: '' } : cutRanges(paragraph, cuts);
    }
    const { text } = paragraph;
    if (!ADDRESS.test(text)) {
        return text.length < LONGEST_SITE_LINE && isWatermark(text) ? { ...paragraph, text: '' } : paragraph;
    }
    if (/(?:patreon|ko-fi|paypal)\./i.test(text)) {
        return paragraph;
    }
    const adverts = sentenceRanges(text).filter(({ start, end }) => isWatermark(text.slice(start, end).trim()));
    return cutRanges(paragraph, adverts);
}

/** A line of links, or a bracketed advert with a link in it. Support links are left for the step that collects them. */
function isLinkLine(paragraph: Paragraph, isAtEdge: boolean): boolean {
    const { text, links } = paragraph;
    if (links.length === 0) {
        return isAtEdge && text.length < 80 && isNavigationText(text) && /[|/]|chapter|章/i.test(text);
    }
    if (links.some(({ href }) => toSupportLink(href))) {
        return false;
    }
    const leadsAway = links.some(({ href }) => !href.startsWith('#'));
    const unlinked = comparable(cutRanges(paragraph, links).text).length;
    const isAdvert = /^[[(].*[\])]$/.test(text) || (SHOP_LINK.test(text) && text.length < LONGEST_SITE_LINE);
    const isAttribution = /^[-–—]/.test(text);
    const isAllLinks =
        (unlinked === 0 && !isAttribution) || (links.length > 1 && linkedLength(paragraph) > unlinked * 2);
    return isNavigationText(text) || (isAtEdge && leadsAway && !startsWithSpeech(text) && (isAdvert || isAllLinks));
}

/** Whether a line only repeats the chapter's title, alone or with the story's title or its number. */
function repeatsTitle({ text }: Paragraph, chapterTitle: string, storyTitle: string): boolean {
    const title = comparable(chapterTitle);
    const line = comparable(text);
    const withoutLabel = (words: string) =>
        comparable(words.slice(findChapterLabel(words)?.end ?? 0)).replace(/^\d+/, '');
    const name = withoutLabel(chapterTitle);
    const isLabelled = findChapterLabel(text)?.start === 0;
    return (
        title !== '' &&
        (line === title ||
            line === comparable(storyTitle) + title ||
            (name.length > 1 && withoutLabel(text) === name && (isLabelled || !/[.!?。”"]$/.test(text))))
    );
}

export type Titles = { chapterTitle: string | null; storyTitle: string | null };

/** Removes what a site adds inside the story's container: navigation, watermarks, adverts and the title again. */
export function withoutSiteLines(paragraphs: Paragraph[], { chapterTitle, storyTitle }: Titles): Paragraph[] {
    const kept: Paragraph[] = [];
    paragraphs.forEach((whole, index) => {
        const isAtStart = kept.length < EDGE;
        const isAtEdge = isAtStart || index >= paragraphs.length - EDGE;
        const isShort = whole.text.length < LONGEST_SITE_LINE;
        const isTitle = kept.length < 3 && isShort && repeatsTitle(whole, chapterTitle ?? '', storyTitle ?? '');
        if (isTitle || isLinkLine(whole, isAtEdge) || (isAtEdge && isShort && STAMP.test(whole.text))) {
            return;
        }
        const paragraph = withoutWatermark(whole);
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
