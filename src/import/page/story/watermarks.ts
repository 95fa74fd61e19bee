import type { TextRange } from '@/models/text-range';

import { cutMatches, cutRanges, type Paragraph } from '../../text/paragraph';
import { sentenceRanges, startsWithSpeech, tellsOfCharacter } from '../../text/sentence-ends';
import { findSupportLinks } from '../../text/support-links';
import { findDisguisedNames, undisguised } from './disguised-names';

const LONGEST_WATERMARK = 260;
const LONGEST_LEAD = 80;
/** The words since the last sentence ended, and those up to the next end. A watermark has no space before it. */
const LEAD = /[.!?…”"\]。！？」][’'*]* ?([^.!?…”"\]。！？」]*)$/;
const TAIL = /^[^.!?“"。]*(?:[.!](?![”"’])|$)/;
const PAST_TENSE = /\b(?:was|were|had|\w{2,}ed)\b/;

const ADDRESS =
    /[a-z0-9] ?(?:\.|\(\.\)|\[\.\]|[([]dot[)\]]| dot )(?:c[o0]m|net|org|me|io|co|cc|tv|ru|info|site|xyz|top|online|club|app|la|vip|tw|vn)(?![a-z])|[a-z] \. c ?o ?m\b|www\.|https?:/i;
const SITE_TALK =
    /\b(?:novels?|chapters?|read(?:ing)? (?:at|on|it|this|more|the (?:latest|full|original))|reading experience|next read|updates?|updated|please visit|source of|this content|translat\w+|hosted|published|chapitres?|cap[ií]tulos?|truyện)\b|глав|чита|[阅閱][读讀]|更新|小[说說]|[网網]址|首[发發]|本站|域名/i;
/** The same in a sentence that is misspelt on purpose, once its doubled letters are made single. */
const GARBLED_TALK = /novel|chapter|stories|up\w{0,3}dat|source|latest|visit|folow|read|content|discover/;
/** A host's name that says what it serves. */
const FICTION_HOST = /(?:novel|manga|wuxia|scans|translations?)\w*\.\w/;
const OPENS_AS_NOTICE =
    /^(?:(?:advertisements?|sponsored(?: content| links?)?|ads? by \w+|publicité|publicidad|реклама|[广廣]告|スポンサーリンク)[.:…]*$|(?:spoiler|share this|like this):?$|story continues below|join (?:our|the|my) discord|if you find any errors \(|tip: you can use left, right|report (?:this )?chapter$|the novel will be updated first|subscribe to get the latest posts|enhance your reading experience|[（(]?(?:本章完|end of this chapter|chapter end)[)）]?$)/i;
const THEFT_NOTICES = [
    /\b(?:story|tale|narrative|content|novel)\b.*\b(?:on Amazon\b.*\breport|(?:from|on) Royal Road\b)|\bReport\b.*\bon Amazon/,
    /\b(?:this|the) (?:chapter|translation|content) (?:has been|is|was) (?:\w+ )?(?:stolen|pirated|scraped)\b/i,
    /^if you(?:['’]re| are) (?:not )?(?:reading|seeing) this\b.*\b(?:(?:web)?site|translat\w+|aggregator)\b/i,
    /^this translation (?:belongs to|is (?:the )?property of|is (?:made|brought|hosted)\b)/i,
    /^(?:please )?support (?:the|our) translat\w+ .*\b(?:reading|(?:web)?site|blog)\b/i,
    /^(?:please )?read this (?:chapter|novel|translation) (?:only )?(?:at|on) /i,
];
const CHINESE_NOTICE =
    /本章未完|[记記]住本[站书書]|[请請]收藏本站|一秒[记記]住|手[机機](?:版|用[户戶]).{0,30}(?:[阅閱][读讀]|地址)|[点點][击擊]下一[页頁]|最新章[节節]|最快更新|^[无無](?:[广廣]告|[弹彈]窗)|章[节節][错錯][误誤]/;
/** A site's name and address, dropped into the middle of a Chinese sentence. */
const SPLICED_ADDRESS =
    /(?<=[\u4e00-\u9fff][，。！？])[^\s，。！？“”]{1,6}[书書说說网網阁閣] ?www\.[\w.]{4,30} ?(?=[\u4e00-\u9fff])/gi;
const LOAD_FAILURE = /[（(][^（()）]{0,12}加[载載]失[败敗][^（()）]{0,30}[)）]/g;
/** Cheap tests that nearly every line of a story fails, and every watermark after a line's start passes one of. */
const INNER_STOP = /[.)\]:][a-zA-Z]/;
const RARE_SIGN = /[/\u0391-\u03c9\u1d00-\u1d2b\u24b6-\u24e9本章载載机機页頁秒快\ud835\uff41-\uff5a]/;
const TELLING_WORD = /Amazon|Royal R|ranslat|stolen|pirated|scraped|g this|d this| dot | \. c/;

function namesFictionSite(text: string, siteName: string): boolean {
    const unspaced = text.toLowerCase().replace(/ /g, '');
    return FICTION_HOST.test(unspaced) || (siteName.length > 5 && unspaced.includes(`${siteName}.`));
}

function isWatermark(text: string, siteName: string): boolean {
    if (text.length > LONGEST_WATERMARK || startsWithSpeech(text) || tellsOfCharacter(text)) {
        return false;
    }
    const isAdvert =
        ADDRESS.test(text) &&
        !/\bI /.test(text) &&
        (SITE_TALK.test(text) || /^[!-~]+$/.test(text) || (!PAST_TENSE.test(text) && namesFictionSite(text, siteName)));
    return isAdvert || THEFT_NOTICES.some((notice) => notice.test(text)) || CHINESE_NOTICE.test(text);
}

/** The name with the sentence that advertises it, or alone where it was dropped into one of the story's. */
function advertAround(text: string, name: TextRange): TextRange {
    const before = text.slice(Math.max(0, name.start - LONGEST_LEAD), name.start);
    const lead = LEAD.exec(before)?.[1] ?? (name.start <= LONGEST_LEAD ? before : null);
    const tail = TAIL.exec(text.slice(name.end, name.end + LONGEST_LEAD + 1))?.[0];
    if (lead === null || tail === undefined || tail.length > LONGEST_LEAD) {
        return name;
    }
    const words = undisguised(`${lead} ${tail}`).replace(/(.)\1/g, '$1');
    const isAdvert =
        GARBLED_TALK.test(words) &&
        (tail.trim() === '' ? !/[,;:] ?$/.test(lead) : /^ (?:for|to|is)\b/.test(tail)) &&
        !startsWithSpeech(lead) &&
        !tellsOfCharacter(lead + tail) &&
        !/\bI /.test(lead);
    return isAdvert ? { start: name.start - lead.length, end: name.end + tail.length } : name;
}

function withoutDisguisedNames(paragraph: Paragraph, siteName: string): Paragraph {
    const adverts = findDisguisedNames(paragraph.text, siteName).map((name) => advertAround(paragraph.text, name));
    return adverts.length > 0 ? cutRanges(paragraph, adverts) : paragraph;
}

/** Cuts a site's watermark: a whole line, a sentence of one, or a disguised address in mid-sentence. */
export function withoutWatermark(whole: Paragraph, siteName = ''): Paragraph {
    if (OPENS_AS_NOTICE.test(whole.text)) {
        return { ...whole, text: '' };
    }
    const mayBeMarked = INNER_STOP.test(whole.text) || RARE_SIGN.test(whole.text) || TELLING_WORD.test(whole.text);
    if (!mayBeMarked || findSupportLinks(whole).length > 0) {
        return whole;
    }
    const paragraph = [LOAD_FAILURE, SPLICED_ADDRESS].reduce(cutMatches, withoutDisguisedNames(whole, siteName));
    const { text } = paragraph;
    if (!ADDRESS.test(text) && !THEFT_NOTICES.some((notice) => notice.test(text)) && !CHINESE_NOTICE.test(text)) {
        return paragraph;
    }
    // The dot in "inkwell . com" ends no sentence.
    const sentences = sentenceRanges(text.replace(/ \. (?=c ?o ?m\b)/g, '   ')).slice(startsWithSpeech(text) ? 1 : 0);
    const isInSpeech = (end: number) => /^[^“「]*[”」]/.test(text.slice(Math.max(0, end - 2), end + LONGEST_WATERMARK));
    const adverts = sentences.filter(
        ({ start, end }) => isWatermark(text.slice(start, end).trim(), siteName) && !isInSpeech(end),
    );
    if (adverts.length === 0) {
        return paragraph;
    }
    // A short line that opens with a notice is the site's to its end.
    const isAllNotice =
        adverts[0]!.start === 0 && text.length < 150 && !ADDRESS.test(text) && isWatermark(text, siteName);
    return isAllNotice ? { ...paragraph, text: '' } : cutRanges(paragraph, adverts);
}
