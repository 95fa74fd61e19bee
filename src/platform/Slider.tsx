import NativeSlider from '@react-native-community/slider';
import { useRef } from 'react';

import type { SliderProps } from './slider-props';

export function Slider({ label, value, valueText, colors, onSlide, onRelease }: SliderProps) {
    // Not state: a tap sends its start, change and end before React can draw again.
    const isHeld = useRef(false);
    return (
        <NativeSlider
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            style={{ height: 44 }}
            tapToSeek
            // Android would have only 128 stops, minutes apart in a long chapter.
            step={0.001}
            value={value}
            minimumTrackTintColor={colors.filled}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.filled}
            onSlidingStart={() => void (isHeld.current = true)}
            // A screen reader changes the value without ever starting or ending a drag.
            onValueChange={(changed) => (isHeld.current ? onSlide(changed) : onRelease(changed))}
            onSlidingComplete={(released) => {
                isHeld.current = false;
                onRelease(released);
            }}
        />
    );
}
