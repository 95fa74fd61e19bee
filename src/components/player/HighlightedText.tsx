import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useVisiblePlayer } from '@/hooks/use-visible-player';
import { overlaps, type TextRange } from '@/models/text-range';
import type { Block } from '@/reading/blocks';
import { findRuns, type Run } from '@/reading/runs';

import { TextRun } from './TextRun';

type Props = { text: string; block: Block; sentence: TextRange | null; onTouch(word: TextRange): void };

function fontOf({ italic, bold }: Run, block: Block): string {
    return `Literata_${bold || block.kind === 'heading' ? '600SemiBold' : '400Regular'}${italic ? '_Italic' : ''}`;
}

/** Draws `runs`, with those inside `range` handed to `wrap`. */
function around(runs: Run[], range: TextRange | null, draw: (run: Run) => ReactNode, wrap: (runs: Run[]) => ReactNode) {
    if (!range) {
        return runs.map(draw);
    }
    return [
        ...runs.filter((run) => run.end <= range.start).map(draw),
        wrap(runs.filter((run) => overlaps(range, run))),
        ...runs.filter((run) => run.start >= range.end).map(draw),
    ];
}

/** A block's words, with the spoken sentence tinted and the spoken word darker. */
export function HighlightedText({ text, block, sentence, onTouch }: Props) {
    const { colors } = useTheme();
    const word = useVisiblePlayer((state) => (overlaps(state.word, block) ? state.word : null));

    const draw = (run: Run) => (
        <TextRun
            key={run.start - block.start}
            text={text.slice(run.start, run.end)}
            wordStart={run.word.start}
            wordEnd={run.word.end}
            fontFamily={fontOf(run, block)}
            color={run.unspoken && !overlaps(sentence, run) ? colors.muted : undefined}
            onTouch={onTouch}
        />
    );
    const drawWord = (runs: Run[]) => (
        <Text key="word" testID="spoken-word" style={{ backgroundColor: colors['highlight-word'] }}>
            {runs.map(draw)}
        </Text>
    );
    const drawSentence = (runs: Run[]) => (
        <Text key="sentence" testID="spoken-sentence" style={{ backgroundColor: colors.highlight, color: colors.fg }}>
            {around(runs, word, draw, drawWord)}
        </Text>
    );

    return around(findRuns(text, block, [sentence, word]), sentence, draw, drawSentence);
}
