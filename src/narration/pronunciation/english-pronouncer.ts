import letterToSoundTable from '@/generated/pronunciation/letter-to-sound.json';
import lexiconTable from '@/generated/pronunciation/lexicon.json';

import { createHeteronymResolver } from './heteronyms/resolver';
import heteronymModel from './heteronyms/trained-model.json';
import { createLetterToSound } from './letter-to-sound';
import { openLexicon } from './lexicon';
import { createPhoneticReader } from './phonetic-field';
import type { Pronouncer } from './pronouncer';
import { respell } from './respell';
import { createWordSounds } from './word-sounds';

export function createEnglishPronouncer(): Pronouncer {
    const lexicon = openLexicon(lexiconTable);
    const soundOf = createWordSounds(lexicon, createLetterToSound(letterToSoundTable));
    const phonemesOf = (word: string) => soundOf(word).phonemes;
    return {
        phonemesOf,
        isKnown: (word) => soundOf(word).source === 'lexicon',
        respellingOf: (word) => (soundOf(word).source === 'foreign' ? respell(phonemesOf(word)) : null),
        heteronymAt: createHeteronymResolver(heteronymModel, lexicon),
        readPhonetic: createPhoneticReader(lexicon, phonemesOf),
    };
}
