import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../scripts/paths';

export type SampleChapter = { title: string; body: string; note?: string };

export type Serial = {
    slug: string;
    title: string;
    description: string;
    language: 'en' | 'fr';
    chapters: SampleChapter[];
};

function savedChapters(slug: string, chapters: Omit<SampleChapter, 'body'>[]): SampleChapter[] {
    return chapters.map((chapter, index) => ({
        ...chapter,
        body: readFileSync(join(PROJECT_ROOT, 'sample-site', 'stories', slug, `${index + 1}.html`), 'utf8'),
    }));
}

const ROOMS = ['library', 'orchard', 'ballroom', 'foundry', 'chapel', 'market', 'aviary'];
const KEEPERS = ['a clerk made of paper', 'a patient wolf', 'two quarrelling statues', 'a very old bee', 'a choir'];
const TOLLS = ['a secret', 'a button', 'the name of her first dog', 'an hour of sleep'];

function towerFloor(floor: number): SampleChapter {
    const pick = (choices: string[]) => choices[floor % choices.length];
    const paragraphs = [
        `Floor ${floor} of the tower was one enormous ${pick(ROOMS)}. Pell stopped on the landing to get her breath, and wrote the number on her sleeve so that she would not lose count.`,
        `The way up was kept by ${pick(KEEPERS)}, and the price of the stairs was ${pick(TOLLS)}. She thought about it for as long as seemed polite, and then she paid.`,
        '“Is it much further?” she asked.',
        'Nobody on any floor had ever answered that question. She tightened her laces, picked up her bag and went on climbing.',
    ];
    return { title: `Chapter ${floor}: Floor ${floor}`, body: paragraphs.map((text) => `<p>${text}</p>`).join('\n') };
}

export const SERIALS: Serial[] = [
    {
        slug: 'lantern-road',
        title: 'The Lantern Road',
        description: 'Three short chapters of action and dialogue',
        language: 'en',
        chapters: savedChapters('lantern-road', [
            { title: 'Chapter 1: The Last Ferry', note: 'Thank you for reading. New chapters come out on Fridays.' },
            { title: 'Chapter 2: The Toll House' },
            { title: 'Chapter 3: The Beacon', note: 'That is the end of the first arc.' },
        ]),
    },
    {
        slug: 'long-stair',
        title: 'The Long Stair',
        description: 'A generated serial of 120 chapters',
        language: 'en',
        chapters: Array.from({ length: 120 }, (_, index) => towerFloor(index + 1)),
    },
    {
        slug: 'le-phare',
        title: 'Le Phare éteint',
        description: 'A French story, read by a system voice',
        language: 'fr',
        chapters: savedChapters('le-phare', [{ title: 'Chapitre 1 : La baie' }, { title: 'Chapitre 2 : Le gardien' }]),
    },
];
