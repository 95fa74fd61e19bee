import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Pulse } from '@/components/ui/Pulse';
import { AMBIENT_COLORS } from '@/styles/palette';

const { absoluteFill } = StyleSheet;

/** Only an opacity changes, which a phone animates without waking JavaScript. */
export function SlowGradient() {
    return (
        <>
            <LinearGradient
                colors={AMBIENT_COLORS.dusk}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={absoluteFill}
            />
            <Pulse from={0} to={1} duration={12_000} style={absoluteFill}>
                <LinearGradient
                    colors={AMBIENT_COLORS.tide}
                    start={{ x: 1, y: 0 }}
                    end={{ x: 0, y: 1 }}
                    style={absoluteFill}
                />
            </Pulse>
        </>
    );
}
