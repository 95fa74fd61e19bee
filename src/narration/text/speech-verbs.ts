import { inflectedSet, wordSet } from './vocabulary';

export const SHOUTING_VERBS = inflectedSet(`
    shout yell scream roar bellow shriek screech holler howl thunder boom bawl
`);

export const WHISPERING_VERBS = inflectedSet('whisper murmur mutter mumble breathe mouth');

export const HEATED_VERBS = inflectedSet(`
    snarl growl hiss snap spit spat seethe fume rage threaten sob plead beg whimper wail weep wept choke grit grate
    sneer curse swear swore implore beseech quaver accuse bark demand gasp rasp blubber snivel
`);

export const THINKING_VERBS = inflectedSet('think thought wonder muse ponder reflect realize realise');

const PLAIN_VERBS = inflectedSet(`
    say said ask reply answer respond tell told add continue begin began call cry exclaim remark observe note comment
    explain inquire enquire question query repeat echo agree admit concede confess confirm declare announce state insist
    protest object argue counter retort interrupt interject offer suggest propose promise assure reassure warn urge
    order command instruct advise remind correct conclude finish greet tease joke quip drawl chirp sing sang chant
    recite read intone stammer stutter splutter sputter blurt grumble complain whine groan moan grunt huff scoff chide
    scold croak squeak squeal yelp wheeze pant purr coo cheer gush prompt press venture guess speak spoke apologize
    apologise lie report proclaim boast taunt mock jeer deadpan amend clarify lament manage counsel caution rant ramble babble prod wheedle coax commiserate marvel enthuse summarize summarise interpose rejoin snipe gripe grouse trill crow
    rebuke reprimand admonish berate praise compliment affirm acknowledge elaborate challenge cajole chime pipe rumble slur
`);

/** Not ways of speaking, but web fiction tags with them. */
const GESTURE_VERBS = inflectedSet('laugh chuckle giggle sigh snort snicker cackle try');

/** Tags of several words, which count as "said". */
const PHRASAL_TAG =
    /\b(?:(?:cut|broke|butted|jumped|chipped) in(?= ?$| [a-z]+ly| before| with)|(?:shot|fired|bit) back|(?:went|pressed|carried) on(?= ?$| [a-z]+ly)|(?:ground|bit|forced|got) out(?= ?$| through| between)|trailed off|put in$|wanted to know$|(?:couldn['’]t|could not) help (?:but )?(?:ask|say|exclaim|shout|mutter|blurt|curse|remark|add)(?:ing)?)/;
/** "Ada and Bo", as one subject. */
const JOINT_SUBJECT = /^[A-Z]\S*(?: [A-Z]\S*)? and (?=[A-Z])/;

const AFTER_A_TAG_VERB = wordSet(`
    to in with as while and but from at back out again aloud through before after when under without over into across
    for on up once between around instead then him her them me us himself herself myself themselves loud together simultaneously next first now too anyway
`);
const NOT_IN_A_SUBJECT = wordSet(`
    had has have was were is are to not never didn't would could nobody no none nothing when as if before after and but
    that what who it there
`);
const SUBJECT_PRONOUNS = wordSet('he she they i we you');
const DETERMINERS = wordSet('the a an his her my their our its one another some');
const LONGEST_SUBJECT = 6;

export function isSpeechVerb(word: string): boolean {
    return PLAIN_VERBS.has(word) || SHOUTING_VERBS.has(word) || WHISPERING_VERBS.has(word) || HEATED_VERBS.has(word);
}

function isFiniteTagVerb(word: string, allowGestures: boolean): boolean {
    const tags = isSpeechVerb(word) || THINKING_VERBS.has(word) || (allowGestures && GESTURE_VERBS.has(word));
    return tags && /(?:ed|s|^said|^told|^began|^spat|^wept|^swore|^sang|^spoke|^thought|^read)$/.test(word);
}

/** The verb, where `text` opens like a speech tag: "Maren asked.", "the old man said softly", "said Mei". */
export function openingTagVerb(text: string, allowGestures = false): string | null {
    const clause = /^[^,;:!?…—"“”]*/.exec(text.slice(0, 100).replace(/\b([A-Z][a-z]{0,3})\. (?=[A-Z])/g, '$1 '));
    const [opening = ''] = (clause?.[0] ?? '').split('.');
    const written = opening.trim().replace(PHRASAL_TAG, 'said').replace(JOINT_SUBJECT, '').split(' ');
    const words = written.map((word) => word.toLowerCase().replace('’', "'"));
    for (let at = 0; at <= LONGEST_SUBJECT && at < words.length; at++) {
        const word = words[at] ?? '';
        const before = words[at - 1] ?? '';
        const isPresent = /^(?:i|we|they|you)$/.test(before) && (isSpeechVerb(word) || word === 'think');
        if (NOT_IN_A_SUBJECT.has(word)) {
            return null;
        }
        if (DETERMINERS.has(before) || !(isPresent || isFiniteTagVerb(word, allowGestures))) {
            if (SUBJECT_PRONOUNS.has(before) && !/ly$|^(?:then|just|only|almost|half|all|both)$/.test(word)) {
                return null;
            }
            continue;
        }
        const after = words[at + 1];
        if (at === 0) {
            return after !== undefined && (written[0] === word || /^(?:said|asked)$/.test(word)) ? word : null;
        }
        const addressesSomeone = /^(?:ask|told|tell|warn|remind|order|urge|beg|assure)/.test(word);
        if (after === undefined || addressesSomeone || AFTER_A_TAG_VERB.has(after) || /(?:ly|[^h]ing)$/.test(after)) {
            return word;
        }
    }
    return null;
}
