import { Redirect, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AmbientControl } from '@/components/ambient/AmbientControl';
import { SlowGradient } from '@/components/ambient/SlowGradient';
import { goBack } from '@/components/shell/go-back';
import { Icon } from '@/components/ui/Icon';
import { useKeepScreenOn } from '@/hooks/use-keep-screen-on';
import { usePlayer } from '@/hooks/use-player';
import { useStartStore } from '@/runtime/start';
import { AMBIENT_COLORS } from '@/styles/palette';

export default function AmbientScreen() {
    const storyTitle = usePlayer((state) => state.story?.title);
    const isReopeningStory = useStartStore((state) => state.isReopeningStory);
    const insets = useSafeAreaInsets();
    useKeepScreenOn(true);

    if (storyTitle === undefined && !isReopeningStory) {
        return <Redirect href="/" />;
    }
    return (
        <View className="flex-1">
            <Stack.Screen options={{ title: 'Ambient', headerShown: false, animation: 'fade' }} />
            <StatusBar style="light" />
            <SlowGradient />
            {storyTitle !== undefined && <AmbientControl storyTitle={storyTitle} />}
            <Pressable
                role="button"
                onPress={goBack}
                className="absolute min-h-touch flex-row items-center gap-1.5 rounded-full pr-5 pl-4 active:opacity-60"
                style={{ top: insets.top + 14, left: insets.left + 14, backgroundColor: AMBIENT_COLORS.control }}
            >
                <Icon name="close" color="on-accent" />
                <Text className="text-label font-semibold text-on-accent">Exit</Text>
            </Pressable>
        </View>
    );
}
