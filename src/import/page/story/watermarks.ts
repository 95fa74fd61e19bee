import type { TextRange } from '@/models/text-range';

import { cutMatches, cutRanges, type Paragraph, rangeOfMatch } from '../../text/paragraph';
import { sentenceRanges, startsWithSpeech, tellsOfCharacter } from '../../text/sentence-ends';
import { findSupportLinks } from '../../text/support-links';
import { withoutSiteAdverts } from './site-adverts';

const LONGEST_WATERMARK = 260;
/** A sentence's end with the next one stuck to it. */
const GLUED = /[a-z][.!?…]+[”"’]?(?=[A-Z](?!om\b|et\b)[a-z]* [a-z])/g;

const ADDRESS =
    /[a-z0-9] ?(?:\.|\(\.\)|\[\.\]|[([]dot[)\]]| dot )(?:c[o0]m|net|org|me|io|co|cc|tv|ru|info|site|xyz|top|online|club|app|la|vip|tw|vn)(?![a-z])|[a-z] \. com\b|www\.|https?:/i;
const SITE_TALK =
    /\b(?:novels?|chapters?|read(?:ing)? (?:at|on|it|this|more|the (?:latest|full|original))|reading experience|next read|updates?|updated|please visit|source of|this content|translat\w+|hosted|published|chapitres?|cap[ií]tulos?|truyện)\b|глав|чита|[阅閱][读讀]|更新|小[说說]|[网網]址|首[发發]|本站|域名/i;
const OPENS_AS_NOTICE =
    /^(?:(?:advertisements?|sponsored(?: content| links?)?|ads? by \w+|publicité|publicidad|реклама|[广廣]告|スポンサーリンク)[.:…]*$|(?:spoiler|share this|like this):?$|story continues below|join (?:our|the|my) discord|if you find any errors \(|tip: you can use left, right|report (?:this )?chapter$|the novel will be updated first|subscribe to get the latest posts|enhance your reading experience|[（(]?(?:本章完|end of this chapter|chapter end)[)）]?$)/i;
const THEFT_NOTICES = [
    /\b(?:story|tale|narrative|content|novel)\b.*\b(?:on Amazon\b.*\breport|(?:from|on) Royal Road\b)|\bReport\b.*\bon Amazon/,
    /\b(?:this|the) (?:chapter|translation|content) (?:has been|is|was) (?:\w+ )?(?:stolen|pirated|scraped)\b/i,
    /^if you(?:['’]re| are) (?:not )?(?:reading|seeing) this\b.*\b(?:(?:web)?site|translat\w+|aggregator)\b/i,
    /^\W*this (?:chapter|content) is (?:updated|uploaded|taken) (?:by|from|first)\b/i,
    /^this translation (?:belongs to|is (?:the )?property of|is (?:made by|brought to|hosted)\b)/i,
    /^(?:please )?support (?:the|our) translat\w+ .*\b(?:reading|(?:web)?site|blog)\b/i,
    /^(?:please )?read this (?:chapter|novel|translation) (?:only )?(?:at|on) /i,
];
const CHINESE_NOTICE =
    /本章未完|[记記]住本[站书書]|[请請]收藏本站|一秒[记記]住|手[机機](?:版|用[户戶]).{0,30}(?:[阅閱][读讀]|地址)|[请請][点點][击擊]下一[页頁]|下一[页頁][继繼][续續]|最新章[节節]|最快更新|^[无無](?:[广廣]告|[弹彈]窗)|章[节節][错錯][误誤]/;
/** A site's name and address, dropped into the middle of a Chinese sentence. */
const SPLICED_ADDRESS =
    /(?<=[\u4e00-\u9fff][，。！？])[^\s，。！？“”]{1,6}[书書说說网網阁閣] ?www\.[\w.]{4,30} ?(?=[\u4e00-\u9fff])/gi;
const LOAD_FAILURE = /[（(][^（()）]{0,12}加[载載]失[败敗][^（()）]{0,30}[)）]/g;
/** Cheap tests that nearly every line of a story fails, and every watermark after a line's start passes one of. */
const INNER_STOP = /[.)\]:](?:[a-zA-Z]| com)/;
const RARE_SIGN = /[/\u0391-\u03c9\u1d00-\u1d2b\u24b6-\u24e9本章载載机機页頁秒快\ud835\uff41-\uff5a]/;
const TELLING_WORD = /Amazon|Royal R|ranslat|stolen|pirated|scraped|g this|d this|dot [cno]|c o m|ove[lI1]/;

function isWatermark(text: string, siteName: string): boolean {
    if (text.length > LONGEST_WATERMARK || startsWithSpeech(text) || tellsOfCharacter(text)) {
        return false;
    }
    const namesOwnSite =
        siteName.length > 5 && text.toLowerCase().includes(`${siteName}.`) && !/ (?:was|were|had) /.test(text);
    const isAdvert =
        ADDRESS.test(text) && !/\bI /.test(text) && (namesOwnSite || SITE_TALK.test(text) || /^[!-~]+$/.test(text));
    return isAdvert || THEFT_NOTICES.some((notice) => notice.test(text)) || CHINESE_NOTICE.test(text);
}

/** A translator's whole paragraph against copying. */
function protestsAtTheft(text: string): boolean {
    return (
        text.length < LONGEST_WATERMARK * 2 &&
        /\b(?:our|my|this|this is a) translations?\b/i.test(text) &&
        /\b(?:stolen|plagiari[sz]ed|pirated|reposted)\b/i.test(text) &&
        /\b(?:aggregators?|(?:web)?sites?|hosted|reading)\b/i.test(text) &&
        !/["“]/.test(text) &&
        !tellsOfCharacter(text)
    );
}

/** Sentences, parted also where a site has left no space before its own. */
function ungluedSentences(text: string): TextRange[] {
    // The dot in "inkwell . com" ends no sentence.
    const spaced = sentenceRanges(text.replace(/ \. (?=com\b)/g, '   ')).map(({ start }) => start);
    const glued = [...text.matchAll(GLUED)].map((match) => rangeOfMatch(match).end);
    const starts = [...new Set([...spaced, ...glued])].sort((a, b) => a - b);
    return starts.map((start, index) => ({ start, end: starts[index + 1] ?? text.length }));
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
    if (protestsAtTheft(whole.text)) {
        return { ...whole, text: '' };
    }
    const paragraph = [LOAD_FAILURE, SPLICED_ADDRESS].reduce(cutMatches, withoutSiteAdverts(whole, siteName));
    const { text } = paragraph;
    if (!ADDRESS.test(text) && !THEFT_NOTICES.some((notice) => notice.test(text)) && !CHINESE_NOTICE.test(text)) {
        return paragraph;
    }
    const sentences = ungluedSentences(text).slice(startsWithSpeech(text) ? 1 : 0);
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
