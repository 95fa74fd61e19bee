import { anyPhrase } from '../text/vocabulary';

/** What the words of a quotation say of how it was spoken. Each is a weight, and 1 is enough to decide. */
export type Wording = {
    heat: number;
    alarm: number;
    hush: number;
    cheer: number;
    /** The share of its sentences that end in "!". */
    exclaimed: number;
    isQuestion: boolean;
    isInCapitals: boolean;
};

const WILL = "(?:i|we)(?:'ll| will| shall|'m going to| am going to|'re going to|'m gonna| swear i'll)";
const HARM =
    '(?:kill|end|destroy|break|gut|cut|tear|rip|burn|bury|hunt|crush|skin|flay|ruin|hurt|shoot|slit|slaughter|cripple|hang|strangle|carve|drown|feed you|make you (?:pay|suffer|regret|beg|wish|watch)|see you (?:hang|dead|burn)\\w*|have your (?:head|hide|tongue))';

/** Threats, rage, terror and grief that are hardly said any other way. */
const FIERCE = anyPhrase(
    `
    ${WILL} (?:\\w+ )?${HARM}(?: \\w+){0,3} (?:you|your|every|them all), you(?:'ll| will) wish, (?:find|bury) your (?:body|corpse), you(?:'ll| will| shall|'re going to| are going to) (?:all )?(?:die|pay|regret|suffer|burn|hang|beg|rot), how dare, you (?:\\w+ )?dare, dares? to (?:\\w+ ){1,3}(?:me|my|this), tired of living, seeking death, know your place, wipe out your, or i(?:'ll| will) \\w+ your?, left (?:me|us|him|her|them) to (?:die|burn|rot|drown|starve), (?:put|drop) (?:the|your|that) (?:gun|knife|weapon|sword)s?, (?:don't|do not) you (?:dare|ever), (?:don't|do not) ever (?:\\w+ ){1,5}again,
    court(?:ing)? death, never forgive, (?:damn|curse|fuck|screw) you, go to hell, (?<![a-z'] )get (?:out|away from), get (?:your hands off|off me), (?:don't|do not) touch (?:me|her|him),
    you (?:\\w+ )?(?:killed|murdered|poisoned|stabbed|cheated|deceived|framed|betrayed|lied|abandoned|butchered|ruined|destroyed|humiliated|used me|left (?:me|us|him|her)|let (?:him|her|them) die)(?! it),
    you (?:\\w+ ){0,2}(?:coward|traitor|murderer|scum|filth|trash|wretch|worm|swine|snake)s?, (?:trash|scum|filth|ants?) like you,
    (?:don't|do not) (?:want to )?(?:die|leave me|hurt (?:me|her|him|them)|kill), (?:we're|i'm|he's|she's) (?:all )?(?:going to|gonna) die, (?:i'm )?begging you, i beg you, spare (?:me|him|her|them|my),
    (?:he|she|they)(?:'s|'re| is| are) (?:all )?(?:dead|dying|not breathing), stay with me, no\\W+no\\W+no, please\\W+(?:please|no|don't|stop|god), let (?:me|her|him) go, let go of, you're hurting,
    (?:i'm|i am) (?:so )?(?:scared|terrified|frightened), can't (?:breathe|lose (?:you|her|him)), last (?:warning|chance), (?:one more|another) (?:step|word), (?:touch|hurt) (?:her|him|them|me|my \\w+) (?:again|and),
    i trusted you, how could you, what have you done, you (?:have|had) no right, over my dead body, (?:couldn't|could not) save, should have been me, never (?:speak|come|touch|see)(?: \\w+){1,3} again, or (?:i swear|so help me|i(?:'ll| will)? (?:\\w+ )?(?:${HARM}|put a)),
    make it stop, oh god\\W+oh god, (?:you're|you are) (?:killing|murdering|sentencing) (?:them|him|her|us), i (?:killed|failed) (?:him|her|them), (?:no|nowhere) (?:\\w+ ){0,4}(?:hide|save) you
`,
    'g',
);

/** Hard words that friends also say in fun. */
const HARSH = anyPhrase(
    `
    ${WILL} (?:\\w+ )?${HARM}, hate you, (?<!(?:could|to|would) )shut (?:up|your), (?:your|my) fault, you (?:\\w+ ){0,2}(?:bastard|bitch|monster|liar)s?,
    (?:you|i|there)(?:'ll| will| shall)(?: \\w+){1,8} (?:die|dying|dead|bury|corpse|grave|blood|bones?), you (?:don't|do not) get to, put up with, had enough, because of you, (?:all|the only \\w+) i (?:had|have)(?! to), thought you were dead, should have been (?:there|with), say goodbye, (?:don't|do not) make me go
`,
    'g',
);

/** Words that lean that way, and decide only together or with a cue. */
const DARK = anyPhrase(
    `
    kill\\w*, die[ds]?, dying, dead, death, murder\\w*, blood, bleeding, buried, grave, damn\\w*, hell, fuck\\w*, shit, bastards?, idiots?, fools?, liar, lying, traitors?, coward, pathetic, disgusting, worthless, insolent,
    hate, i swear, you (?:knew|promised|swore|did this|never|always), (?:don't|do not) (?:lie|move|you|make me|say|come|ever), (?:oh|dear|my) gods?, please, enough, never, mercy, revenge, i (?:can't|cannot), (?:so|i'm) sorry,
    (?:he|she)(?:'s| is) gone, wake up, look at me, listen to me, answer me, stay (?:back|away), where is (?:he|she|my), what did you do, give (?:him|her|it) back, stop it, leave me alone, kneel, something's (?:in|out|down), scream\\w*,
    you (?:\\w+ed|sold|took|stole|read|broke|left|let|sent|made|told) (?:me|my|us|our), you (?:couldn't|didn't|wouldn't) even, why (?:didn't|couldn't|wasn't) (?:i|you), i (?:should have|should've|didn't mean|let (?:go|him|her|them)),
    how (?:long have you|am i (?:meant|supposed)), (?:this|the) whole time, all this time, lies, (?<=^\\W{0,3}|[.!?] )you (?:\\w+ed|sold|took|stole|read|broke|left|let|sent|said), all (?:these|those) years, so stupid, god, christ, funeral, hands where, do it, execution, took (?:her|him|them), don't know what to do
`,
    'g',
);

/** An exclaimed sentence that opens with one of these, or has it after a name. */
function exclaimedCall(calls: string): RegExp {
    return new RegExp(`(?:^\\W*|[.!?,—] )${anyPhrase(calls).source}[^.!?]{0,40}!`);
}

/** Calls that are made at full voice. */
const ALARM = exclaimedCall(`
    run, duck, jump, fire, charge, attack, retreat, halt, freeze, loose, shoot, incoming, grenade, ambush, raiders, riders, bandits, pirates, intruders?, enem(?:y|ies), monsters?, murder, assassins?,
    police, sniper, alarm, medic, healer, guards?, archers?, shields?, thief, die, silence, brace, heave, forward, scatter, contact, kill, seize, protect, abandon, surrender, ahoy, make way,
    (?:move|go|now|stop|help|no+|oi|hurry|faster|enough|pull|push|row|down|back|out|inside|hold|clear)(?=[!,]), help (?:me|us), stop (?:him|her|them|right there|the), hold (?:the|your|fast), drop (?:it|the|your), cover me,
    (?:look|watch) out, get (?:down|back|out|up|off|in|inside|away|over|to|clear|him|her|them), (?:fall|stay|come|keep|stand) (?:back|down|out|moving|going|away), take cover, behind (?:you|us), to (?:arms|me|the \\w+),
    on (?:your|the) (?:left|right|feet|knees|ground), over here, let go, man overboard, all hands, they're (?:coming|through), after (?:him|her|them), don't (?:let|move|shoot|stop)
`);

/** Orders that are as often given across a kitchen. */
const ORDER = exclaimedCall(`
    move, go, now, stop, wait, hey, hurry, pull, push, down, back, out, hold, careful, catch, grab, drop, cut, hit, open, close, bring, cover, form, stand, wake up, everyone, everybody, somebody, someone,
    get the, this way, hang on, they're here, it's (?:coming|going to)
`);
const CALLED_TWICE = /(?:^\W*|[.!?] )([a-z]+(?: [a-z]+){0,2})[!,] \1\b[^.!?]{0,30}!/;

const HUSH = anyPhrase(`
    s+h{2,}, ps+t, hush, keep (?:your voice|it) down, (?:be|keep|stay) (?:quiet|low), not so loud, lower your voice, (?:'ll|will|might|can|could) hear (?:you|us), you'll wake, don't wake,
    (?:don't make|not) a sound, (?<=^\\W{0,3})quiet(?:ly)?(?= now|\\W*$|[.,]), don't (?:look|turn) (?:now|a?round), (?:is|are) (?:asleep|sleeping)\\W+(?:so|don't|be)
`);

/** Words of hiding and watching, which make a whisper of a soft voice. */
const STEALTH = anyPhrase(`
    (?:be|keep|stay|hold) (?:very )?still, don't (?:move|look|react), (?:being|been) (?:followed|watched), tell no one, (?:don't|do not) tell, between (?:us|ourselves|you and me), (?:someone|somebody|something)(?:'s| is) (?:there|here|coming|outside|listening), asleep
`);

const FRIENDLY = anyPhrase(`
    thanks?, thank you, congratulations, welcome, hello, hi, good (?:morning|evening|night|luck|job|work|to see), morning, happy, glad, love(?:ly|d)?, wonderful, beautiful, amazing, awesome, brilliant, great, perfect, fantastic, excellent, splendid, marvell?ous,
    delicious, cute, adorable, gorgeous, fun, funny, nice, cool, wow, yay, hooray, (?:ha|he){2,}h?, well done, of course, birthday, surprise, best, favou?rite, cheers, see you, can't wait, (?:we|you|i) (?:did it|made it|won), kidding, joking, cake, dinner, breakfast, tea
`);

function isMostlyCapitals(written: string): boolean {
    const words = written.match(/[A-Za-z][A-Za-z'’]+/g) ?? [];
    const loud = words.filter(
        (word) => word === word.toUpperCase() && /[AEIOUY]/.test(word) && !/^(?:OK|AI|ID|FBI|USA)$/.test(word),
    );
    // A call that is repeated in capitals: "Yui! YUI!"
    const share = words.length === 2 && /!.*[A-Z]!/.test(written) ? 0.4 : 0.6;
    return (
        loud.length > words.length * share && (loud.length > 1 || written.includes('!') || (loud[0]?.length ?? 0) > 3)
    );
}

export function readWording(written: string, plain: string): Wording {
    const endings = plain.match(/[.!?！？。]+(?=\W*$|\W* )|[,—…]\W*$/g) ?? [];
    const fierce = plain.match(FIERCE)?.length ?? 0;
    const milder = fierce > 0 ? plain.replace(FIERCE, '') : plain;
    const harsh = milder.match(HARSH)?.length ?? 0;
    const dark = new Set(milder.replace(HARSH, '').match(DARK)).size;
    const length = plain.split(' ').length;
    const isFaltering = /\b([a-z])-\1/.test(plain) || /\?!|!\?/.test(plain);
    // People who are upset say things twice.
    const repeats = /(?:^\W*|[.!?] )([a-z']+ [a-z']+)\b[^.!?]{0,60}[.!?] (?:[^.!?]{0,60}[.!?] )?\1\b/.test(plain);
    const isClipped = /(?:\b\w+\. ){2}\w+\.\W*$/.test(plain) && length <= 5;
    return {
        heat:
            (fierce + harsh * 0.6 + Math.min(3, dark) * 0.3) * Math.min(1, 35 / length) +
            (isFaltering || isClipped ? 0.3 : 0) +
            (repeats ? 0.3 : 0),
        alarm:
            (ALARM.test(plain) ? 1 : ORDER.test(plain) ? 0.5 : 0) +
            (CALLED_TWICE.test(plain) ? 0.5 : 0) +
            (/!!|！！|([a-z])\1\1\w*!/.test(plain) ? 0.6 : 0),
        hush: HUSH.test(plain) ? 1 : STEALTH.test(plain) ? 0.5 : 0,
        cheer: FRIENDLY.test(plain) || /[~♪♡♥]/.test(plain) ? 1 : 0,
        exclaimed: endings.filter((ending) => /[!！]/.test(ending)).length / Math.max(1, endings.length),
        isQuestion: /\?\W*$/.test(plain),
        isInCapitals: isMostlyCapitals(written),
    };
}
