import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/shell/header-options';
import { IconButton } from '@/components/ui/IconButton';
import type { Story } from '@/models/story';
import { storyRoute } from '@/utils/routes';

/** With nothing loaded yet, it has only the way back. */
export function PlayerHeader({ loaded }: { loaded?: { story: Story; chapterTitle: string } }) {
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-row items-center gap-1 px-1 pb-1" style={{ paddingTop: insets.top + 6 }}>
            <BackButton />
            {loaded && (
                <>
                    <View className="flex-1">
                        <Text
                            testID="chapter-title"
                            role="heading"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.4}
                            className="text-center font-title text-story text-fg"
                        >
                            {loaded.chapterTitle}
                        </Text>
                        {loaded.story.title !== loaded.chapterTitle && (
                            <Text
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.4}
                                className="text-center text-caption text-muted"
                            >
                                {loaded.story.title}
                            </Text>
                        )}
                    </View>
                    <IconButton
                        icon="list"
                        label="Chapters"
                        onPress={() => router.dismissTo(storyRoute(loaded.story.id))}
                    />
                </>
            )}
        </View>
    );
}
