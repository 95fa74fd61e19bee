import { wordMap, wordSet } from '../text/vocabulary';

/** What a status box's short forms are said as. */
export const STATS = wordMap(`
    str:strength, dex:dexterity, agi:agility, agl:agility, vit:vitality, int:intelligence, wis:wisdom, cha:charisma,
    chr:charisma, con:constitution, end:endurance, per:perception, luk:luck, lck:luck, luc:luck, atk:attack, def:defense,
    spd:speed, res:resistance, mag:magic, sta:stamina, stm:stamina, spi:spirit, spr:spirit, wil:willpower, eva:evasion,
    acc:accuracy, exp:experience, matk:magic attack, mdef:magic defense, patk:physical attack, pdef:physical defense,
    dur:durability
`);

/** Short forms that are also words or names, and so are stats only beside a number. */
export const STATS_NEEDING_NUMBER = wordSet('con end per luc res mag sta wil eva acc cha spi dur');

const GAUGES =
    'hp|mp|sp|xp|ap|ep|pp|exp|health|mana|stamina|energy|qi|experience|durability|progress|level|lv|points?|score|uses|charges|slots|ammo|shield';

/** Text that ends with the name of something measured, so that the number after it is a quantity. */
export const ENDS_WITH_GAUGE = new RegExp(String.raw`(?:\b(?:${GAUGES})\.?\W{0,3}|[:|] ?|[[(])$`, 'i');
export const STARTS_WITH_GAUGE = new RegExp(String.raw`^ ?(?:${GAUGES})\b`, 'i');
