import { startsWithSpeech } from '../../text/sentence-ends';
import { pathOf, resolveUrl } from '../addresses';
import { namesOf } from '../dom';
import { controlsOf, inherited, type Line } from '../layout/layout';
import { linkWords } from '../links/link-words';
import { clickables } from '../links/clickables';
import type { Page } from '../page';
import { type Findings, isInSerial } from '../page-kind';
import type { BlockReason } from '../page-reading';
import { selectFirstOf } from '../select';

/** A notice takes fewer words than this. A page with more prose is a story, whatever its characters say. */
const LONGEST_NOTICE_WORDS = 250;
const BARE_NOTICE_WORDS = 30;
const LONGEST_TEASER_WORDS = 900;

const CHALLENGE_TITLE =
    /^(?:just a moment|attention required|bot verification|ddos-guard|access denied|403 forbidden|(?:429 )?too many requests|security check|one moment, please|un instant|checking your browser|are you a (?:robot|human)|human verification|please wait|请稍候|安全[验驗][证證])[.!?…]*(?: [|-] .*)?$/i;
const CHALLENGE_MARKUP =
    /_cf_chl_opt|cf-browser-verification|id="challenge-form"|cf-error-details|captcha-delivery|anubis_challenge|_Incapsula_Resource/;
const NOT_FOUND_TITLE = /^(?:error )?404\b(?![:.] \w)|^(?:(?:page|story|chapter|file) )?not found(?: [|–—-] |$)/i;
const WORDINGS: [BlockReason, RegExp][] = [
    [
        'challenge',
        /checking (?:your browser|if the site connection)|verify(?:ing)? (?:that )?you(?: are|['’]re) (?:a )?(?:human|not a (?:ro)?bot)|enable javascript and cookies|complete the (?:security check|captcha)|unusual traffic from your|(?:made|sent|sending) too many requests|^retry later$|making sure you['’]re not a bot|人[机機][验驗][证證]/i,
    ],
    [
        'adult-gate',
        /(?:could|may|might) (?:have|contain) (?:adult|mature|explicit|sensitive) content|(?:are you|you must be|confirm (?:that )?you are) (?:over |at least )?(?:18|eighteen)\b|age verification|only (?:be )?(?:suitable|appropriate) for adults|^adult content (?:notice|warning)$|年齢確認|18歳以上(?:ですか|である|の方のみ)|[满滿] ?18 ?[岁歲]|вам (?:уже )?(?:есть|исполнилось) 18|avez-vous (?:plus de )?18/i,
    ],
    [
        'login',
        /only available to (?:registered|logged)|(?:must|need to|have to|please) (?:be )?(?:log|sign)(?:ged|ed)?[ -]?in(?: or \w+(?: up)?)? to (?:read|view|see|access|continue|do that)|^(?:log|sign) ?in to (?:read|view|continue)(?! (?:the )?comments)|(?:content|post) is password[ -]protected|^this (?:site|blog|journal) is (?:marked |currently )?private|open to invited readers only|[请請]先?登[录錄入][后後].{0,6}[阅閱]|ログインが必要|connectez-vous pour lire|inicia sesión para leer/i,
    ],
    [
        'not-found',
        /^(?:error )?404(?: error| not found|$)|\b(?:page|story|chapter|work|fiction|novel|thread|post)\b[\w ]{0,30} (?:not (?:be )?found|(?:doesn['’]t|does not|no longer) exists?|can(?:['’]|no)t be found|(?:has been|was) (?:deleted|removed))|^nothing (?:was )?found|\bdomain (?:name )?(?:is|may be) for sale|\bdomain has expired|\b(?:blog|site|journal) has been (?:deleted|removed|archived or suspended)|have deleted this site|(?:couldn['’]t|could not|can['’]t) find (?:the|that) (?:page|work|story)|page (?:introuvable|non trouvée)|página no encontrada|seite nicht gefunden|страница не найдена|(?:[页頁]面|章[节節]|文章|小[说說])不存在|(?:ページ|作品|小説)が見つかりません/i,
    ],
];
const PAYWALL =
    /\b(?:this|the) (?:chapter|episode|post|content) is (?:currently )?(?:locked|premium|(?:only )?(?:available )?(?:for|to) (?:paid|paying|premium|vip|patrons|subscribers|members))|unlock (?:this|the(?: full)?) (?:chapter|episode|post)|^(?:locked|premium) (?:chapter|episode)\W*$|^unlock (?:chapter|episode|for|with)\b.{0,20}(?:coins?|\d|$)|(?:subscribe|upgrade|pay|purchase|become a (?:patron|member))[\w ]{0,30} to (?:continue reading|keep reading|read (?:the (?:rest|full)|this))|(?:buy|purchase) this (?:chapter|episode)|^keep reading with a|^this content is for [\w, ]{0,40}members only|^to view this content, you must be a (?:member|patron)|^(?:download|open|get) (?:the|our) app to (?:continue|keep|read the (?:rest|full))|本章[为為是].{0,4}(?:vip|付[费費]|收[费費])|[订訂][阅閱]本章|[购購][买買]本章|続きを読むには|chapitre (?:est )?(?:verrouillé|réservé)|cap[ií]tulo (?:está )?bloqueado|купить главу/i;
const SOLD = /"isAccessibleForFree" ?: ?"?[Ff]alse/;
const PROCEED =
    /^(?:proceed|continue|enter|yes|i (?:am|m|agree|understand|accept)|confirm|agree|accept|はい|同意(?!し[なま])|是|我已|да|oui|s[ií])(?![a-z])/;

function statusReason({ status }: Page): BlockReason | null {
    const reasons: Record<number, BlockReason> = { 401: 'login', 402: 'paywall', 404: 'not-found', 410: 'not-found' };
    return reasons[status] ?? null;
}

/** Lines in which the site may be speaking: short ones, outside comments, notes, menus and dialogue. */
function noticeLines({ layout }: Page, firstLine: number, endLine: number, words: number): Line[] {
    const isAside = inherited(
        false,
        ({ zone, element }, outer) =>
            outer ||
            (zone !== null &&
                (/comments|note|hidden/.test(zone) ||
                    /nav|footer/.test(element!.name) ||
                    (words >= BARE_NOTICE_WORDS &&
                        /modal|popup|dialog/.test(`${element!.name} ${namesOf(element!)}`)))),
    );
    return layout.lines
        .slice(firstLine, endLine)
        .filter(({ text, box }) => text.length < 400 && !isAside(box) && !startsWithSpeech(text));
}

/** Why the page is not what was asked for, or null. */
export function findBlock(page: Page, findings: Findings, isContents: boolean): BlockReason | null {
    const { story, words, list } = findings;
    const isList = isContents && list.chapters.length > 2;
    const standsAlone = !isInSerial(page, findings);
    const isBrief = words < LONGEST_NOTICE_WORDS && !isList;
    if (
        isBrief &&
        (CHALLENGE_MARKUP.test(page.html) ||
            (standsAlone && CHALLENGE_TITLE.test(page.title) && page.layout.links.length < 8))
    ) {
        return 'challenge';
    }
    const byStatus = statusReason(page);
    if (byStatus || isList) {
        return byStatus;
    }
    if (selectFirstOf(page, page.hints.locked).length > 0) {
        return 'paywall';
    }
    const end = story?.endLine ?? 0;
    const afterTeaser = isBrief
        ? noticeLines(page, 0, Infinity, words)
        : noticeLines(page, Math.max(0, end - 4), end + 8, words);
    if (
        words < LONGEST_TEASER_WORDS &&
        !isContents &&
        (SOLD.test(page.html) || afterTeaser.some(({ text }) => PAYWALL.test(text)))
    ) {
        return 'paywall';
    }
    if (!isBrief) {
        return null;
    }

    // A very short chapter may itself tell of a lost page or a birthday.
    const possible = WORDINGS.filter(([reason]) => reason === 'login' || standsAlone || words < BARE_NOTICE_WORDS);
    const worded = possible.find(([, wording]) => afterTeaser.some(({ text }) => wording.test(text)))?.[0];
    const asksPassword = controlsOf(page.layout, 'input').some(({ attribs }) => attribs.type === 'password');
    const isLoginPage =
        asksPassword &&
        /\b(?:log|sign)[ _-]?in\b|登[录錄入]|ログイン|connexion/i.test(`${page.title} ${pathOf(page.url)}`);
    return worded ?? (standsAlone && NOT_FOUND_TITLE.test(page.title) ? 'not-found' : isLoginPage ? 'login' : null);
}

/** Whether the page says that its text is for sale. Its data may hold that text all the same, and is left unread. */
export function withholdsText(page: Page): boolean {
    return SOLD.test(page.html) || noticeLines(page, 0, Infinity, 0).some(({ text }) => PAYWALL.test(text));
}

/** The link that passes an adult gate. */
export function findProceedUrl(page: Page): string | null {
    const passes = clickables(page.layout).filter(
        ({ text, href }) => /adult=|over18|mature=/i.test(href) || PROCEED.test(linkWords(text)),
    );
    return passes.map(({ href }) => resolveUrl(href, page.base)).find(Boolean) ?? null;
}
