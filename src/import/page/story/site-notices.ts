import type { Paragraph } from '../../text/paragraph';
import { startsWithSpeech, tellsOfCharacter } from '../../text/sentence-ends';
import { findSupportLinks } from '../../text/support-links';

/** Each is a matter of the site's, and the words with which a site brings it up. A story may have either alone. */
const NOTICES: [matter: RegExp, address: RegExp][] = [
    [/\bad[ -]?block/i, /\b(?:off|disabl\w+|whitelist\w*|deactivat\w+)\b/i],
    [/\bremov\w+ ads\b|\bad-free\b/i, /[$€£]|\b(?:reading|subscri\w+)\b/i],
    [
        /\bdonat(?:e|ing|ions?)\b/i,
        /\b(?:this (?:site|novel)|translat\w+|support (?:us|me|our)|(?:extra|bonus|more) chapters?)\b/i,
    ],
    [/\bsupport this (?:novel|translation)\b/i, /\b(?:by|on|at) /i],
    [/\b(?:audio|text.to.speech) player\b/i, /\b(?:the page|currently unavailable)\b/i],
    [
        /本站|推[荐薦]本[书書]|[书書][签籤]|[户戶].{0,12}[书書]架|[继繼][续續][阅閱][读讀]|[阅閱][读讀](?:模式|[记記][录錄]|[体體][验驗])|上下翻[页頁]|免[广廣]告|求收藏|求月票/,
        /[请請您]|提示|推出|未完|下次|^[(（]?(?:插入|加入|求)/,
    ],
];
const PAGE_LABEL = /^第 ?[(（]?\d+\/\d+[)）]? ?[页頁]$|^\[收藏此章[节節]\]/;
const GAME_MESSAGE = /^[[【<]/;

/** Whether a line at either end of a chapter is the site speaking to its reader. */
export function isSiteNotice(paragraph: Paragraph): boolean {
    const { text } = paragraph;
    if (PAGE_LABEL.test(text)) {
        return true;
    }
    return (
        NOTICES.some(([matter, address]) => matter.test(text) && address.test(text)) &&
        !GAME_MESSAGE.test(text) &&
        !startsWithSpeech(text) &&
        !tellsOfCharacter(text) &&
        // The step that collects support links removes their lines.
        findSupportLinks(paragraph).length === 0
    );
}
