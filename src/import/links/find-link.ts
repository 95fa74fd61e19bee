import { ImportError } from '../import-error';
import { isPrivateHost } from './hosts';

const LONGEST_INPUT = 20_000;
const REST = '[^\\s<>"“”「」（）【】。，、]';
const WITH_SCHEME = new RegExp(`https?://${REST}+`, 'i');
const BARE = new RegExp(
    `^(?:localhost|\\d+(?:\\.\\d+){3}|(?:[a-z0-9\\u00c0-\\uffff-]+\\.)+[a-z][a-z0-9-]+)(?::\\d+)?(?:[/?#]${REST}*)?$`,
    'i',
);
// The short names may be a site's own, if they hold a number.
const TRACKING_PARAMETER =
    /^(?:utm_\w*|wp_(?:page|uname|originator)|(?:fb|g|d|ms|tw|tt|y)clid|mc_[ce]id|igsh(?:id)?|_g[al]|ref(?:_src|errer)|__cf_chl\w*)(?:=|$)|^(?:ref|si|share|spm)=(?!\d+$)/i;

/** The query's `name=value` pairs, as they were spelled, without those that only track the visitor. */
export function ownParameters({ search, pathname }: URL): string[] {
    // A newsletter's post names who shared it in `r`, which elsewhere may be the route.
    const isReferral = (pair: string) =>
        pathname.startsWith('/p/') && /^(?:r|triedRedirect|showWelcomeOnShare)=/.test(pair);
    return search
        .slice(1)
        .split('&')
        .filter((pair) => pair !== '' && !TRACKING_PARAMETER.test(pair) && !isReferral(pair));
}

export function withoutTracking(address: string): string {
    const url = new URL(address);
    url.search = ownParameters(url).join('&');
    return url.href;
}

function withoutSentenceMarks(link: string): string {
    let end = link.length;
    const closing = link.includes('(') ? '' : ')';
    while (end > 0 && `.,;:!?'’»]*${closing}`.includes(link.charAt(end - 1))) {
        end--;
    }
    return link.slice(0, end);
}

function findBareLink(text: string): string | undefined {
    const words = text.split(/\s+/).map((word) => withoutSentenceMarks(word.replace(/^[(<"“]+|[>"”]+$/g, '')));
    // Among other words, "Mr.Smith" is no address.
    const link = words.find((word) => BARE.test(word) && (words.length === 1 || /^www\.|\//i.test(word)));
    return link && `${isPrivateHost(link.split(/[:/?#]/)[0]!) ? 'http' : 'https'}://${link}`;
}

/** The first web address in typed or shared text, without tracking parameters. */
export function findLink(input: string): string {
    const text = input
        .slice(0, LONGEST_INPUT)
        .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
        .trim();
    const written = WITH_SCHEME.exec(text)?.[0];
    try {
        const url = new URL((written ? withoutSentenceMarks(written) : findBareLink(text)) ?? '');
        url.username = url.password = '';
        return withoutTracking(url.href);
    } catch {
        throw new ImportError('invalid-url', 'Enter a web address, such as https://example.com/story/chapter-1.');
    }
}
