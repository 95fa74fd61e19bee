import type { TextRange } from '@/models/text-range';

import { cutRanges, type Paragraph } from '../../text/paragraph';
import { startsWithSpeech, tellsOfCharacter } from '../../text/sentence-ends';
import { undisguised } from './look-alikes';
import { findSiteNames, type SiteName } from './site-names';

const LONGEST_LEAD = 80;
/** The words since the last sentence ended, and those up to the next end. A watermark may have no space before it. */
const LEAD = /[.!?…”"\]。！？」][’'*]* ?([^.!?…”"\]。！？」]*)$/;
const TAIL = /^[^.!?“"。]*(?:[.!](?![”"’])|$)/;
/** A question that an advert opens with. */
const HOOK = /^[^.!?“"]*\bchapters\? $/;

/** These are matched once doubled letters are made single, since the sentence is misspelt on purpose. */
const SITE_TALK = /novel|chapter|stories|up\w{0,3}dat|source|latest|visit|folow|read|content|discover|search/;
const POINTS_TO_SITE = / (?:at|on|to|by|via|with|from|through) $/;
const NARRATES = /\bi |\b(?:was|were|had|(?!up|publ|host|conect|releas)\w{3,}ed)\b/;

function isAdvert(lead: string, tail: string): boolean {
    const [before, after] = [lead, tail].map((part) => undisguised(part).replace(/(.)\1/g, '$1')) as [string, string];
    if (startsWithSpeech(lead) || tellsOfCharacter(lead + tail) || NARRATES.test(before + after)) {
        return false;
    }
    if (/^[.!]?$/.test(after)) {
        return (SITE_TALK.test(before) && !/[,;:] ?$/.test(before)) || (after === '' && POINTS_TO_SITE.test(before));
    }
    return /^ (?:for|to|is|wil|only)\b/.test(after) && SITE_TALK.test(before + after);
}

/** The name with the sentence that advertises it, or alone where it was dropped among the story's own words. */
function advertAround(text: string, name: SiteName): TextRange[] {
    const before = text.slice(Math.max(0, name.start - LONGEST_LEAD), name.start);
    const lead = LEAD.exec(before)?.[1] ?? (name.start <= LONGEST_LEAD ? before : null);
    const after = text.slice(name.end, name.end + LONGEST_LEAD + 1);
    const tail = /[.!]$/.test(text.slice(name.start, name.end)) ? '' : TAIL.exec(after)?.[0];
    const isInSpeech = /^[^“「]*[”」]/.test(text.slice(name.end - 1, name.end + LONGEST_LEAD));
    if (lead !== null && tail !== undefined && tail.length <= LONGEST_LEAD && !isInSpeech && isAdvert(lead, tail)) {
        const start = name.start - lead.length;
        return [
            { start: start < LONGEST_LEAD && HOOK.test(text.slice(0, start)) ? 0 : start, end: name.end + tail.length },
        ];
    }
    const standsAlone = lead === '' && !isInSpeech && !/["“]$/.test(before) && /^(?:$| ["“])/.test(after);
    return name.isDisguised || standsAlone ? [name] : [];
}

/** Cuts what names a fiction site in order to advertise it. `siteName` is the name of the page's own host. */
export function withoutSiteAdverts(paragraph: Paragraph, siteName: string): Paragraph {
    const adverts = findSiteNames(paragraph.text, siteName).flatMap((name) => advertAround(paragraph.text, name));
    return adverts.length > 0 ? cutRanges(paragraph, adverts) : paragraph;
}
