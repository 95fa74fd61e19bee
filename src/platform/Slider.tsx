import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';

import type { SliderProps } from './slider-props';

export function Slider({ label, value, valueText, colors, onSlide, onRelease }: SliderProps) {
    // A new `value` in mid-drag would pull the thumb from under the finger.
    const [heldValue, setHeldValue] = useState<number | null>(null);
    return (
        <NativeSlider
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            style={{ height: 44 }}
            tapToSeek
            value={heldValue ?? value}
            minimumTrackTintColor={colors.filled}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.filled}
            onSlidingStart={() => setHeldValue(value)}
            // A screen reader changes the value without ever starting or ending a drag.
            onValueChange={heldValue === null ? onRelease : onSlide}
            onSlidingComplete={(released) => {
                setHeldValue(null);
                onRelease(released);
            }}
        />
    );
}
