/**
 * Model-written and model-labelled passages. A stretch starts at its label: {n} narration, {a} action, {s} speech,
 * {i} intense, {S} shout, {w} whisper, {t} thought, {y} system. Stars are italics.
 */
export const LABELLED_PASSAGES = [
    `{n}The ferry was late, as it was most Thursdays. Ines had brought a book and did not open it.
{s}‘You came,’ {n}said Tom. {s}‘I wasn’t sure you would.’
{i}‘Eleven years, Tom. Eleven years I set a place for you, and you couldn’t pick up a telephone.’ {n}Her hands would not keep still. {i}‘Mum asked for you at the end. She kept on asking.’
{n}He looked at the water. A gull struck the surface and came up with nothing.
{w}‘I know,’ {n}he said, so low that she nearly lost it in the engines.
{S}‘All aboard for Skerry!’ {n}the deckhand bawled. {S}‘Mind the gap there!’
{t}*Say something. Anything.*
{s}‘There’s a tea bar on board,’ {n}she said.`,
    `{y}[Dungeon entered: Sunken Granary]
{y}Recommended level: 14
{n}Pell read the notice twice and tightened his straps. He had killed plenty of rats in his time, and had been bitten by most of them.
{s}“Stay behind me, and try not to touch anything shiny!” {n}Oda said with a grin.
{a}The floor dropped out. Pell caught the edge with one hand, lost it, and landed hard on a slope of wet grain. Something long and pale came up out of it, mouth first. He got his buckler in the way and the force of it threw him across the pit.
{S}“Oda! The rope!”
{a}She was already moving. Her spear took the worm behind the head and pinned it to a beam.
{y}<Granary Worm slain. 140 XP awarded.>
{t}I am never listening to her again, {n}Pell thought. {t}Not once.
{s}“That was fun! Shall we do the next one?”`,
    `{n}Elder Mo stroked his beard. Three hundred years ago he had shattered a mountain with a single palm, and he liked people to remember it.
{s}"The pill is of middling quality," {n}he said. {s}"Who refined it?"
{t}'This old fox is testing me.' {n}Yun Che lowered his eyes.
{i}"A mere servant dares to lie to this seat?" {n}The elder's face darkened. {i}"I will cripple your cultivation and throw you to the dogs."
{a}His sleeve flicked. A gale tore across the hall, ripping the doors from their hinges. Yun Che was sent flying, and crashed through two pillars before he coughed up a mouthful of blood.
{S}"Stop!" {n}A voice thundered from the sky. {S}"Who dares harm my disciple!"
{w}"It's the Sect Master," {n}someone breathed.
{y}[Ding! Host has survived a Nascent Soul strike. Reward: 500 points.]`,
    `{n}We had the lights off by ten. The house ticked and settled the way old houses do.
{w}“Did you hear that?” {n}Josie’s mouth was right against my ear.
{w}“It’s the pipes,” {n}I whispered back.
{w}“Pipes don’t use the stairs.”
{n}I counted the steps. There were thirteen, and it took its time over each of them.
{i}“Oh God. Oh God, it’s got Dad’s voice. Make it stop, please make it stop.”
{a}The door burst inward. I grabbed her wrist and we went out the window, slid down the porch roof and hit the lawn running. Glass rained behind us.
{S}“The car! Get to the car!”
{n}By dawn we were two counties away, eating crackers in a parking lot.`,
    `{n}Club activities had been cancelled, so naturally everyone was in the club room.
{s}“Senpai! Look, look! I made cookies!”
{s}“Those are charcoal briquettes.”
{s}“How mean! I followed the recipe and everything!”
{t}(If I eat one, I will die. If I don't, she will cry.)
{n}I picked the smallest. It broke a little like slate.
{S}“WATER!”
{w}“He’s braver than he looks,” {n}the president murmured behind her fan.
{s}“I’ll kill you if you tell her,” {n}I said, laughing in spite of myself.`,
    `{n}The *Patient Margin* had been coasting for nine days, and the bridge crew had run out of card games.
{y}WARNING: HULL BREACH ON DECK 4
{a}The first round punched through the galley. The deck bucked, and Reyes was thrown into the console. She hauled herself up and slapped the thruster release as a second volley raked the stern.
{S}“Seal it!” {n}she yelled over the alarms. {S}“Seal it now!”
{i}“There are six people in there,” {n}Okoye said. His voice had gone flat and hard. {i}“You close that door and you’re murdering them.”
{t}*He's right,* {n}she thought, and pressed the key.
{n}Afterward there was paperwork. There was a form for each of them, and she filled them in by hand.
{s}“Coffee, Captain?”`,
    `{s}— Is it far? {n}the boy asked.
{s}— Two days, if the weather holds, {n}said his uncle.
{n}The road ran along the river and then fell away toward the salt flats. They stopped at noon and cut the bread on a stone.
{w}— Keep your head down and say nothing, {n}his uncle muttered.
{S}— You there! Halt! {n}the sentry shouted.
{a}The mule reared. The cart went over, barrels bounding down the bank, and the boy leapt clear as a wheel smashed against the milestone.
{i}— If you have hurt him I will bury you here, {n}his uncle snarled.`,
    `{n}Harriet had been staring at the same essay for an hour. The common room fire had burned low.
{s}"You *could* just ask him," {n}Wren pointed out.
{s}"I could also jump in the lake."
{t}Why does she always have to be right? {n}Harriet wondered.
{i}"You read my letters." {n}Cal stood in the doorway, white with fury. {i}"They were private. They were the only thing I had left of her."
{i}"Cal, I didn't mean to, I swear—"
{S}"I DON'T CARE!"
{a}He whipped out his wand. Harriet dived behind the sofa as a jet of red light blasted the lamp to pieces. She rolled, came up on one knee and fired back.
{n}Professor Amory gave them both a month of detention. The lamp was never replaced.`,
    `{n}Marcus runs the numbers again. The bakery is losing forty dollars a day, which is an improvement.
{s}"We sold out of the lemon ones!" {n}Dee calls from the front. {s}"All of them!"
{n}He throws the ledger in a drawer and rolls out the dough. He punches it down, cuts it in eight, and tosses the scraps in the bin.
{i}"Open the register," {n}the man says. There is a gun in his hand. {i}"Do it, or I put a hole in her."
{a}Marcus swings the tray. It catches the man across the jaw and the gun goes off, blowing out the display case. They go down together, clawing at each other on the tiles.
{S}"Somebody call the police!"
{t}*So this is how it ends. Covered in flour.*`,
    `{y}Name: Brannoch
{y}Class: Hedge Knight (Rare)
{y}Strength: 18
{n}It was not much to show for a winter's work. He dismissed the screen, and cast [Mend] on his boot.
{s}“Three silver,” {n}said the smith. {s}“And that’s robbing myself.”
{s}“Three! For a horseshoe!”
{n}They settled on two. In the yard some children were fighting a war with sticks, and he stopped to watch them for a while.
{a}An arrow thudded into the post beside his head. He dropped flat. Two more hissed over him, and then the riders were through the gate, cutting down anyone in reach.
{S}“Inside! All of you, inside!”
{w}“Not a sound,” {n}he told the smallest, barely moving his lips.
{y}Quest accepted: Hold the Smithy`,
    `{n}The hospital corridor smelled of floor polish. Someone had left a balloon tied to a chair.
{s}“Are you family?” {n}the nurse asked quietly.
{i}“She was fine this morning. She was *fine*. I only went out for milk.” {n}He was crying now and didn’t seem to know it. {i}“Why didn’t I stay?”
{n}The truth hit him slowly, over several days. He broke the news to her sister, and he cancelled the papers.
{t}You should eat something, {n}he told himself.
{s}“Grandad! You came!” {n}Millie ran up the path and threw her arms around him.
{w}“Don’t tell your mother,” {n}he said in her ear, and slipped her a toffee.`,
    `{n}The duel was set for dawn, and dawn was taking its time.
{s}“You may still apologise,” {n}said the Viscount.
{i}“You sold my sister to pay a card debt. There is no hole deep enough to hide you from me.”
{a}Steel rang. Aldous gave ground, turned one thrust, then another, and felt the third open his sleeve. He stepped inside the fourth and drove his hilt into the Viscount’s mouth.
{a}*Crack!*
{S}“Enough!” {n}cried the surgeon. {S}“Gentlemen, enough!”
{t}*Not nearly,* {n}thought Aldous.
{n}The grass was wet. A lark had started up somewhere. He found that he was hungry.
{w}“The constables,” {n}his second said in an undertone. {w}“By the gate. Walk, don’t run.”`,
];

export const MORE_PASSAGES = [
    `{n}Rain had closed the pass, so the caravan wintered at Dunmarrow. There was one inn and it had one song.
{s}“Is there anything that isn’t turnip?” {n}Sefa asked.
{s}“There’s swede!” {n}the girl offered.
{a}The shutters exploded. A wolf as tall as a pony landed on the long table and skidded down it through the bowls. Sefa tipped her bench over, snatched up the poker and swung for its eyes.
{S}“Bar the door! There’s more of them!”
{i}“Don’t you die on me, Corin. Don’t you dare. You promised her.”
{t}*Too much blood,* {n}she thought.
{n}It was nearly noon before anyone thought of the horses.`,
    `{y}【Tutorial complete. Please select a class.】
{n}Min-jun scrolled through the list. Most of it was greyed out.
{t}‘Porter? Seriously?’
{s}“Hyung, what did you get? I got Archer!”
{s}“Something practical,” {n}he said.
{w}“Don’t look now,” {n}Hana said, lowering her voice, {w}“but the man by the pillar has a red name.”
{a}The man blurred. A dagger sliced the air where Min-jun’s neck had been. He stumbled back, tripped over his pack, and kicked out blindly with both feet.
{y}[You have taken 12 damage.]
{i}“Hand over the key,” {n}the man said coldly, {i}“and I’ll make it quick.”
{S}“Over here! Guards!”`,
    `{n}Aunt Philippa received us in the conservatory, among the ferns. She had buried two husbands and was said to be considering a third.
{s}‘How thin you’ve got! Have a scone.’
{s}‘We’ve come about the will,’ {n}said Gerald.
{i}‘You will get nothing,’ {n}she said, and her voice shook. {i}‘You left him lying on those stairs all night. I heard him calling.’
{w}‘She can’t know that,’ {n}Gerald muttered.
{t}But she does, {n}I thought, {t}and now so do I.
{n}The clock struck four. A maid came in and cut the cake.
{S}‘GET OUT OF MY HOUSE!’`,
    `{n}The simulator smelled of other people's nerves. Tamsin had crashed it eleven times that term.
{s}"Today's the day!" {n}Bex said cheerfully. {s}"I can feel it!"
{y}> PROXIMITY ALERT
{a}The canyon wall filled the screen. Tamsin hauled on the stick and the ship slewed sideways, clipping a spire. A wing sheared off. They spun, and the harness bit into her shoulders.
{S}"Pull up, pull up!" {n}Bex screamed.
{n}The lights came on. The instructor wrote something down, and then underlined it.
{w}"Is he smiling?" {n}Bex whispered.
{w}"That's just his face."
{t}*Twelve,* {n}Tamsin thought gloomily.`,
    `{n}Lady Su poured the tea herself, which meant that someone was in disgrace.
{s}“The plum trees are early this year.”
{i}“You poisoned my son.” {n}The general’s fist closed on the cup until it cracked. {i}“I will see your whole clan kneel at the execution ground.”
{t}He has no proof, {n}she told herself. {t}He is guessing.
{a}He overturned the table and lunged. Her maid threw herself between them, and a hairpin flashed. The general staggered, clutching his neck, and toppled through the paper screen.
{S}“Assassin! Protect the general!”
{w}“The back gate, my lady. Quickly,” {n}the maid hissed in her ear.
{n}Snow had begun to fall on the courtyard.`,
    `{n}I got to the diner at six and took the booth with the good spring.
{s}“Well, look who’s alive!” {n}Dot said. {s}“The usual?”
{n}My brother came in at ten past. He had shaved, which worried me.
{i}“They’ve got Annie. They took her right out of the yard, Ray. I don’t know what to do, I don’t know what to do.”
{s}“Sit down and start at the beginning,” {n}I said gently.
{a}The window came in. I dragged him to the floor as bullets chewed through the counter and the pie case burst over us. Tires shrieked outside.
{S}“Everybody stay down!”
{t}*Two shooters, one car.*
{y}[Perception has increased to 9]`,
];
