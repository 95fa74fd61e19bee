import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SKIP_SECONDS } from '@/playback/devices';
import { player } from '@/runtime/player';

export function SkipButton({ direction }: { direction: 'Back' | 'Forward' }) {
    const sign = direction === 'Back' ? -1 : 1;
    return (
        <Pressable
            role="button"
            aria-label={`${direction} ${SKIP_SECONDS} seconds`}
            onPress={() => player.skip(sign * SKIP_SECONDS)}
            className="size-[48px] items-center justify-center rounded-full active:bg-pressed"
        >
            <View style={{ transform: [{ scaleX: sign }, { translateY: -2.5 }] }}>
                <Icon name="refresh-outline" size={40} />
            </View>
            <Text allowFontScaling={false} className="absolute text-[11px] font-bold text-fg">
                {SKIP_SECONDS}
            </Text>
        </Pressable>
    );
}
