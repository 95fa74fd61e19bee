import { anyPhrase, inflectedSet, wordSet } from '../text/vocabulary';

/** Verbs that tell of danger by themselves. */
export const DEADLY_VERBS = inflectedSet(`
    lunge stab slash explode detonate shatter parry dodge hurtle careen cleave impale gouge pummel splinter plummet swerve
    sidestep riposte decapitate behead disembowel maul gore headbutt
`);

/** Verbs of a blow, a rush or a wreck, which cooks and children at play also have a use for. */
export const VIOLENT_VERBS = inflectedSet(`
    slam smash hurl crash ram punch kick sprint skewer hack bash batter tackle wrench fling flung lash pounce erupt backhand smite smote ricochet catapult barrel
    vault dive dove leap leapt thrust blast rake deflect clobber wallop throttle strangle grapple thrash trample topple
    swung bolt somersault skid scythe shear sever rupture lurch whirl plunge yank rip shred counterattack cannon
    stampede capsize bludgeon lacerate flail stomp jab streak uppercut pivot whizz slew slewed fishtail
`);

/** Verbs of quick movement or contact that calm scenes use too. */
export const QUICK_VERBS = inflectedSet(`
    run ran race dash rush charge chase flee fled scramble dart duck roll jump spring sprang spin spun twist swing throw
    threw thrown toss grab seize snatch shove drag haul hit strike struck knock block fire shoot shot burst blow blew tear tore torn
    slice cut chop pierce bite claw snap crack break broke crush crumple collapse buckle tumble stumble stagger reel sprawl
    fall fell drop fly flew surge whip streak flash drive drove jam jerk heave pound hammer collide clash clang crunch
    spray spurt gush splatter spatter scream shriek roar howl screech swipe sweep swept graze clip sear scorch engulf
    ignite blaze launch loose unleash attack evade feint recoil hurdle scrabble slide slid slip trip pin wrestle swarm
    sink sank bury caught plough plow smack slap whistle arc rear rocket veer swoop lance thud thunder bounce bowl
    scatter split snarl bellow wheel pelt lob punt buck pitch rock shudder overturn flip clamp connect miss land hiss barge wrest gallop cartwheel zip slither whack
    stamp hook flatten dent puncture bang squeal shoulder elbow spear sway tip pop swat strip stun skitter
`);

/** Things that a fight or a disaster is made of. */
export const PERILS = inflectedSet(`
    sword blade dagger knife knives axe spear saber sabre mace halberd glaive katana club arrow crossbow shield fist claw
    fang talon tusk jaw teeth tentacle bullet gun pistol rifle shotgun grenade missile trigger muzzle gunfire gunshot
    shrapnel blood wound skull rib throat gut spine bone flame fireball lightning shockwave explosion impact debris
    rubble shard spark smoke steel monster beast creature enemy attacker assassin opponent pursuer goblin orc wolf zombie
    pain agony momentum airborne midair backward backwards sideways headlong aside brake tire tyre hull torpedo avalanche
    chest shoulder thigh temple wrist ankle flank hilt weapon volley kunai curse hex wand buckler lance javelin
    raider soldier troll ogre demon dragon serpent undead skeleton helmet armor armour visor neck knee face
    scabbard sheath teeth chin stirrup rung hinge glass poker mast hammer staff needle jet bludger elbow grip heel
    truck cliff ledge blast bayonet rider bandit horde scales pincer stinger maw
`);

/** After a verb of motion, these show a body or a thing sent somewhere. */
export const PATHS = wordSet(
    'through into across over off against past aside apart sideways backward backwards onto under clear free loose open at',
);

/** "Went" and "came" tell of a fall or a rush only with a path like these. */
export const PLAIN_MOTION = anyPhrase(
    `
    (?:went|goes|go) (?:straight |right |clean )?(?:flying|sprawling|through|over(?! to)|under|for|after|out the window|back against), (?:came|comes) (?:away|through|loose|off|apart|in (?:low|fast|hard)|up (?:with|on one|\\w+ing)),
    lost (?:his|her|my|their|an?) (?:grip|footing|balance|stirrup), put (?:\\w+ ){2}(?:through|into) (?:the|his|its), (?:dropp?ed|drops|landed|lands) on (?:him|her|me|them|top), on all fours, at a (?:dead )?run
`,
    'g',
);

/** What is only likened to the scene, or pictured, does not happen in it. */
export const LIKENESS = /\b(?:like (?:an?|the|some|he|she|it|they)|as if|as though) [^,;—]*/g;

export const NOT_DONE = wordSet(`
    had hadn't would could should might may will can must never not didn't wouldn't couldn't to if nobody almost nearly
    been being have has he'd she'd i'd they'd we'd you'd without
`);
export const BEFORE_A_NOUN = wordSet(
    'a an the his her my their its our your of that this each every another first second next last',
);

/** Phrases in which those verbs do no harm. */
export const FIGURES_OF_SPEECH = anyPhrase(
    `burst (?:out|into) (?:laugh\\w+|tears|song|giggles|applause|bloom|cry\\w+), (?:shot|threw|flashed|tossed|darted|cast) (?:\\w+ ){0,2}an? (?:\\w+ )?(?:look|glance|glare|grin|smile|wink),
    roll\\w* (?:his|her|my|their) eyes, (?:eyes|gaze|words|mind|thoughts?|heart|pulse|stomach|head|voice|face|jaw|smile|mouth|lips|cheeks|prices?|rumou?rs?|news|silence|night|darkness|rain|snow|light|sunlight|sun|shadows?|leaves|waves|thunder|clock|hair|road|path|river|years?|days?|time) (?:had |was |were )?\\w+,
    (?:it|thought|idea|reali[sz]ation|truth|smell|scent) (?:\\w+ly )?(?:hit|struck), (?:struck|strike) (?:a|up a) (?:deal|bargain|match|chord|pose|conversation),
    (?:fell|fall\\w*) (?:asleep|silent|quiet|ill|in love|into (?:step|place|a|silence|bed)), (?:ran|run\\w*) (?:a|the|his|her|my|their) (?:\\w+ )?(?:hand|fingers?|thumb|shop|inn|business|numbers|bath|eyes?), (?:ran|run\\w*) out of,
    (?:caught|catch\\w*) (?:his|her|my|their|a|the) (?:\\w+ )?(?:eye|breath|attention|glimpse|gaze|train|bus|light), caught (?:sight|up), broke (?:the silence|into a (?:grin|smile)|the news|off|bread),
    swept (?:the floor|up), punch\\w* in, (?:jump|hop|leap|sprang|spring)\\w* (?:on|onto|into|in|out of|to) (?:\\w+ )?(?:bed|bus|shower|treadmill|chair|lap|conclusions?), kick\\w* off (?:his|her|my|their), (?:threw|throws) on, (?:slamm?|snapp?)\\w* (?:the|his|her|my) (?:book|laptop|case|drawer), (?:swung|swings|slid) (?:open|shut), (?:sank|sinks|fell|falls) to (?:his|her|my) knees, (?:snapp?\\w*) (?:his|her|my) fingers, cracked a (?:smile|joke|grin), (?:dropp?\\w*|collapsed|sank|fell|flung \\w+|threw \\w+) (?:back |down )?(?:into|onto|on) (?:a|the|his|her|my) (?:\\w+ )?(?:chair|seat|bed|sofa|couch|armchair),
    (?:erupted|exploded) (?:in|into|with) (?:laughter|cheers|applause), (?:chopp?|slic|cut|hack|crush|crack|toss|roll|pound|punch|whipp?|tor|stabb?)\\w* (?:\\w+ ){0,2}(?:onions?|carrots?|bread|dough|eggs?|cake|vegetables|garlic|herbs|salad|cream|potato\\w*|firewood|apples?|cheese|envelope|button|numbers?),
    (?<!\\b(?:he|she|it) )tears(?! (?:into|through|at|it|him|her|the|his|its|free|loose)\\b), blew (?:out|on|a kiss|his nose|her nose), drove (?:home|to|back), (?:by|beside|near|before) the fire, slipp?\\w* (?:on|into|out|away|off) (?:a|his|her|my|of)`,
    'g',
);

export const SUDDENNESS = anyPhrase(
    `
    suddenly, instantly, in an instant, in a flash, split second, too (?:late|slow|fast), just in time, barely, without warning,
    blur\\w*, full (?:speed|tilt|force), with all (?:his|her|my|their) \\w+, off (?:his|her|my|their|its) feet, gave way, caved in, went down,
    went off, blew up, came down, opened fire, wildly, frantically, desperately, violently, for (?:his|her|my|their) li(?:fe|ves), out of the way,
    (?:hit|struck) the (?:ground|floor|wall|water|deck), sent (?:\\w+ ){0,3}(?:flying|sprawling|spinning|tumbling), off its hinges, (?:came|comes) (?:at|for) (?:him|her|me|them|us), (?:spat|spitting|coughed|coughing) (?:\\w+ ){0,4}blood, went for (?:his|her|my) \\w+, again and again, blindly, (?:was|were) (?:already )?on (?:him|her|me|them|us),
    (?:dropp?ed|threw \\w+) flat, landed (?:hard|badly|on (?:his|her|my|their) \\w+), already moving, (?:tore|tears|ripped|punched) (?:into|through), the force of, (?:cut|cutting|mow\\w+) (?:\\w+ )?down,
    (?:took|caught|catches|takes|hit|hits) (?:him|her|me|it|the \\w+) (?:in|across|under|behind|through|square\\w*), (?:threw|throws|thrown|knocked) (?:him|her|me|them) \\w+, (?:threw|throws|flung|hurled) \\w+self (?:sideways|flat|aside|clear|behind), with both hands, hard(?=[.,]| enough| and),
    (?:floor|ground|ceiling|roof|bridge|deck|ice) (?:dropped|gave|vanished|tilted|heaved|split|fell), (?:inches|an inch|a hair) from, where (?:\\w+ ){1,2}had been
`,
    'g',
);

/** Signs of rest, habit or recollection. */
export const CALM = anyPhrase(
    `
    slowly, gently, lightly, lazily, quietly, softly, carefully, idly, calmly, peacefully, patiently, neatly, politely, happily, cheerfully, playfully,
    always, usually, often, sometimes, used to, every (?:day|morning|night|year|evening|week|spring|summer), (?:years?|months?|weeks?|days|hours|centuries) (?:ago|later|before|earlier),
    for (?:a while|years|hours|days|a long time), remember\\w*, recall\\w*, imagin\\w+, dream\\w*, according to, legends?, stories, history, (?:mural|painting|tapestry|carving|drawing|illustration|manual|television|film|movie)s?,
    smil\\w+, laugh\\w*, chuckl\\w+, giggl\\w+, sigh\\w*, yawn\\w*, nodd\\w+, shrugg\\w+, sipp\\w+, loung\\w+, sat, lay, waited, slept, tea, coffee, breakfast, supper, dinner,
    in the distance, (?<=^the )(?:river|stream|waterfall|wind|rain|sun|surf|waves), silence, it was over, afterwards?, eventually, drift\\w*, settled, children, kids, practi[cs]\\w+, wiped, cleaned, sheathed,
    laundry, dishes, drawer, bin, bucket, pillows?, blankets?, sandwich\\w*, homework, ledger, groceries, garden, puppy, kitten
`,
    'g',
);

/** With one of these in a sentence, its beating, cracking and slicing is most likely cookery or a chore. */
export const HOUSEWORK = inflectedSet(`
    dough oven stove kitchen flour butter sugar salt egg yolk omelette pancake onion garlic carrot potato tomato
    cabbage pepper herb spice vegetable mushroom apple lemon bread loaf cheese bacon sausage steak noodle rice soup stew
    sauce broth salad cream skillet saucepan wok whisk spatula ladle bowl mortar pestle recipe firewood kindling broom
    camp campfire flint tinder tent mop rug weed anvil forge tongs trough biscuit cookie nut pie pastry jam honey sauce chicken dumpling
`);

const SOUND =
    /^(?:\W*(?:ka-?)?(?:b+o+m+|b+a+n+g+|cr+a+c+k+|cr+a+s+h+|thu+d+|thu+mp|thwack|wham|bam|clang|clank|crunch|sla+m|smash|s?w+h?o{2,}sh|swish|splat|splash|pow|snap|thunk|slash|rumble|shing|peng|puchi))+\W*$/i;

export function isSoundEffect(text: string): boolean {
    return text.length < 60 && SOUND.test(text);
}
