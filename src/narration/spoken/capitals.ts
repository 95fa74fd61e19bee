import type { Token } from '../text/tokens';
import { wordSet } from '../text/vocabulary';
import { type Sentence, spellOut, toSaid } from './saying';

/** Spelled out even in a shout, although they could be read as a word. */
const SPELLED = wordSet(`
    AI AOE AP API ASL ATM BBC CEO CFO CIA CPU DA DIY DNA DOT EMP EMT EP ER ESP ETA EU EX FAQ FBI FYI GPA GPU HUD ICU ID IOU
    IP IQ IRL IRS IV KIA KO LA LED MIA MIT MMO MMORPG MRI NBA NDA NSA NYC NYPD LAPD OC OMG OP OS POV PE RPG SOS SUV UA UAV
    UFO UI UK UN URL USA USB USSR VIP AC AFK AKA BCE CE FPS GUI IED IMO IDK OTP PDA PTA RNA SSR UR UV VRMMO VRMMORPG YMCA
    ADHD OCD ASMR AGM APC ICBM IMF NYU UCLA USMC USAF EOD ROE RSVP SEO UAE UPS VPN OLED IOS AMA MMA UFC EMS EKG
`);
/** Said as words, and not for emphasis. */
const SAID_AS_WORDS = wordSet(
    'NASA NATO SWAT UNESCO UNICEF AIDS COVID ASAP AWOL LOL YOLO SCUBA IKEA LEGO ANBU FEMA DARPA JPEG GIF PIN RAM SIM WIFI MOBA',
);
/** Ordinary words that are acronyms after "the" and the like. */
const SOMETIMES_SPELLED = /^(?:US|IT|WHO|AD|PA|OR|SAT|RIP)$/;

const TWO_LETTER_WORDS = wordSet(
    'AH AM AN AS AT AW BE BY DO EH GO HA HE HI HO IF IN IS MA ME MY NO OF OH OI ON OW OX QI SO TO UH UM UP WE YA YE YO',
);

export type CapitalsReading = 'letters' | 'acronym' | 'loud';

export function isInCapitals(word: string): boolean {
    return word.length > 1 && word !== word.toLowerCase() && word === word.toUpperCase();
}

/** Whether the nearest word on either side, "I" and "A" aside, is an ordinary word in capitals. */
export function isAmongCapitals({ tokens }: Sentence, index: number): boolean {
    const isLoud = (token?: Token) =>
        !!token && isInCapitals(token.text) && /[AEIOUY]/.test(token.text) && !SPELLED.has(token.text);
    const counts = (token: Token) => (token.isWord && token.text.length > 1) || /["“”]/.test(token.text);
    return (
        isLoud(
            tokens
                .slice(Math.max(0, index - 4), index)
                .filter(counts)
                .at(-1),
        ) || isLoud(tokens.slice(index + 1, index + 5).find(counts))
    );
}

function soundsLikeItsLetters(word: string, { pronouncer }: Sentence): boolean {
    const bare = (phonemes: string) => phonemes.replace(/\d/g, '');
    const letters = toSaid(spellOut(word)).map((letter) => letter.phonemes);
    return bare(pronouncer.phonemesOf(word.toLowerCase())) === bare(letters.join(' '));
}

/** Whether `word`, the stem of `sentence.tokens[index]`, is spelled out, is a name such as NASA, or is raised. */
export function readCapitals(word: string, sentence: Sentence, index: number): CapitalsReading {
    const { tokens, pronouncer } = sentence;
    if (/[^A-Z]/.test(word)) {
        return 'loud';
    }
    if (SAID_AS_WORDS.has(word)) {
        return 'acronym';
    }
    const isShouting = isAmongCapitals(sentence, index);
    const [before, after] = [tokens[index - 1]?.key ?? '', tokens[index + 1]?.key ?? ''];
    if (before === 'the' && /^(?:US|ER|UN|DA)$/.test(word)) {
        return 'letters';
    }
    if (word === 'AD' && /^\d/.test(after)) {
        return 'letters';
    }
    if (SPELLED.has(word)) {
        return isShouting && /^(?:LED|DOT|ER|UN|MIA|EX|LA|DA)$/.test(word) ? 'loud' : 'letters';
    }
    if (SOMETIMES_SPELLED.test(word) && !isShouting) {
        const namesSomething =
            /^(?:army|navy|government|military|dollars?|citizens?|department|guys?|support|job|company|team|system)$/.test(
                after,
            );
        return /^(?:the|an?|\d+)$/.test(before) || namesSomething || (word === 'IT' && before === 'in')
            ? 'letters'
            : 'loud';
    }
    if (!/[AEIOUY]/.test(word) || (word.length === 2 && !isShouting && after !== '!' && !TWO_LETTER_WORDS.has(word))) {
        return word.length <= 6 ? 'letters' : 'loud';
    }
    if (pronouncer.isKnown(word.toLowerCase())) {
        return word.length <= 5 && soundsLikeItsLetters(word, sentence) ? 'letters' : 'loud';
    }
    const isPronounceable =
        /^(?:[^AEIOU]?|[BCFGKPS]L|[BCDFGKPT]R|[CSTWZP]H|S[CKMNPTW])[AEIOUY]+(?:[^AEIOU]?|[^AEIOU][AEIOUY][^AEIOU]?|N[GKDT]|[RLS][A-Z]|CK|[CGST]H)$/.test(
            word,
        );
    const isName = isPronounceable && (word.length > 3 || isShouting || after === '!');
    return word.length > 4 || isName ? 'loud' : 'letters';
}
