import { memo } from 'react';
import { Platform, Text } from 'react-native';

import type { TextRange } from '@/models/text-range';

type Props = {
    text: string;
    wordStart: number;
    wordEnd: number;
    fontFamily: string | undefined;
    color: string | undefined;
    onTouch(word: TextRange): void;
};

// A word only reports the touch, and its paragraph takes the press: with onPress, a screen reader would call each a link.
const TOUCH_EVENT = Platform.OS === 'web' ? 'onPointerDown' : 'onTouchStart';

export const TextRun = memo(function TextRun({ text, wordStart, wordEnd, fontFamily, color, onTouch }: Props) {
    const touch = { [TOUCH_EVENT]: () => onTouch({ start: wordStart, end: wordEnd }) };
    return (
        <Text {...touch} style={{ fontFamily, color }}>
            {text}
        </Text>
    );
});
