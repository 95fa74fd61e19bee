import { cutMatches, cutRanges, type Paragraph, rangeOfMatch } from '../../text/paragraph';
import { sentenceRanges, startsWithSpeech } from '../../text/sentence-ends';
import { findSupportLinks } from '../../text/support-links';

const LONGEST_WATERMARK = 260;

const ADDRESS =
    /[a-z0-9] ?(?:\.|\(\.\)|\[\.\]|\(dot\))(?:com|net|org|me|io|co|cc|tv|ru|info|site|xyz|top|online|club|app|la|vip|tw|vn)(?![a-z])|www\.|https?:/i;
const SITE_TALK =
    /\b(?:novels?|chapters?|read (?:at|on|it|this|more|the (?:latest|full|original))|updates?|updated|please visit|source of|this content|translat\w+|hosted|published|chapitres?|cap[ií]tulos?|truyện)\b|глав|чита|[阅閱][读讀]|更新|小[说說]|[网網]址|首[发發]|本站|域名/i;
const OPENS_AS_NOTICE =
    /^(?:(?:advertisements?|sponsored(?: content| links?)?|ads? by \w+|spoiler|share this|like this|publicité|publicidad|реклама|[广廣]告|スポンサーリンク)[.:…]*$|join (?:our|the|my) discord|if you find any errors \(|tip: you can use left, right|report (?:this )?chapter$|the novel will be updated first|[（(]?本章完[)）]?$)/i;
const THEFT_NOTICE =
    /\b(?:story|tale|narrative|content|novel)\b.*\b(?:on Amazon\b.*\breport|(?:from|on) Royal Road\b)|\bReport\b.*\bon Amazon/;
const CHINESE_NOTICE =
    /本章未完|[记記]住本[站书書]|[请請]收藏本站|天才一秒|手[机機](?:版|用[户戶]).{0,30}[阅閱][读讀]|[点點][击擊]下一[页頁]|最新章[节節]|章[节節][错錯][误誤]/;
const LOAD_FAILURE = /[（(][^（()）]{0,12}加[载載]失[败敗][^（()）]{0,30}[)）]/g;
/** Look-alike letters that a site writes its name in to dodge filters: mathematical, circled or small capitals. */
const DISGUISED = /\ud835|[\u1d00-\u1d2b\u24b6-\u24e9\uff41-\uff5a]/;
/** One cheap test that nearly every line of a story fails, and every watermark after a line's start passes. */
const MAY_BE_MARKED =
    /[.)\]:][a-zA-Z/]|Amazon|Royal R|[本章载載机機页頁秒\ud835\u1d00-\u1d2b\u24b6-\u24e9\uff41-\uff5a]/;

function isWatermark(text: string): boolean {
    if (text.length > LONGEST_WATERMARK || startsWithSpeech(text)) {
        return false;
    }
    const isAdvert = ADDRESS.test(text) && (SITE_TALK.test(text) || /^[!-~]+$/.test(text));
    return isAdvert || THEFT_NOTICE.test(text) || CHINESE_NOTICE.test(text);
}

function withoutDisguisedName(paragraph: Paragraph): Paragraph {
    const names = [...paragraph.text.matchAll(/\S+/g)].filter(
        ([word]) => word.length < 80 && DISGUISED.test(word) && /\w\.\w|novel|ɴᴏᴠᴇʟ/i.test(word.normalize('NFKC')),
    );
    const adverts = sentenceRanges(paragraph.text).filter(({ start, end }) => {
        const sentence = paragraph.text.slice(start, end);
        return DISGUISED.test(sentence) && names.length > 0 && SITE_TALK.test(sentence) && !startsWithSpeech(sentence);
    });
    return cutRanges(paragraph, [...names.map(rangeOfMatch), ...adverts]);
}

/** Cuts a site's watermark: a whole line, a sentence of one, or a disguised address in mid-sentence. */
export function withoutWatermark(whole: Paragraph): Paragraph {
    if (OPENS_AS_NOTICE.test(whole.text)) {
        return { ...whole, text: '' };
    }
    if (!MAY_BE_MARKED.test(whole.text) || findSupportLinks(whole).length > 0) {
        return whole;
    }
    const paragraph = cutMatches(DISGUISED.test(whole.text) ? withoutDisguisedName(whole) : whole, LOAD_FAILURE);
    const { text } = paragraph;
    if (!ADDRESS.test(text) && text.length < 150) {
        return isWatermark(text) ? { ...paragraph, text: '' } : paragraph;
    }
    const sentences = startsWithSpeech(text) ? sentenceRanges(text).slice(1) : sentenceRanges(text);
    const isInSpeech = (end: number) => /^[^“「]*[”」]/.test(text.slice(end - 2));
    const adverts = sentences.filter(
        ({ start, end }) => isWatermark(text.slice(start, end).trim()) && !isInSpeech(end),
    );
    return adverts.length > 0 ? cutRanges(paragraph, adverts) : paragraph;
}
