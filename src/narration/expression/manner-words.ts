import { anyPhrase } from '../text/vocabulary';

const OWN = "(?:his|her|my|their|its|our|\\w+'s)";
const FEW_WORDS = "(?:[\\w']+ ){0,4}";

/** Narration that has one of these describes a voice, as a speech tag does. */
export const VOICE = anyPhrase(`
    voice, words?, tone, sp(?:oke|eaks?|eaking), (?:sa(?:id|ys?)|got|get) it, came out,
    (?:the|an?|${OWN}) (?:\\w+ )?(?:answer|reply|question|name|order|challenge|call|cry|roar|shout|scream|bellow|yell|whisper|murmur)
`);

export const LOUD = anyPhrase(`
    at the top of ${OWN} (?:voice|lungs), rais(?:ed|ing|es) ${OWN} voice, voice (?:boom|rang|carri|thunder|echo|roll|bounc)\\w*, cupp?(?:ed|ing|s) ${OWN} hands,
    (?:over|above) the (?:\\w+ )?(?:din|noise|roar|howl|wind|storm|gale|surf|engines?|gunfire|music|alarms?|sirens?|rotors?|racket|crowd's \\w+), as loud(?:ly)? as, (?:full|parade.ground) (?:voice|volume),
    loud enough (?:to|for|that), so loud(?:ly)?, (?:megaphone|bullhorn|loudhailer), filled ${OWN} lungs, (?:exploded|erupted)(?=[.,]), deafening\\w*, (?:booming|thunderous) voice
`);

/** Signs that the hearer is far off, which make a call of an exclamation. */
export const DISTANT = anyPhrase(`
    (?:across|down|up|through|from|over) (?:the|an?|two|three) (?:\\w+ ){0,2}(?:stairs|street|road|yard|courtyard|field|square|valley|water|river|bank|deck|hall|corridor|wall|tower|window|door|pitch|platform|shaft|trees|peak|mountain|sky|arena|gallery|crowd),
    (?:shook|rattled) ${FEW_WORDS}(?:rafters|windows|walls|hall|mountain|roof), (?:great|huge|enormous) breath, threw back ${OWN} head, (?:pound|hammer|bang)\\w* on the, (?:ran|runs?|running) (?:after|along|toward)\\w*
`);

export const HUSHED = anyPhrase(`
    under ${OWN} breath, (?:(?:lower|dropp?|sink)(?:ed|ing|s)|sank) ${OWN} (?:voice|tone), ${OWN} voice (?:\\w+ )?down(?! to a [^wm]| the), voice (?:\\w+ )?(?:dropp?(?:ed|ing|s)|lowered|sank|sinks), (?:ke(?:pt|eps|eping)|pitch\\w+) (?:${OWN} voice|it) (?:low|down|soft|quiet),
    (?:barely|scarcely|hardly|almost in) ?(?:audibl[ey]|(?:making )?a sound|above a \\w+), (?:barely|scarcely|hardly|no|little) (?:(?:more|louder) than )?(?:an? )?(?:breath|air|thread)(?=[.,]| of sound),
    (?:barely|scarcely|hardly|not|without) mov\\w+ ${OWN} (?:lips|mouth), lips (?:barely|scarcely|hardly) mov\\w+, hushed, undertones?, sotto voce, in (?:a|the) (?:very )?(?:low|small|tiny|faint)(?:est)? (?:\\w+ )?(?:of )?voices?, (?:ghost|thread|wisp) of (?:a )?(?:voice|sound),
    (?:in|into|against|to|by|at|beside|near|brush\\w+) ${OWN} ear, ${OWN} ears (?:alone|only), (?:mouth|lips) (?:close )?(?:to|against) the \\w+, lips (?:at|against) ${OWN} \\w+,
    (?:only|no one|nobody|none) ${FEW_WORDS}(?:could|would|can|will) (?:over)?hear, so (?:that )?${FEW_WORDS}(?:wouldn't|couldn't|won't|can't|(?:would|could) not) (?:over)?hear,
    (?:out of|from) the (?:corner|side) of ${OWN} mouth, behind ${OWN} (?:hand|fan|sleeve|menu), finger to ${OWN} lips, (?:so as|careful|trying) not to (?:wake|be (?:over)?heard), conspiratorially, soundlessly, inaudibl[ey]
`);

/** Said of a voice, these make a whisper. Said of anything else, they mean nothing. */
export const HUSHED_VOICE = anyPhrase(`
    (?:so|too|very) (?:low|small|soft|quiet|faint)(?:ly)?, as (?:low|soft|quiet)(?:ly)? as, (?:almost|nearly|barely|hardly) (?:missed|heard|caught|lost) (?:it|them|her|him)
`);
export const SOFT = anyPhrase(
    `
    quietly, softly, faintly, voice (?:was )?(?:low|soft|quiet), low, (?:lean(?:ed|t|ing|s)|ben(?:t|ds|ding)|stepp?(?:ed|s)) (?:in|over|close|closer|nearer),
    (?:beckon|pull|dr[ae]w)\\w* \\w+ (?:aside|near|closer?), (?:glanc|look|check)\\w* (?:around|both ways|over ${OWN} shoulder)
`,
    'g',
);

/** Anger, fear or grief, whatever part of the speaker it is said of. */
export const PASSION = anyPhrase(`
    rage, fury, furious, livid, enraged, seething, wrath, hate(?! (?:to|how|it|that|the|you|him|her)), hatred, loathing, venom, menace, murderous, murder in, killing intent, savage,
    terror, terrified, petrified, panic(?:ked|king)?, panic-stricken, hysteri(?:a|cal), anguish(?:ed)?, despair, grief, agony, (?:so|never) (?:\\w+ )?(?:angry|frightened|afraid|scared),
    (?:in|with|of|for|from) (?:\\w+ )?(?:anger|horror|fear|fright|dread|contempt|desperation), (?:was|were|started|starts|began|begins|is|am|\\w+'[ms]|for) (?:\\w+ )?(?:cry|crying|sob|sobbing|weep|weeping), (?:broke|breaks) down(?=[.,]| and),
    tears (?:\\w+ )?(?:ran|run|stream|spill|roll|pour|fell|fall|came|come|slid)\\w*, (?:burst\\w* into|in|with) tears, (?:trembling|shaking) (?:with|from head|all over|so), shoulders (?:heav|shak|shook)\\w*, (?:through|between) (?:${OWN} )?(?:\\w+ ){0,2}(?:teeth|tears|sobs), (?:gritt?|clench|bar|grind|gnash)\\w* ${OWN} (?:teeth|jaw), teeth (?:bared|gritted|clenched), (?:face|chin) crumpl\\w+, (?:composure|control|temper|patience) (?:\\w+ )?(?:broke|snapped|cracked|gave)
`);

/** Ways of speaking in anger, fear or grief. */
export const HEATED_VOICE = anyPhrase(`
    (?:angri|furious|cold|ici|fierce|harsh|savage|vicious|venomous|bitter|hot|desperate|frantical|fearful|broken|tearful|menacing|dangerous|threatening|shaki|urgent|hysterical|hateful|wrathful|indignant|pleading|murderous|ragged)ly,
    (?:ground|grinds|bit|bites|bitten|forced|forces) (?:it |the words )?(?:out|off),
    (?:voice|tone|words?) ${FEW_WORDS}(?:shook|shak\\w+|trembl\\w+|crack\\w+|broke|break\\w+|splinter\\w+|quaver\\w+|waver\\w+|wobbl\\w+|hitch\\w+|thick|raw|ragged|tight|taut|hard|harden\\w+|harsh|cold|ice|icy|frost|steel|flint|acid|poison|venom\\w*|deadly|dangerous|shrill|unsteady|not (?:\\w+ )?steady|rasp),
    (?:shaking|trembling|broken|cold|icy|deadly|dangerous|strangled|choked|ragged|terrible) (?:voice|tone|calm), (?:rawness|tremor|catch|crack|edge|ice|steel|poison|threat) (?:in|to) ${OWN} voice
`);

/** An author seldom stops to describe a voice that is ordinary. */
export const CHANGED_VOICE = anyPhrase(
    'voice (?:\\w+ )?(?:like|that|came out|went|goes|turned|had gone|was not), (?:each|every) (?:word|syllable)',
);

/** Signs that lean that way, and decide only together or with the words spoken. */
export const UPSET = anyPhrase(
    `
    sharply, hoarsely, darkly, grimly, thickly, tightly, glar(?:ed|ing|es), glower\\w+, tears, crying, trembl\\w+, (?:was|were|is|am|are|hands?|stop) shaking, (?:very|too) (?:evenly|calmly), no (?:warmth|humou?r),
    (?:jaw|throat) (?:\\w+ )?(?:tight\\w*|clench\\w+|closed), ashen, (?:hands?|shoulders|body|lips?) shook, fists?, knuckles, rounded on, rigid, frighten\\w+, horrified, bloodshot, dangerous, (?:air|room|temperature) (?:\\w+ ){1,2}(?:cold|dropped|plunged), warmth (?:\\w+ ){0,2}(?:drained|gone|left|vanished),
    (?:went|gone|goes|turned|face) (?:\\w+ )?(?:white|pale|grey|gray|purple|cold|hard), eyes (?:\\w+ ){0,2}(?:blaz\\w+|burn\\w+|narrow\\w+|flash\\w+|wild|hard|harden\\w+|cold|ice|flint), (?:face|expression) (?:\\w+ )?(?:twist\\w+|darken\\w+|contort\\w+),
    slamm?\\w+, (?:grabbed|seized|gripped|clutched|by) (?:\\w+ ){1,3}(?:collar|throat|wrist|arm|shoulders|sleeve), (?:to|at|against) ${OWN} throat, back(?:ed|ing|s) away,
    (?:gun|pistol|knife|dagger|blade|sword) (?:in|at|against|pressed|level\\w+), (?:level+ed|pointed|aimed|drew|cocked|hand \\w+ to) (?:\\w+ ){1,2}(?:gun|pistol|knife|dagger|blade|sword|hilt),
    (?:eyes|cheeks|face) (?:was |were |are |is )?(?:wet|red|streaming), (?:couldn't|can't|could (?:not|barely|hardly)) (?:breathe|finish|go on|look at|speak), angry, anger, afraid
`,
    'g',
);

export const CHEERFUL = anyPhrase(`
    laugh\\w*, grin(?:s|ned|ning)?, smil(?:e|ed|es|ing), beam(?:ed|ing|s), chuckl\\w+, giggl\\w+, wink\\w*, teas\\w+, jok\\w+, chirp\\w+, sang, gush\\w+, clapp\\w+, bounc\\w+, hugg\\w+, kiss\\w+, blush\\w+,
    cheerful\\w*, cheerily, brightly, happily, merrily, warmly, fondly, playfully, excitedly, eagerly, proudly, delight\\w*, glee\\w*, amus\\w+, mock, affection\\w*, squeal\\w+, lit up, good-natured\\w*,
    roll\\w+ ${OWN} eyes, without (?:any |much )?(?:heat|rancou?r|malice), no (?:real )?heat
`);
export const UNMOVED = anyPhrase(`
    (?:calm|mild|dry|dri|light|casual|pleasant|polite|kind|gent|lazi|id|absent|sleepi|conversational|comfortab|amiab|placid|easi|airi|serene|reasonab|wry|thoughtful|content(?:ed)?)ly,
    shrugg?\\w+, yawn\\w+, sigh(?:ed|s|ing)?, (?:normal|ordinary|usual) (?:voice|volume|tone), aloud, out loud, louder
`);
export const CALLS = anyPhrase(
    'call(?:ed|s|ing)?, (?:the|a) cry, bark(?:ed|s), order(?:ed|s), command(?:ed|s), whoop(?:ed|s), loudly, hailed',
);
/** As often surprise or delight as a call. */
export const CRIES = anyPhrase('cr(?:ied|ies), yelp(?:ed|s), wail(?:ed|s), warn(?:ed|s), voice (?:\\w+ )?r[io]s\\w+');

/** Capitals that these introduce were printed, and nobody shouted them. */
export const PRINTED = anyPhrase(
    'sign, text, label, screen, banner, headline, poster, placard, plaque, letters, written, printed, painted, stamped, scrawled, stencill?ed, reads?',
);
