import type { PhraseEnd, ScriptWord } from '@/narration/script';

import { startsWithVowel } from './british-symbols';
import { wordSymbols } from './word-symbols';

/** One spoken word. A written token such as "120" has several, all with its `wordIndex`. */
export type Piece = { wordIndex: number; spelling: string; symbols: string; phraseEnd: PhraseEnd };

/** `from` and `to` are indexes into the phrase's symbols. */
export type PlacedPiece = Piece & { from: number; to: number };

/** What is said in one breath, and so in one pass of the encoder. */
export type Phrase = { symbols: string; pieces: PlacedPiece[] };

/** About 11 seconds. The voices were not trained on more, and attention's memory grows with the square of it. */
export const MAX_PHRASE_SYMBOLS = 200;
const MAX_PIECE_SYMBOLS = 60;
const PIECE_PARTS = new RegExp(`.{1,${MAX_PIECE_SYMBOLS}}`, 'g');

const MARKS: Record<PhraseEnd, string> = {
    '': '',
    ',': ',',
    ';': ';',
    '.': '.',
    '?': '?',
    '!': '!',
    '…': ',',
    '—': ',',
};
const BREAK_WORTH: Record<PhraseEnd, number> = { '': 0, ',': 2, '—': 2.5, '…': 2.5, ';': 3, '.': 3, '?': 3, '!': 3 };
const OPENS_CLAUSE = /^(and|but|or|because|while|when|which|who|that|until|before|after|though|although|as|if|so)$/i;

function piecesOf(words: readonly ScriptWord[]): Piece[] {
    const spoken: { wordIndex: number; said: ScriptWord['said'][number]; phraseEnd: PhraseEnd }[] = [];
    words.forEach(({ said, phraseEnd }, wordIndex) => {
        said.filter(({ phonemes }) => phonemes).forEach((word) =>
            spoken.push({ wordIndex, said: word, phraseEnd: '' }),
        );
        // A silent token hands its punctuation to the word before it.
        const last = spoken[spoken.length - 1];
        if (last && phraseEnd) {
            last.phraseEnd = phraseEnd;
        }
    });

    return spoken.flatMap(({ wordIndex, said, phraseEnd }, index) => {
        const next = spoken[index + 1];
        const symbols = wordSymbols(said, {
            isEmphasised: words[wordIndex]!.emphasis,
            startsPhrase: spoken[index - 1]?.phraseEnd !== '',
            endsPhrase: phraseEnd !== '' || !next,
            beforeVowel: phraseEnd === '' && next !== undefined && startsWithVowel(next.said),
        });
        const parts = symbols.match(PIECE_PARTS) ?? [];
        return parts.map((part, partIndex) => ({
            wordIndex,
            spelling: said.spelling,
            symbols: part,
            phraseEnd: partIndex === parts.length - 1 ? phraseEnd : '',
        }));
    });
}

/** Where the phrase that starts at `first` ends: with the sentence if that fits, else at the best break that does. */
function phraseLimit(pieces: Piece[], first: number): number {
    let best = { limit: first + 1, worth: -Infinity };
    let length = 0;
    for (let index = first; index < pieces.length; index++) {
        const piece = pieces[index]!;
        length += piece.symbols.length + MARKS[piece.phraseEnd].length + 1;
        if (length > MAX_PHRASE_SYMBOLS) {
            return best.limit;
        }
        // The model has no symbol for trailing off, so the silence after it has to be our own.
        if (piece.phraseEnd === '…') {
            return index + 1;
        }
        const opensClause = OPENS_CLAUSE.test(pieces[index + 1]?.spelling ?? '');
        const leavesScrap = index - first < 3 || pieces.length - index <= 4;
        const worth =
            BREAK_WORTH[piece.phraseEnd] + Number(opensClause) + length / MAX_PHRASE_SYMBOLS - 3 * Number(leavesScrap);
        if (worth > best.worth) {
            best = { limit: index + 1, worth };
        }
    }
    return pieces.length;
}

function closingMark(phraseEnd: PhraseEnd, endsSentence: boolean): string {
    if (endsSentence && (phraseEnd === '' || phraseEnd === '…')) {
        return '.';
    }
    return MARKS[phraseEnd] || ',';
}

/** A sentence's words as the voices' symbols. It is one phrase unless it trails off or is too long for one breath. */
export function phrasesOf(words: readonly ScriptWord[]): Phrase[] {
    const phrases: Phrase[] = [];
    const pieces = piecesOf(words);
    for (let first = 0; first < pieces.length;) {
        const limit = phraseLimit(pieces, first);
        let symbols = '';
        const placed = pieces.slice(first, limit).map((piece, index) => {
            const from = symbols.length;
            const isLast = first + index === limit - 1;
            symbols +=
                piece.symbols +
                (isLast ? closingMark(piece.phraseEnd, limit === pieces.length) : `${MARKS[piece.phraseEnd]} `);
            return { ...piece, from, to: from + piece.symbols.length };
        });
        phrases.push({ symbols, pieces: placed });
        first = limit;
    }
    return phrases;
}
