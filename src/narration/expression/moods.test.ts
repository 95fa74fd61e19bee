import { expect, test } from 'vitest';

import { LABELLED_PASSAGES, MORE_PASSAGES } from '../testing/labelled-passages';
import { judgeStretches, scoreMoods, sentencesOf, wordsOf } from '../testing/narrate';

test('the labelled passages are read in their moods, and calm ones stay calm', () => {
    const { macroF1, falseExcitement } = scoreMoods([...LABELLED_PASSAGES, ...MORE_PASSAGES]);
    expect(macroF1).toBeGreaterThan(0.9);
    expect(falseExcitement).toBeLessThanOrEqual(0.03);
});

test.each([
    '{s}“Good morning! What a day!”',
    '{n}It was dark. It was cold. He sat.',
    '{n}She burst out laughing and shot him a look. The rain hammered the roof.',
    '{n}Years ago he had slain a dragon and had smashed its skull with an axe.',
    '{s}“Leave,” {n}he said, without raising his voice.',
    '{n}He whispered, {w}“Come here.”',
    '{S}“Run!” {n}she screamed. {s}“Sorry,” {n}she added calmly.',
    '{n}She thought he was late.',
    '{n}Pia smashed the biscuits, whipped the cream and slammed the oven shut. She chopped the nuts and flung them in.',
    '{n}The boys raced around the yard and threw leaves. They jumped and rolled.',
    '{a}An arrow took the boy in the arm. Garr kicked the table over and dragged him behind it.',
    '{S}“Grab the rope!” {n}Her voice echoed down the shaft.',
    '{S}“Yui! YUI!”',
    '{w}“Quiet now. They are outside.”',
    '{n}Zhao sneered.\n{i}“So you came after all.”',
    '{t}‘Why me?’ {n}he wondered.',
    '{y}You have slain a Dire Rat!\nMana Sense (Common)\nAllows the user to see mana.',
    '{n}He lowered his voice.\n{w}“It is under the bed.”',
    '{s}“Let’s get out of here and eat.”',
    '{t}Well, {n}she thought, {t}that was easy.',
    '{t}“Not again,” {n}he thought.',
    '{n}He cast [Fireball] on the stove.\n{y}[Fireball has reached level 2.]',
    '{w}“It began in spring,” {n}she whispered. {w}“We were young.\n“It ended in May.”',
    '{n}The manual showed a man thrusting and parrying. The river plunged over the cliff and thundered into a pool.',
    '{n}Rolling my neck, I let the hot water run. She stood like a wolf that lunges at a throat.',
    '{a}The hatch banged open and a man dropped on him. They crashed into the table.',
    '{a}I went over a bench, came up with a stool, and broke it across his shoulder. He staggered into the wall.',
    '{s}“Tea?” {n}she asked, as the kettle began to scream.',
    '{s}“Oh, dear,” {n}I said, as my stomach rumbled dangerously.',
    '{s}“Shut up, you are in the play too.”\n{s}“It’s my fault, I should have booked.”',
    '{s}“Help yourself! There’s loads!”\n{s}“Fire’s lit! Come and get warm!”',
    '{s}“Look! Ducklings!” {n}she cried.',
    '{n}The sign on the gate said, {s}“NO HAWKERS.”',
    '{s}“Hush, dog,” {n}he said absently.',
    '{w}“Page ninety,” {n}Ada hissed.',
    '{i}“Stand aside, fool,” {n}he hissed, {i}“or stay there.”',
    '{w}“They’re outside,” {n}she said, her voice hardly more than air.',
    '{n}I stepped close, so that the driver wouldn’t hear. {w}“It’s the blue one.”',
    '{w}“Where?” {n}he whispered.\n{w}“Under the stairs.”',
    '{i}“I waited,” {n}I say, and my voice wobbles. {i}“All night.”',
    '{i}“You sold her,” {n}Cole said. He had never been so angry.',
    '{S}“Land ho!” {n}came the cry from the masthead.',
    '{n}He had thought the bridge, at least, would hold. In thought, a day is long.',
    '{w}“Stop that,” {n}Ola said, as low as she could.',
    '{i}“They were asleep,” {n}he said hoarsely. {i}“You murdered them.”',
    '{n}He caught her wrist. {s}“Wait.”\n{a}The lock splintered. She kicked the door into his face.',
    '{t}The hatch, {n}it thought.',
    '{i}“You watched,” {n}she said, her teeth bared.',
    '{t}Oh no, {n}thinks Marnie.',
    '{t}He has seen us, {n}I thought. {t}He never misses.',
    '{y}Your Stealth has increased to 12.\n>> DESCENT IN 10 SECONDS <<\nLoot the corpse? Y/N',
])('%s', (passage) => {
    expect(judgeStretches(passage).filter(({ wanted, got }) => wanted !== got)).toEqual([]);
});

test('a scene builds and fades', () => {
    const text =
        'The inn was quiet. He ate. The door exploded. He dived and rolled. A blade slashed his arm. He kicked the man through the window. It was over. He sat. The soup was cold. He ate it anyway. Then he paid.';
    const intensities = sentencesOf(text).map(({ intensity }) => intensity);
    expect(intensities[0]).toBe(0);
    expect(intensities[5]).toBeGreaterThan(intensities[2]);
    expect(intensities[6]).toBeGreaterThan(0);
    expect(intensities[6]).toBeLessThan(intensities[5]);
    expect(intensities.at(-1)).toBe(0);
});

test.each([
    ['I said *no*, and I meant **it**.', ['no', 'it']],
    ['That is MY sword, not NASA’s or the CIA’s.', ['MY']],
    ['They sailed on the *Margin* and read *The Salt Road*.', []],
    ['*This will never work,* she thought.', []],
    ['[WARNING: LOW MANA]', []],
    ['THE TIDE turned at dusk.', []],
    ['ON THE SECOND DAY IT RAINED AGAIN', []],
])('emphasis in %s', (text, expected) => {
    expect(
        wordsOf(text)
            .filter(({ emphasis }) => emphasis)
            .map((word) => word.text),
    ).toEqual(expected);
});

test('an upright word in an italic thought is the stressed one', () => {
    const text = 'He cannot possibly mean that.';
    const marks = [
        { kind: 'italic', start: 0, end: 9 },
        { kind: 'italic', start: 19, end: 29 },
    ];
    const words = wordsOf(text, { marks });
    expect(words.every(({ mood }) => mood === 'thought')).toBe(true);
    expect(words.filter(({ emphasis }) => emphasis).map((word) => word.text)).toEqual(['possibly']);
});
