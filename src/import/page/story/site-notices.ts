import type { Paragraph } from '../../text/paragraph';
import { startsWithSpeech, tellsOfCharacter } from '../../text/sentence-ends';
import { findSupportLinks } from '../../text/support-links';

/** Each is a matter of the site's, and the words with which a site brings it up. A story may have either alone. */
const NOTICES: [matter: RegExp, address: RegExp][] = [
    [/\bad[ -]?block|\bremov\w+ (?:the )?ads\b|\bad-free\b/i, /\b(?:please|consider|your?)\b/i],
    [/\bdonat(?:e|ing|ions?)\b/i, /\b(?:th(?:is|e) (?:site|novel|translat\w+)|support (?:us|me|our)|chapters?)\b/i],
    [/\bsupport this (?:novel|translation)\b/i, /\b(?:by|on|at) /i],
    [/\b(?:audio|text.to.speech) player\b/i, /\b(?:reload|refresh|unavailable)\b/i],
    [
        /本站|本书|本書|下一[页頁]|[书書][架签籤]|[阅閱][读讀](?:模式|[记記][录錄]|[体體][验驗])|翻[页頁]|免[广廣]告|求收藏|求月票/,
        /[请請您]|提示|[点點][击擊]|推出|[继繼][续續][阅閱][读讀]|^[[(（【]?(?:插入|加入|收藏|求)/,
    ],
    [/^第 ?[(（]?\d+\/\d+[)）]? ?[页頁]$|^\[收藏此章[节節]\]/, /./],
];

/** Whether a line at either end of a chapter is the site speaking to its reader. */
export function isSiteNotice(paragraph: Paragraph): boolean {
    const { text } = paragraph;
    return (
        NOTICES.some(([matter, address]) => matter.test(text) && address.test(text)) &&
        !startsWithSpeech(text) &&
        !tellsOfCharacter(text) &&
        // The step that collects support links removes their lines.
        findSupportLinks(paragraph).length === 0
    );
}
