import type { Credit } from '@/models/credit';

/** What the app ships that is not a package. scripts/list-licences.ts finds the packages. */
export const DATA_CREDITS: Credit[] = [
    {
        name: 'Kristin, John and Linda',
        licence: 'Public domain',
        text: 'The neural voices are Piper models that Bryce Beattie trained on recordings from LibriVox and the LJ Speech data set, and placed in the public domain.',
    },
    {
        name: 'CMU Pronouncing Dictionary',
        licence: 'BSD-2-Clause',
        text: 'English pronunciations come from the CMU Pronouncing Dictionary, copyright Carnegie Mellon University.',
    },
    {
        name: 'Wikipedia Homograph Data',
        licence: 'Apache-2.0',
        text: 'Heteronyms are read by a model trained on the labelled sentences that Kyle Gorman, Gleb Mazovetskiy and Vitaly Nikolaev published at Google.',
    },
    {
        name: 'Ionicons',
        licence: 'MIT',
        text: 'The icons are Ionicons, copyright Ionic.',
    },
];
