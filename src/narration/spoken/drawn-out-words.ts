import type { Pronouncer } from '../pronunciation/pronouncer';
import type { Token } from '../text/tokens';
import { wordSet } from '../text/vocabulary';
import type { Said } from './saying';

/** Noises, which voices would spell out: the pattern, the spelling, a system voice's spelling and the sounds. */
const NOISES: [RegExp, string, string, string][] = [
    [/^h+m+$/, 'hmm', 'hmm', 'HH AH1 M'],
    [/^m{2,}h*$/, 'mmm', 'hmm', 'AH1 M'],
    [/^m+-?h+m+$/, 'mhm', 'mm-hmm', 'AH0 M HH AH1 M'],
    [/^h+m+p+[hf]+$/, 'hmph', 'humph', 'HH AH1 M F'],
    [/^m+p+[hf]+$/, 'mmph', 'umph', 'AH1 M F'],
    [/^h+n+$/, 'hn', 'hun', 'HH AH1 N'],
    [/^n+g+h+$/, 'ngh', 'ung', 'AH1 NG'],
    [/^s+h+$/, 'shh', 'shush', 'SH'],
    [/^p+s+t+$/, 'psst', 'psst', 'P S T'],
    [/^p+f+t*$/, 'pfft', 'puff', 'P F T'],
    [/^t+c+h+$/, 'tch', 'tut', 'CH AH0'],
    [/^t+s+k+$/, 'tsk', 'tisk', 'T IH1 S K'],
    [/^gr{2,}$/, 'grr', 'gur', 'G ER1'],
    [/^br{2,}$/, 'brr', 'burr', 'B ER1'],
    [/^[pf]s+h+$/, 'psh', 'pish', 'P SH'],
    [/^b+z{2,}t*$/, 'bzz', 'buzz', 'B Z'],
    [/^h+s{2,}$|^t+s{2,}$/, 'hiss', 'hiss', 'HH IH1 S'],
    [/^h+r+m+$/, 'hrm', 'hmm', 'HH ER1 M'],
    [/^h+n+g+h*$|^n{2,}g*h*$/, 'hng', 'ung', 'AH1 NG'],
    [/^z{3,}$/, 'zzz', 'zuh', 'Z'],
    [/^a+h{2,}$|^a{2,}h*$/, 'ah', 'ah', 'AA1'],
    [/^a+r+g+h*$|^a{2,}g+h+$/, 'argh', 'arg', 'AA1 R G'],
    [/^o{3,}h*$/, 'ooh', 'ooh', 'UW1'],
    [/^u+g+h+$/, 'ugh', 'ugh', 'AH1 G'],
    [/^e+w+$/, 'ew', 'ew', 'IY1 UW0'],
    [/^e{2,}h+$|^eh{2,}$/, 'eh', 'eh', 'EY1'],
];
const MAY_BE_NOISE = /^[aeou]*[^aeiouy]*$/;

/** Words whose doubled letter stays when they are stretched, although the shorter word exists too. */
const DOUBLED = wordSet(`
    good too cool look soon need see feel sleep sweet deep food all well will off kill hell miss boo moo whee free boom
    doom fool moon oops ooh woo whoo been keep meet seen three speed tell still fall call small full kiss boss less hiss
    buzz purr please sweetie poor door blood smooth loose choose eek oof wee yippee really sorry hello hurry little pretty
`);

const NOT_STAMMERED = wordSet('re de co un no to in on ex by pre non out off all one sub mid pro');
const GRADED =
    /^(?:class|grade|rank|tier|type|cup|shaped|day|test|series|section|side|suite|boy|bomb|ray|level|word|note)s?$/;

export function sayNoise(key: string): Said | null {
    const noise = MAY_BE_NOISE.test(key) ? NOISES.find(([pattern]) => pattern.test(key)) : undefined;
    return noise ? { spelling: noise[1], respelling: noise[2], phonemes: noise[3] } : null;
}

/** "Srrrr", "shff" and the broken-off "wh—" have no vowel, and would be spelled out. */
export function voiceConsonants(word: string, following: string): string | null {
    if (!/^[B-DF-HJ-NP-TV-XZb-df-hj-np-tv-xz][b-df-hj-np-tv-xz]+$/.test(word)) {
        return null;
    }
    if (/^(?:[—–]|-(?!\w))/.test(following) && word.length <= 3) {
        return `${word}uh`;
    }
    const [, onset, drawn] = /^(.+?)(([a-z])\3+.*)$/.exec(word) ?? [];
    return drawn && word.length > 3 ? `${onset}u${drawn.replace(/(.)\1{2,}/g, '$1$1')}` : null;
}

/** "Nooooo" as "No" and "goooood" as "good". */
export function unstretch(word: string, pronouncer: Pronouncer): string {
    const parts = word.split(/(([a-z])\2{2,})/i);
    if (parts.length === 1) {
        return word;
    }
    let candidates = [''];
    for (let at = 0; at < parts.length; at += 3) {
        const [plain = '', run = ''] = [parts[at], parts[at + 1]];
        const lengths = run && candidates.length < 16 ? [1, 2] : [1];
        candidates = candidates.flatMap((start) => lengths.map((length) => start + plain + run.slice(0, length)));
    }
    // "Nnooo" and "pleeaaase" also double a letter that was never doubled.
    candidates.push(word.replace(/([a-z])\1+/gi, '$1'));
    return (
        candidates.find((candidate) => DOUBLED.has(candidate.toLowerCase())) ??
        candidates.find((candidate) => pronouncer.isKnown(candidate)) ??
        word.replace(/([aeou])\1{2,}|([a-z])\2{2,}/gi, '$1$1$2')
    );
}

/** Whether `tokens[index]` is a false start of the word after it: "B-but", "I-I", "th-th-that". */
export function isStammer(tokens: readonly Token[], index: number): boolean {
    const [start, dash, word] = [tokens[index], tokens[index + 1], tokens[index + 2]];
    if (!start || !dash || !word || start.key.length > 3 || dash.start !== start.end || !/^[a-z]+$/.test(start.key)) {
        return false;
    }
    const hasVowel = /[aeiou]|.y/.test(start.key);
    const isJoined = dash.text === '-' && word.start === dash.end;
    if (!(isJoined || (!hasVowel && /[-—–…]/.test(dash.text))) || !word.key.startsWith(start.key)) {
        return false;
    }
    if (start.key.length === 1) {
        return !GRADED.test(word.key) || start.text === start.key;
    }
    // "re-read" and "no-nonsense" are words, but no prefix is followed by "not" or "don’t".
    const isPrefix = NOT_STAMMERED.has(start.key) && !/^(?:not|nothing|really|come|today|please)$|'/.test(word.key);
    return !hasVowel || (word.key !== start.key && !isPrefix);
}
