import type { Element } from 'domhandler';

import { isPlainElement, namesOf, NO_ATTRIBUTES, parentOf, textOf } from '../dom';
import type { Zone } from './layout';

function anyWord(words: string): RegExp {
    return new RegExp(` (?:${words}) `);
}

const ADVERT =
    'ads?|advert\\w*|adsbygoogle|adsense|ads?box|adblock\\w*|taboola|outbrain|ezoic|wordads|wpcnt|(?<!bb )code block';
const NAMES_AN_ADVERT = anyWord(ADVERT);

const BY_NAME: [Zone, RegExp][] = [
    ['footnotes', anyWord('foot ?notes?|footnote\\w+|references')],
    [
        'note',
        anyWord(
            '(?:authors?|creators?|translators?|tl|editors?) ?(?:s )?(?:notes?|thoughts?|says?|comments?|words?)|(?:end|chapter|head) ?notes?|notes|m thou|announcements?|preface|afterword|foreword|wi news(?! body)|disclaimer|novel [ap](?= $)|maegaki|atogaki',
        ),
    ],
    [
        'comments',
        anyWord('comments?|comment(?:list|form|s?area)|disqus|wpdiscuz|respond|replies|reviews?|kudos|discussion'),
    ],
    [
        'furniture',
        anyWord(
            [
                'nav|navi|navbar|navigation|navlinks?|menu|breadcrumbs?|crumbs?|pager|pagination|toolbar|settings|sidebar|footer|masthead|topbar',
                ADVERT,
                'sponsor\\w*|promo\\w*|cta|banner|(?:chapter|section) report|report (?:chapter|error)|(?:audio|tts|trinity) player',
                'share|shares|sharing|sharedaddy|social|addtoany|likes|wpulike|ratings?|rate (?:widget|box)|reactions?|vote|related\\w*|another category|recommend\\w*',
                'subscribe|subscriptions?|sign ?up|newsletter|cookies?|consent|modal|popup|tooltip ?(?:text|content|body|inner)|dropdown|\\w*btn|buttons?|actions',
                'meta|metadata|byline|tags|posted on|tagline|reading time|post views|author (?:box|bio|info)|about (?:the )?author|sabox\\w*|(?:message|post) signature|copyright|donate|donation|patreon|support (?:author|us|box)|free support',
                'watermark|honeypot|noprint|speechify ignore|landmark|sr only|screen reader\\w*|visually ?hidden|assistive|skip link|pagenum|(?:wp|tr) caption|thumbcaption|editsection|(?:expand|shrink) link|boilerplate|schedule',
            ].join('|'),
        ),
    ],
    ['system', anyWord('system|status|stats?|stat ?(?:block|box|sheet)|blue ?box|litrpg|notification')],
];

const BY_TAG = new Map<string, Zone>([
    ['nav', 'furniture'],
    ['footer', 'furniture'],
    ['dialog', 'furniture'],
    ['figcaption', 'furniture'],
    ['label', 'furniture'],
    ['pirate', 'dropped'],
    ['subtxt', 'dropped'],
    ['table', 'system'],
]);
const BY_ROLE = new Map<string | undefined, Zone>([
    ['navigation', 'furniture'],
    ['banner', 'furniture'],
    ['contentinfo', 'furniture'],
    ['dialog', 'furniture'],
    ['tooltip', 'furniture'],
    ['doc-footnote', 'footnotes'],
    ['doc-endnotes', 'footnotes'],
]);

/** Matched as written, since a blog post's own box may be called "entry author-wren". */
const BYLINE = /(?:^| )(?:(?:entry|post)-author|entry-time)(?: |$)/;

/** Names that describe a state or a blog post's tags, such as "has-sidebar" and "tag-system". */
const NOT_A_ROLE = /(?:^|\s)(?:has|no|not|with|is|js|tag|category|format|status|type)-\S+|(?:^|\s)[^\s:[]*[:[]\S*/g;

/** A very long name, or a run of two-letter ones, comes from a build tool and its letters mean nothing. */
const GENERATED = /[A-Za-z0-9]{30,}|(?:(?:^| )[a-z]{1,2}(?![^ ])){3,}/g;

/** Class and id as lower-case words with a space each side: `chapterNav top_bar` gives " chapter nav top bar ". */
export function nameWords(names: string): string {
    const words = names.replace(NOT_A_ROLE, ' ').replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ');
    return ` ${words.toLowerCase().replace(/[^a-z0-9]+/g, ' ')} `;
}

/** Pages repeat a few names thousands of times, so each is judged once. */
export function createZoneReader(): (element: Element) => Zone | null {
    const known = new Map<string, Zone | null>();

    function zoneOfNames(names: string): Zone | null {
        let zone = known.get(names);
        if (zone === undefined) {
            const words = nameWords(names.replace(GENERATED, ''));
            zone = BY_NAME.find(([, pattern]) => pattern.test(words))?.[0] ?? (BYLINE.test(names) ? 'furniture' : null);
            known.set(names, zone);
        }
        return zone;
    }

    return (element) => {
        const { name, attribs } = element;
        if (name === 'body' || name === 'html' || name === 'main') {
            return null;
        }
        const signsQuotation = name === 'footer' && parentOf(element)?.name === 'blockquote';
        const byTag = signsQuotation ? null : BY_TAG.get(name);
        if (attribs === NO_ATTRIBUTES) {
            return byTag ?? null;
        }
        // A highlighter numbers the lines of a block in a cell beside it.
        if (name === 'td' && attribs.class === 'gutter') {
            return 'dropped';
        }
        const names = attribs.id ? namesOf(element).replace(/\d+/g, '0') : namesOf(element);
        return (
            (names && zoneOfNames(names)) ||
            byTag ||
            BY_ROLE.get(attribs.role) ||
            (isKeptFromListeners(element) ? 'hidden' : null)
        );
    };
}

/** A phrase that the page keeps from screen readers, with no twin beside it that says the same to them. */
function isKeptFromListeners(element: Element): boolean {
    if (element.attribs['aria-hidden'] !== 'true' || element.name !== 'span') {
        return false;
    }
    const neighbours = [element.prev, element.prev?.prev, element.next, element.next?.next];
    const hasTwin = neighbours.some(
        (other) => other && isPlainElement(other) && /sr-only|screen-?reader|visually/i.test(namesOf(other)),
    );
    const isBesideText = parentOf(element)?.name === 'p' && parentOf(element)!.children.length > 1;
    return isBesideText && !hasTwin && /\S \S+ \S+ \S/.test(textOf(element));
}

export function isNamedAsAdvert(element: Element): boolean {
    return NAMES_AN_ADVERT.test(nameWords(namesOf(element)));
}

/** A note's name that says nothing of whose note it is. In mid-story it is as likely a character's. */
export function isNamedAsAnyNote(element: Element): boolean {
    const words = nameWords(namesOf(element));
    return (
        / (?:notes|announcements?|disclaimer|wi news) /.test(words) &&
        !/auth|transl|edit| tl | end |chapter/.test(words)
    );
}

/** Names that authors also give to the parts of a letter or a screen inside their story. */
export function isWeaklyNamed(element: Element): boolean {
    const words = `${nameWords(namesOf(element))}${element.name} `;
    return (
        element.name !== 'a' &&
        / (?:meta|footer|buttons?|actions|tags|byline|likes|reactions|menu|social|settings) /.test(words) &&
        !words.includes(' share ')
    );
}
