import { useEffect, useRef } from 'react';

import type { SliderProps } from './slider-props';

/** The browser's own control, which unlike the library's web version works from a keyboard and a screen reader. */
export function Slider({ label, value, valueText, colors, onSlide, onRelease }: SliderProps) {
    const input = useRef<HTMLInputElement>(null);

    useEffect(() => {
        // React's onChange fires at every move; only the DOM's own `change` marks the release.
        const element = input.current;
        const release = () => onRelease(Number(element?.value));
        element?.addEventListener('change', release);
        return () => element?.removeEventListener('change', release);
    }, [onRelease]);

    return (
        <input
            ref={input}
            type="range"
            aria-label={label}
            aria-valuetext={valueText}
            max={1}
            step="any"
            value={value}
            onChange={(event) => onSlide(Number(event.target.value))}
            style={{ width: '100%', height: 44, margin: 0, accentColor: colors.filled }}
        />
    );
}
