import { memo, useCallback, useRef } from 'react';
import { Pressable, Text, View } from 'react-native';

import { useVisiblePlayer } from '@/hooks/use-visible-player';
import { overlaps, type TextRange } from '@/models/text-range';
import type { Block } from '@/reading/blocks';

import { HighlightedText } from './HighlightedText';

type Props = {
    text: string;
    block: Block;
    fontSize: number;
    /** Whether a system box goes on from the block above, and into the one below. */
    joinsAbove: boolean;
    joinsBelow: boolean;
    onPlayFrom(offset: number): void;
    onPronounce(term: string): void;
};

const SIZE_BY_KIND = { prose: 1, heading: 1.15, system: 0.88, sceneBreak: 1 };

/** One paragraph. It subscribes to the player by itself, so a step of the highlight redraws no other. */
export const ReadingBlock = memo(function ReadingBlock(props: Props) {
    const { text, block, fontSize, joinsAbove, joinsBelow, onPlayFrom, onPronounce } = props;
    const sentence = useVisiblePlayer((state) => (overlaps(state.sentence, block) ? state.sentence : null));
    const touchedWord = useRef<TextRange | null>(null);
    const noteTouch = useCallback((word: TextRange) => void (touchedWord.current = word), []);

    // A press from a keyboard, a screen reader or the margin touched no word.
    function takeTouchedWord(): TextRange | null {
        const word = touchedWord.current;
        touchedWord.current = null;
        return overlaps(word, block) ? word : null;
    }

    function pronounceTouchedWord() {
        const word = takeTouchedWord();
        if (word) {
            onPronounce(text.slice(word.start, word.end).replace(/['’]s$/, ''));
        }
    }

    const size = fontSize * SIZE_BY_KIND[block.kind];
    const gap = fontSize * 0.4;
    const box = `border-x border-border bg-card px-4 ${joinsAbove ? '' : 'rounded-t-card border-t pt-3'} ${joinsBelow ? 'pb-1' : 'rounded-b-card border-b pb-3'}`;
    return (
        <Pressable
            testID="paragraph"
            accessibilityHint="Plays from here"
            onPress={() => onPlayFrom((takeTouchedWord() ?? block).start)}
            onLongPress={pronounceTouchedWord}
            className="px-6"
            style={{ paddingTop: joinsAbove ? 0 : gap, paddingBottom: joinsBelow ? 0 : gap }}
        >
            {/* The tint alone is too faint to be the only cue. */}
            {sentence && (
                <View className="absolute left-2 w-[3px] rounded-full bg-accent" style={{ top: gap, bottom: gap }} />
            )}
            <View className={block.kind === 'system' ? box : ''}>
                <Text
                    role={block.kind === 'heading' ? 'heading' : undefined}
                    className="font-reading text-body select-none"
                    style={{ fontSize: size, lineHeight: Math.round(size * 1.56) }}
                >
                    <HighlightedText text={text} block={block} sentence={sentence} onTouch={noteTouch} />
                </Text>
            </View>
        </Pressable>
    );
});
