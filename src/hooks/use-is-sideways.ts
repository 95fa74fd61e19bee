import { useWindowDimensions } from 'react-native';

/** Whether the window is like a phone on its side: short of height, with width to spare. */
export function useIsSideways(): boolean {
    const { width, height } = useWindowDimensions();
    return height < 500 && width >= 560;
}
