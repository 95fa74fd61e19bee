import { isEnglish } from '@/utils/language';

import type { Pronouncer } from './pronunciation/pronouncer';
import type { Narrator, PhraseEnd, ScriptSentence, ScriptWord } from './script';

export function createNarrator(pronouncer: Pronouncer): Narrator {
    return {
        script({ text, language }) {
            const sentences = [...text.matchAll(/[\p{L}\p{N}“"][^.!?\n]*[.!?”"]*/gu)]
                .map((match): ScriptSentence => {
                    const end = match.index + match[0].length;
                    const words = [...match[0].matchAll(/([\p{L}\p{N}'’]+)([,;.?!]?)/gu)].map((word): ScriptWord => {
                        const spelling = word[1] ?? '';
                        const phonemes = isEnglish(language) ? pronouncer.phonemesOf(spelling) : '';
                        const start = match.index + word.index;
                        return {
                            start,
                            end: start + spelling.length,
                            said: [{ spelling, phonemes }],
                            phonemes,
                            phraseEnd: word[2] as PhraseEnd,
                            mood: 'narration',
                            emphasis: false,
                            systemStart: word.index,
                        };
                    });
                    return {
                        start: match.index,
                        end,
                        spoken: match[0],
                        systemText: match[0],
                        pauseAfter: text[end] === '\n' ? 'paragraph' : 'sentence',
                        intensity: 0,
                        words,
                    };
                })
                .filter(({ words }) => words.length > 0);
            return {
                sentenceAt: (offset) => sentences.find(({ end }) => end > offset) ?? null,
                sentenceBefore: (offset) => sentences.findLast(({ end }) => end <= offset) ?? null,
            };
        },
    };
}
