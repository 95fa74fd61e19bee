import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsPlaying, usePlayer } from '@/hooks/use-player';
import { player } from '@/runtime/player';
import { AMBIENT_COLORS } from '@/styles/palette';

/** The whole screen is the one button. The words lie over it, so that a screen reader finds them as text. */
export function AmbientControl({ storyTitle }: { storyTitle: string }) {
    const chapterTitle = usePlayer((state) => state.chapter?.title);
    const error = usePlayer((state) => state.error);
    const isOn = useIsPlaying();
    const action = isOn ? 'Pause' : 'Play';

    return (
        <>
            <Pressable
                role="button"
                aria-label={action}
                onPress={() => player.toggle()}
                className="absolute inset-0 active:bg-scrim"
            />
            <View
                className="flex-1 items-center justify-center gap-12 px-8 select-none"
                style={{ pointerEvents: 'none' }}
            >
                <View className="max-w-page gap-3">
                    <Text
                        numberOfLines={4}
                        maxFontSizeMultiplier={1.3}
                        className="text-center font-title text-display text-on-accent"
                    >
                        {storyTitle}
                    </Text>
                    <Text numberOfLines={2} className="text-center text-title text-on-accent opacity-80">
                        {chapterTitle}
                    </Text>
                </View>
                <View className="items-center gap-4">
                    <View
                        className="size-28 items-center justify-center rounded-full"
                        style={{ backgroundColor: AMBIENT_COLORS.control }}
                    >
                        <Icon name={isOn ? 'pause' : 'play'} size={42} color="on-accent" />
                    </View>
                    <Text className="text-center text-detail text-on-accent opacity-70">
                        {error ?? `Tap anywhere to ${action.toLowerCase()}`}
                    </Text>
                </View>
            </View>
        </>
    );
}
