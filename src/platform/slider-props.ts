export type SliderProps = {
    label: string;
    /** From 0 to 1. */
    value: number;
    /** What a screen reader says for `value`. */
    valueText: string;
    colors: { filled: string; track: string };
    onSlide(value: number): void;
    onRelease(value: number): void;
};
