import type { TextRange } from '@/models/text-range';

import type { Outline } from '../text/outline';

const BRACKETED =
    /\[(?:[^[\]]|\[[^[\]]*\])*\]|【[^【】]*】|《[^《》]*》|〈[^〈〉]*〉|〔[^〔〕]*〕|⟦[^⟦⟧]*⟧|\{[^{}]*\}|<{1,3}(?![\d ])[^<>]*>{1,3}|<{2,3}[^<>]*>{2,3}/g;

const FIELD =
    /^\W{0,4}(?:name|race|species|class|job|occupation|level|lvl?|rank|tier|grade|rarity|quality|type|title|age|gender|status|condition|health|mana|stamina|hp|mp|sp|xp|exp|experience|strength|agility|dexterity|intelligence|wisdom|vitality|endurance|constitution|charisma|luck|perception|attack|defen[cs]e|speed|skills?|abilit(?:y|ies)|traits?|perks?|talents?|attributes?|stats|effects?|cost|cooldown|duration|range|durability|description|requirements?|rewards?|penalty|objectives?|quest|mission|difficulty|progress|host|cultivation|realm|affinity|bloodline|inventory|equipment|warning|alert|error|notice|system|time limit|failure)(?: \w+)? ?[:|]/i;
const NUMBERED_FIELD =
    /^\W{0,4}\p{Lu}[\p{L}.'’ ()]{0,28} ?[:|=] ?[+-]?(?:\d[\d,.]*|[A-FS]{1,3}[+-]?|\?+)(?![\p{L}\d:])(?: ?[^\p{L}]| \p{L}+){0,12}$/u;
const ANNOUNCEMENT =
    /^\W{0,4}(?:ding\W{1,4}(?:$|(?:you|congrat|host|the host|system|new|quest|skill|level)\w*\b)|level(?:ed)? up\W*$|congratulations,? (?:to the )?(?:host|player|user)\b|(?:new )?(?:skill|quest|title|achievement|class|ability|item|perk|trait|mission|spell) (?:\w+ )?(?:acquired|unlocked|gained|learned|learnt|completed?|updated|failed|accepted|received|obtained|earned|available)\b|new (?:skill|quest|title|achievement|class)\W|you (?:have )?(?:gained|earned|received|defeated|slain|killed|reached|learned|acquired|unlocked|obtained|leveled|levelled)\b.*(?:\d|\b(?:skill|level|title|class|experience|xp)\b)|[+-]\d[\d,.]*%? \p{L}+(?: \p{L}+)?\W*$|(?:hp|mp|sp|xp|exp|lvl?\.?) ?\d|[^.!]{1,40}[.!:] [+-]\d[\d,]* ?(?:hp|mp|xp|exp|gold)\W*$)/iu;

/** "You have slain a rat!", "Mana Sense (Common)" and "Grants night vision." */
const GAME_WORDING =
    /^You have (?:been )?(?:slain|defeated|killed|gained|earned|received|learned|acquired|unlocked|obtained|entered|discovered|poisoned|died)\b[^.!?]{0,60}[.!]$|^[^.!?]{1,50} \((?:Common|Uncommon|Rare|Epic|Legendary|Unique|Mythic|Passive|Active|Lvl?\.? ?\d+)\)(?:$| ?[:–—-])|^(?:Critical (?:hit|strike)!|Your [A-Z][\w ]{1,30} (?:has|have) (?:increased|risen|reached|advanced|improved|level+ed)\b.*\d|(?:WARNING|ALERT|ERROR|CAUTION)[.!] [A-Z]{2})|\bY(?:es)? ?\/ ?No?\W*$(?<=\? .{3,12})|^(?:Allows|Grants|Increases|Reduces|Restores|Deals|Enables|Boosts|Summons) (?!of\b|in\b|were\b|are\b|like\b)[a-z\d+]/;

/** What a story's "System" says aloud, in quotation marks. */
export const SYSTEM_SPEECH =
    /^\W{0,3}(?:(?:skill|quest|title|achievement|class) (?:acquired|unlocked|gained|complete)d?:|ding\b\W+\w|congratulations,? (?:to the )?host\b|host (?:has|detected)\b)/i;

/** A whole paragraph in bold that speaks to the player. */
function isBoldNotice({ text, marks }: Outline): boolean {
    const isBold = marks.some(({ kind, start, end }) => kind === 'bold' && start <= 2 && end >= text.length - 3);
    return (
        isBold &&
        /\b(?:[Yy]ou|[Yy]our|Warning|Alert|[Hh]ost|detected)\b/.test(text) &&
        !/\b(?:I|me|my|[Tt]hanks?)\b/.test(text)
    );
}

function isStatusLine(outline: Outline): boolean {
    const { text, quotations, isHeading } = outline;
    if (isHeading || quotations.length > 0 || text.length > 240) {
        return false;
    }
    return (
        isBoldNotice(outline) ||
        FIELD.test(text) ||
        ANNOUNCEMENT.test(text) ||
        GAME_WORDING.test(text) ||
        NUMBERED_FIELD.test(text) ||
        /\S \| \S/.test(text)
    );
}

/** A bracket is a message where it stands alone. Inside a sentence it is a name, as in "he cast [Fireball] twice". */
function isMessage(text: string, { start, end }: TextRange): boolean {
    const inside = text.slice(start, end);
    const [before, after] = [text.slice(Math.max(0, start - 4), start), text.slice(end, end + 4)];
    const opensSentence = /(?:^|[.!?…:\]】》>”"—])[ *_]*$/.test(before);
    const closesSentence = /^[.!*_]*(?:$| ?[[【《<]| [^a-z])/.test(after);
    return (opensSentence && closesSentence) || /[.!?,][\]】》>}]+$|: /.test(inside);
}

/** Game messages, status boxes and tables, in order. */
export function findSystemText(outline: Outline): TextRange[] {
    const { text, marks, quotations } = outline;
    const marked = marks.filter(({ kind }) => kind === 'system');
    if (marked.length > 0) {
        return marked;
    }
    if (isStatusLine(outline) || /^(?:\[[^\]]*|[^[]*\]|>{1,3} ?[A-Z\d[][^<"“]*<*)$/.test(text)) {
        return [{ start: 0, end: text.length }];
    }
    return [...text.matchAll(BRACKETED)]
        .map(({ index, 0: whole }) => ({ start: index, end: index + whole.length }))
        .filter((range) => isMessage(text, range))
        .filter(({ start, end }) => !quotations.some((quotation) => quotation.start < start && quotation.end > end));
}
