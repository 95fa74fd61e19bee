import { useWindowDimensions } from 'react-native';

/** Whether the window holds few lines: a small phone, or large text. */
export function useIsShort(): boolean {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < 700;
}
