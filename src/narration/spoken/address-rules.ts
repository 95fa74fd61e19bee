import { cardinal, digitByDigit } from './number-words';
import { type Rule, rule, spellOut } from './saying';

const DOMAINS = String.raw`com|org|net|io|gg|edu|gov|ly|tv|dev|app|info|xyz|co\.[a-z]{2}`;
const FILE_TYPES = 'txt|exe|pdf|docx?|jpe?g|png|gif|mp[34]|wav|zip|dat|log|sys|bat|dll|html|csv';

function address(host: string): string {
    return host
        .replace(/^www\./i, '')
        .toLowerCase()
        .split('.')
        .join(' dot ')
        .replace(/[-_+]/g, ' ')
        .replace(/\d+/g, (digits) => ` ${cardinal(digits)} `);
}

/** Web and mail addresses, and file names. A link is said by its site alone. */
export const ADDRESS_RULES: Rule[] = [
    rule(
        /(?:https?:\/\/|(?=www\.))([\w.-]{1,80}\w)(?:[/:?#][^\s"”<>]*[^\s"”’<>.,;:!?)\]])?\/?/,
        ([, host = '']) => address(host),
        'i',
    ),
    rule(
        /([\w.+-]{1,40})@((?:[\w-]{1,40}\.){1,4}[a-z]{2,})/,
        ([, user = '', host = '']) => `${address(user)} at ${address(host)}`,
        'i',
    ),
    rule(String.raw`((?:[\w-]{1,40}\.){1,3}(?:${DOMAINS}))\b(?:\/[^\s"”<>]*[\w/])?`, ([, host = '']) => address(host)),
    rule(
        String.raw`([\w-]{1,40})\.(${FILE_TYPES})\b`,
        ([, name = '', type = '']) =>
            `${address(name)} dot ${/^(?:docx?|gif|wav|zip|dat|log|sys|bat)$/.test(type) ? type : spellOut(type).replace(/\d/, cardinal)}`,
    ),
    rule(/(?:\d{1,3}\.){3}\d{1,3}/, ([whole = '']) =>
        /\.000/.test(whole) ? null : whole.split('.').map(digitByDigit).join(' dot '),
    ),
];
