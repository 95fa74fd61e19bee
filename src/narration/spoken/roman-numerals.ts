import { SENTENCE_STARTERS, wordSet } from '../text/vocabulary';
import { cardinal, ordinal, romanValue } from './number-words';
import { type Place, type Rule, rule, spellOut } from './saying';

const NUMBERED =
    /\b(?:chapter|ch\.|book|part|act|scene|volume|vol\.|arc|episode|season|section|article|appendix|canto|tier|rank|level|lv\.?|stage|phase|class|grade|type|mark|mk\.?|war|round|floor|circle|form|version|sector) $/i;
const RULER_TITLE =
    /\b(?:King|Queen|Emperor|Empress|Pope|Prince|Princess|Duke|Duchess|Earl|Tsar|Czar|Sultan|Pharaoh|Lord|Count|Baron|Sir|Mr\.?)(?: (?:\p{Lu}\p{L}+|von|van|de|di)){1,4} $/u;
const RULERS = wordSet(`
    Henry Edward George William Richard Charles James Elizabeth Mary Louis Philip Napoleon Frederick Wilhelm Peter Ivan
    Nicholas Alexander Catherine Leo Pius Paul John Benedict Gregory Ramses Ramesses Otto Ferdinand Francis Constantine
    Aegon Aerys Robert Arthur Harold Leopold Gustav Alfonso Darius Ptolemy Mehmed Victor Albert Edmund Joseph Thomas
    Cleopatra Isabella Clement Innocent Urban Xerxes Cyrus Justinian Maximilian Baldwin David Michael Stephen Reginald
`);
const USES_SKILL =
    /\b(?:cast|us(?:e|ed|es|ing)|learn|activat|unlock|gain|skill|spell|upgrad|play|aboard|the)\w* (?:[A-Z]\S* )+$|[[<【][^\]>】]*$/;
const REIGNS = /^ (?:ruled|reigned|died|said|married|decreed|abdicated|was (?:born|crowned|king|queen))\b/;
const DETERMINER = '(?:the|an?|this|that|every|each|any|no|what|which|my|his|her|your|our|their)';
const AFTER_DETERMINER = new RegExp(`\\b${DETERMINER} $`, 'i');
const LABEL_AFTER_DETERMINER = new RegExp(`\\b${DETERMINER} (?:\\w+ )?\\w+ $`, 'i');
/** What comes after the pronoun "I", and what never does. */
const VERB_FOLLOWS =
    /^ (?:am|was|ha(?:d|ve)|[cw]ould|should|can|will|must|might|did|do|just|never|ever|always|once|still|[a-z]+(?:ed|ly|ght|n['’]t)|read|saw|see|got|took|chose|knew|know|want|need|like|wrote|made|found|left|felt|won|lost|met|gave|told|said|kept|held|put)\b/;
const NO_VERB_FOLLOWS = /^(?:$|[:.,;)\]!?”"]| [—–(-]| (?:of|and|is|to|in|at|on|with|from|has)\b)/;

function isLabelledNumber(numeral: string, { before, after, sentence }: Place): boolean {
    if (numeral !== 'I') {
        return numeral !== 'X' || !/(?:rank|class|type|grade|sector) $/i.test(before);
    }
    if (/\b[a-z]\S* $/.test(before)) {
        return /^ [a-z]*[^s ]s\b/.test(after) && !VERB_FOLLOWS.test(after);
    }
    // "the Class I chose" and "I told Mark I was late" hold the pronoun.
    const mayBePronoun = LABEL_AFTER_DETERMINER.test(before) || /\bMark $/.test(before);
    return sentence.isHeading || /World War $/.test(before) || !(mayBePronoun && VERB_FOLLOWS.test(after));
}

/** "Charles I died", but not "I told Henry I was late". */
function isFirstOfName(isPossessive: boolean, { before, after }: Place): boolean {
    const [, wordBefore = ''] = /([a-z]+),? \S+ $/i.exec(before) ?? [];
    const isSubject =
        RULER_TITLE.test(before) || /^(?:|under)$/.test(wordBefore) || SENTENCE_STARTERS.has(wordBefore.toLowerCase());
    return (
        isPossessive || NO_VERB_FOLLOWS.test(after) || (isSubject && /^ (?:was|had|ruled|reigned|died)\b/.test(after))
    );
}

function romanNumeral([, numeral = '', possessive = '']: string[], place: Place): string | null {
    const { before, after, sentence } = place;
    const value = romanValue(numeral);
    if (!value || /^[-.&][A-Za-z]/.test(after)) {
        return null;
    }
    const isSmall = /^(?:[IVX]+|(?!XXL)[IVXL]{3,})$/.test(numeral);
    if (NUMBERED.test(before) && (isSmall || numeral.length > 1)) {
        return isLabelledNumber(numeral, place) ? cardinal(value) + possessive : null;
    }
    if (!isSmall) {
        return null;
    }
    const names = /(?:\p{Lu}[\p{L}’']+ ){1,3}$/u.exec(before)?.[0].trim().split(' ') ?? [];
    const isRuler =
        RULER_TITLE.test(before) || (numeral.length > 1 ? names : names.slice(-1)).some((name) => RULERS.has(name));
    // An invented name is a person's, unless it is cast or learned.
    const isPerson =
        numeral.length > 1 &&
        !sentence.isSystem &&
        !sentence.isHeading &&
        names.length > 0 &&
        !USES_SKILL.test(before) &&
        (!sentence.pronouncer.isKnown(names.at(-1) ?? '') || REIGNS.test(after));
    if (isRuler || isPerson) {
        return numeral === 'I' && !isFirstOfName(!!possessive, place) ? null : `the ${ordinal(value)}${possessive}`;
    }
    if (numeral.length === 1) {
        const isSkillRank =
            sentence.isSystem && names.length > 0 && numeral !== 'X' && /^(?:$|[\]),:]| ?[→(-])/.test(after);
        const opensHeading = sentence.isHeading && before === '' && /^(?:[.:]|$)/.test(after);
        return isSkillRank || opensHeading ? cardinal(value) : null;
    }
    if (AFTER_DETERMINER.test(before)) {
        // "the IX Legion", and "an IV drip".
        return /^ (?:[A-Z][a-z]|century)/.test(after) ? ordinal(value) : spellOut(numeral);
    }
    return /^XXX?$/.test(numeral) && !sentence.isHeading ? null : cardinal(value) + possessive;
}

export const ROMAN_NUMERAL_RULES: Rule[] = [
    rule(/WW(I{1,3}|[123])/, ([, war = '']) => `World War ${cardinal(romanValue(war) ?? war)}`),
    rule(/([IVX]{2,})(?:st|nd|rd|th)(['’]s)?/, ([, numeral = '', possessive = ''], { before }) => {
        const value = romanValue(numeral);
        return value && `${/[A-Z][a-z]+(?<!The) $/.test(before) ? 'the ' : ''}${ordinal(value)}${possessive}`;
    }),
    rule(/([IVXLCDM]+)(['’]s)?/, romanNumeral),
    // "Scene ii"
    rule(/[ivx]{2,}/, ([numeral = ''], { before }) => {
        const value = NUMBERED.test(before) ? romanValue(numeral.toUpperCase()) : null;
        return value && cardinal(value);
    }),
];
