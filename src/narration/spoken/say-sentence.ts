import { readNotation } from '../pronunciation/phonetic-notations';
import { type Token, UNSPACED_SCRIPT } from '../text/tokens';
import { ADDRESS_RULES } from './address-rules';
import { CALENDAR_RULES } from './calendar-rules';
import { isInCapitals } from './capitals';
import type { Dictionary, TermMatch } from './dictionary';
import { isStammer } from './drawn-out-words';
import { CENSORED_WORD, FACE_RULES } from './face-rules';
import { MONEY_RULES } from './money-rules';
import { QUANTITY_RULES } from './quantity-rules';
import { ROMAN_NUMERAL_RULES } from './roman-numerals';
import { sayWord } from './say-word';
import { type Rule, type Said, type Saying, type Sentence, toSaid, withEnding } from './saying';
import { isShortForm, SHORT_FORM_RULES } from './short-form-rules';
import { SYMBOL_RULES } from './symbol-rules';

const CONTEXT = 40;
const NUMBER_RULES = [...ADDRESS_RULES, ...CALENDAR_RULES, ...MONEY_RULES, ...QUANTITY_RULES];
const WORD_RULES = [
    ...ADDRESS_RULES,
    ...FACE_RULES,
    CENSORED_WORD,
    ...ROMAN_NUMERAL_RULES,
    ...SHORT_FORM_RULES,
    ...MONEY_RULES,
    ...QUANTITY_RULES,
];
const OTHER_RULES = [...FACE_RULES, ...MONEY_RULES, ...QUANTITY_RULES, ...SYMBOL_RULES];
const NON_LATIN_WORD = /^[^\0-ɏḀ-ỿ]/;

function rulesFor({ text }: Sentence, token: Token): Rule[] {
    const following = text.slice(token.end, token.end + 2);
    if (!token.isWord) {
        return /^[,"“”‘’';!—]$|^\.$/.test(token.text) && !/^[\dDP)_]/.test(following) ? [] : OTHER_RULES;
    }
    if (/^\d/.test(token.text)) {
        return NUMBER_RULES;
    }
    // Nearly every word leaves here, without a rule being tried.
    const isOrdinary =
        /^[A-Za-z][a-z][a-z'’]*$/.test(token.text) &&
        !/^[./@*_:+#$%-]\S|^[!(][a-z]/.test(following) &&
        !/^[ivx]+$/.test(token.text) &&
        !isShortForm(token.key);
    return isOrdinary ? [] : NON_LATIN_WORD.test(token.text) ? SYMBOL_RULES : WORD_RULES;
}

function sayByRule(sentence: Sentence, index: number, token: Token): Saying | null {
    const { text, tokens } = sentence;
    for (const { pattern, say } of rulesFor(sentence, token)) {
        pattern.lastIndex = token.start;
        const match = pattern.exec(text);
        if (!match) {
            continue;
        }
        const end = token.start + match[0].length;
        let last = index;
        while ((tokens[last]?.end ?? end) < end) {
            last++;
        }
        const before = text.slice(Math.max(0, token.start - CONTEXT), token.start);
        const words =
            tokens[last]?.end === end ? say(match, { before, after: text.slice(end, end + CONTEXT), sentence }) : null;
        if (words !== null) {
            return { start: token.start, end, words: toSaid(words) };
        }
    }
    return null;
}

function sayTerm(match: TermMatch, written: Token[], sentence: Sentence, isEnglish: boolean): Saying[] {
    const field = match.phonetic.trim();
    // IPA and ARPAbet have spaces inside a word.
    const isNotation = readNotation(field) !== undefined;
    const typed = isNotation ? [field] : field.split(/\s+/);
    const words = typed.map((word, at): Said => {
        const ending = at === typed.length - 1 ? match.ending : '';
        const elision = at === 0 ? match.elision : '';
        const { phonemes, respelling } = isEnglish
            ? sentence.pronouncer.readPhonetic(word)
            : { phonemes: '', respelling: word.toLowerCase() };
        const suffix = ending.replace("'", '’');
        return {
            spelling: elision + (isNotation ? respelling : word) + suffix,
            respelling: elision + respelling + suffix,
            phonemes: withEnding(phonemes, ending),
        };
    });
    // A term that is entered in capitals is always written so, and is not being shouted.
    const isRaised = (text: string) => isInCapitals(text) && !match.isInCapitals;
    const wordTokens = written.filter((token) => token.isWord);
    if (wordTokens.length === words.length && written[0]?.isWord && written.at(-1)?.isWord) {
        return wordTokens.map(({ start, end, text }, at) => ({
            start,
            end,
            words: words.slice(at, at + 1),
            isInCapitals: isRaised(text),
        }));
    }
    const [start, end] = [written[0]?.start ?? 0, written.at(-1)?.end ?? 0];
    return [{ start, end, words, isInCapitals: isRaised(sentence.text.slice(start, end)) }];
}

/** An English voice cannot read other scripts. They are a gloss or a drawn face, unless they are the whole sentence. */
function isGloss({ text, tokens }: Sentence, token: Token): boolean {
    if (!NON_LATIN_WORD.test(token.text)) {
        return false;
    }
    if (/[A-Za-z]/.test(text)) {
        return UNSPACED_SCRIPT.test(token.text) || token.text.length === 1 || /[가-힣]/.test(token.text);
    }
    return (
        tokens.reduce((letters, { isWord, text: word }) => letters + (isWord ? word.length : 0), 0) < text.length / 2
    );
}

/** What each part of a sentence is said as, in order. The dictionary comes before every other rule. */
export function saySentence(sentence: Sentence, dictionary: Dictionary, isEnglish: boolean): Saying[] {
    const { tokens } = sentence;
    const sayings: Saying[] = [];
    tokens.forEach((token, index) => {
        if (token.start < (sayings.at(-1)?.end ?? 0)) {
            return;
        }
        const { start, end } = token;
        const term = dictionary.matchAt(tokens, index);
        if (term) {
            sayings.push(...sayTerm(term, tokens.slice(index, index + term.length), sentence, isEnglish));
            return;
        }
        if (!isEnglish) {
            if (token.isWord) {
                sayings.push({ start, end, words: [{ spelling: token.text.replace(/\u2010/g, '-'), phonemes: '' }] });
            }
            return;
        }
        if (isStammer(tokens, index)) {
            sayings.push({ start, end: tokens[index + 1]?.end ?? end, words: [] });
            return;
        }
        const ruled = sayByRule(sentence, index, token);
        if (ruled) {
            sayings.push(ruled);
        } else if (token.isWord) {
            sayings.push({ start, end, ...(isGloss(sentence, token) ? { words: [] } : sayWord(sentence, index)) });
        }
    });
    return sayings;
}
