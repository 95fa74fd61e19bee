import { HEATED_VERBS, SHOUTING_VERBS, WHISPERING_VERBS } from '../text/speech-verbs';
import { anyPhrase } from '../text/vocabulary';

/** What the narration beside a quotation says of how it was spoken. Each is a weight, and 1 is enough to decide. */
export type Cues = {
    shout: number;
    whisper: number;
    heat: number;
    cheer: number;
    calls: number;
    soft: number;
    calm: number;
};

export const NO_CUES: Cues = { shout: 0, whisper: 0, heat: 0, cheer: 0, calls: 0, soft: 0, calm: 0 };

const OWN = '(?:his|her|my|their|its|our)';
const DENIED =
    /\b(?:mock|feigned|pretend) \w+|\b(?:cupp|clasp)\w+ \w+ fists?|\b(?:not|never|without|didn't|don't|no need to|wanted to|wanting to|urge to|instead of|rather than|stopped|no longer|too tired to)(?: \w+){0,2}? (?:shout|yell|scream|rais|whisper|lower|snap|cry|smil|laugh|sob|growl)\w*/g;

const LOUD = anyPhrase(`
    at the top of ${OWN} (?:voice|lungs), rais(?:ed|ing|es) ${OWN} voice, voice (?:rose|rising|boomed|rang|carried|thundered|echoed|cracked like), cupp(?:ed|ing) ${OWN} hands,
    (?:over|above) the (?:\\w+ )?(?:din|noise|roar|wind|storm|gale|engines?|gunfire|music|alarms?|sirens?|rotors?|racket), as loud(?:ly)? as, (?:full|parade.ground) (?:voice|volume),
    loud enough (?:to|for|that), (?:megaphone|bullhorn), filled ${OWN} lungs, (?:exploded|erupted)(?=[.,])
`);
const HUSHED = anyPhrase(`
    under ${OWN} breath, (?:lower|dropp?)(?:ed|ing|s) ${OWN} (?:voice|tone), voice (?:\\w+ )?(?:dropp?(?:ed|ing|s)|lowered|sank), (?:kept|keeping|pitched|pitching) ${OWN} voice \\w+,
    (?:barely|scarcely|hardly|almost in) ?(?:audibl[ey]|(?:making )?a sound|above a \\w+|moving ${OWN} lips|a breath), hushed, undertone, sotto voce, in a (?:low|small|tiny) voice, voice (?:was )?so (?:low|small|soft|quiet|faint),
    (?:in|into|against|to|by|at|beside) (?:${OWN}|\\w+'s) ear, (?:so|that) only \\w+(?: \\w+)? (?:could|would) hear, too (?:low|quiet\\w*|soft\\w*) (?:for|to), so (?:quietly|softly|low) (?:that|he|she|i|they),
    (?:corner|side) of ${OWN} mouth, behind ${OWN} (?:hand|fan), finger to ${OWN} lips, lips barely mov\\w+, so as not to (?:wake|be heard), conspiratorially, inaudibly, very (?:quietly|softly)
`);
const SOFT = anyPhrase(
    'quietly, softly, faintly, voice (?:was )?(?:low|soft|quiet), low, lean(?:ed|t|ing) (?:in|close|closer)',
);
const HEATED = anyPhrase(`
    angrily, furiously, coldly, icily, fiercely, harshly, savagely, viciously, venomously, bitterly, hotly, desperately, frantically, fearfully, brokenly, tearfully,
    menacingly, dangerously, threateningly, shakily, urgently, hysterically, hatefully, wrathfully, indignantly, pleadingly, murderously, raggedly,
    (?:through|between) (?:${OWN} )?(?:\\w+ )?(?:teeth|tears|sobs), (?:gritt|clench|bar|grind|gnash)\\w* ${OWN} (?:teeth|jaw), (?:ground|bit|forced) out,
    voice (?:\\w+ ){0,4}(?:shook|shak\\w+|trembl\\w+|crack\\w+|broke|break\\w+|quaver\\w+|waver\\w+|thick|raw|ragged|tight|hard\\w*|cold|ice|icy|steel|venom\\w*|deadly|dangerous),
    (?:shaking|trembling|broken|cold|icy|deadly|dangerous|strangled|choked|ragged) (?:voice|tone),
    (?:in|with|of) (?:\\w+ )?(?:rage|fury|anger|terror|horror|panic|anguish|despair|grief|hatred|fear|venom|menace|contempt), killing intent, (?:was|were|started|began|is) (?:to )?(?:cry|crying|sobbing|weeping), tears (?:\\w+ )?(?:ran|running|stream\\w+|spill\\w+|roll\\w+), furious, terrified, livid, enraged, seething
`);
const UPSET = anyPhrase(
    `
    sharply, hoarsely, darkly, grimly, thickly, tightly, glar(?:ed|ing|es), glower\\w+, tears, crying, trembl\\w+, (?:was|were|hands?|stop) shaking, (?:very|too) (?:evenly|calmly), no (?:warmth|humou?r), (?:jaw|throat) (?:\\w+ )?(?:tight\\w*|clench\\w+|closed), ashen, hands? shook, fists?, knuckles, rounded on,
    (?:went|gone|turned|face) (?:\\w+ )?(?:white|pale|purple|cold|hard), eyes (?:\\w+ )?(?:blaz\\w+|burn\\w+|narrow\\w+|flash\\w+|wild|hard\\w*), (?:face|expression) (?:\\w+ )?(?:twist\\w+|darken\\w+|contort\\w+|crumpl\\w+),
    slamm\\w+, (?:grabbed|seized|gripped|clutched) (?:\\w+ ){1,3}(?:collar|throat|wrist|arm|shoulders|sleeve), (?:to|at|against) (?:${OWN}|\\w+'s) throat, back(?:ed|ing) away, (?:gun|pistol|knife|dagger|blade|sword) (?:in|at|against|pressed|level\\w+), (?:level+ed|pointed|aimed|drew|cocked) (?:\\w+ ){1,2}(?:gun|pistol|knife|dagger|blade|sword),
    (?:eyes|cheeks|face) (?:was |were )?(?:wet|red|streaming), couldn't (?:breathe|finish|look at), shook, angry, anger, rage, panic\\w*, afraid
`,
    'g',
);
const CHEERFUL = anyPhrase(`
    laugh\\w*, grin\\w*, smil(?:e|ed|es|ing), beam(?:ed|ing|s), chuckl\\w+, giggl\\w+, wink\\w*, teas\\w+, jok\\w+, chirp\\w+, sang, gush\\w+, clapp\\w+, bounc\\w+, hugg\\w+, wav(?:ed|ing),
    cheerful\\w*, cheerily, brightly, happily, merrily, warmly, fondly, playfully, excitedly, eagerly, proudly, delight\\w*, glee\\w*, amus\\w+, mock, affection\\w*, squeal\\w+, lit up, good-natured\\w*
`);
const UNMOVED = anyPhrase(`
    calmly, mildly, dryly, drily, lightly, casually, pleasantly, politely, kindly, gently, lazily, idly, absently, sleepily, conversationally, shrugg\\w+, yawn\\w+, sigh\\w+,
    (?:normal|ordinary|usual) (?:voice|volume|tone), aloud, out loud, louder
`);
const CALLS = anyPhrase(
    'call(?:ed|s|ing)?, cr(?:y|ied|ies), bark(?:ed|s), order(?:ed|s), command(?:ed|s), yelp(?:ed|s), wail(?:ed|s), whoop(?:ed|s), loudly, warned, hailed',
);
const FALSE_CHEER =
    /\b(?:cold|cruel|thin|bitter|humou?rless|mirthless|vicious|savage|sinister)\w* (?:smil|laugh|grin)\w*|\b(?:smil|laugh|grin)\w* (?:\w+ )?(?:cold|cruel|bitter|vanish|fad|died|dropp|gone|slipp)\w*/g;
const NOT_A_VOICE =
    /\b(?:breathe|breathing|mouth|grate|rage|curse|demand|bark)\b|\bbreathed (?:and|hard|\w+ly)|\b(?:wind|fire|engines?|thunder|guns?|cannons?|kettle|brakes|tires|tyres|leaves|river|stream|sea|muscles|stomach|twig|branch|door|rain|steam|dog|wol(?:f|ves)|metal|storm) \w+|\b(?:snapp?|breath|mouth|grat|chok|spit|bark|demand|curs|swor|rag|fum|gasp|boom|thunder|beg)\w* (?:his|her|my|their|a|an|the|in|open|shut|up|deeply|of|was|off|on)\b|\b(?:the|of) thunder\b/g;

/** `narration` is in lower case. Verbs count in full only in the tag itself, since elsewhere anyone may be screaming. */
export function readCues(narration: string, isTag: boolean): Cues {
    const text = narration.replace(DENIED, '').replace(FALSE_CHEER, 'glared');
    const words = text.replace(NOT_A_VOICE, '').match(/[a-z]+/g) ?? [];
    const isAboutVoice =
        isTag ||
        /\b(?:voice|words?|tone|came out|the (?:roar|shout|scream|bellow|whisper|yell)|a whisper)\b/.test(text);
    const verb = (verbs: ReadonlySet<string>) => (words.some((word) => verbs.has(word)) ? (isAboutVoice ? 1 : 0.5) : 0);
    const has = (pattern: RegExp) => (pattern.test(text) ? 1 : 0);
    const isMildVerb = /\b(?:demand|gasp|rasp|bark|curs|swor|beg)/.test(text);
    return {
        shout: Math.max(verb(SHOUTING_VERBS), has(LOUD)),
        whisper: Math.max(verb(WHISPERING_VERBS), has(HUSHED)),
        heat:
            verb(HEATED_VERBS) * (isMildVerb ? 0.75 : 1) +
            has(HEATED) +
            Math.min(2, text.match(UPSET)?.length ?? 0) * 0.45,
        cheer: has(CHEERFUL),
        calls: isTag ? has(CALLS) : 0,
        soft: /\bhiss/.test(text) ? 1 : has(SOFT) * 0.5,
        calm: isTag ? has(UNMOVED) : 0,
    };
}

export function addCues(a: Cues, b: Cues): Cues {
    const sum = { ...a };
    for (const cue of Object.keys(sum) as (keyof Cues)[]) {
        sum[cue] += b[cue];
    }
    return sum;
}
