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
            <View className="items-center" style={{ transform: [{ scaleX: sign }] }}>
                <View
                    className="size-[30px] rounded-full border-2 border-fg"
                    style={{ borderTopColor: 'transparent', transform: [{ rotate: '45deg' }] }}
                />
                <View className="absolute -top-[6px] left-[10px]">
                    <Icon name="caret-forward" size={14} />
                </View>
            </View>
            <Text allowFontScaling={false} className="absolute text-caption font-bold text-fg">
                {SKIP_SECONDS}
            </Text>
        </Pressable>
    );
}
