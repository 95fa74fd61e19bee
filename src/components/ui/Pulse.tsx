import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/platform/reduced-motion';

type Props = { from: number; to: number; duration: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades between two opacities and back, for ever. It holds still for a listener who has asked for less motion. */
export function Pulse({ from, to, duration, style, children }: Props) {
    const [opacity] = useState(() => new Animated.Value(from));
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        if (isMotionReduced) {
            return;
        }
        const fade = (toValue: number) =>
            Animated.timing(opacity, {
                toValue,
                duration,
                isInteraction: false,
                useNativeDriver: Platform.OS !== 'web',
            });
        const loop = Animated.loop(Animated.sequence([fade(to), fade(from)]));
        loop.start();
        return () => loop.stop();
    }, [opacity, from, to, duration, isMotionReduced]);

    return (
        <Animated.View aria-hidden style={[style, { opacity }]}>
            {children}
        </Animated.View>
    );
}
