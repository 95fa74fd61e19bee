import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { AdBanner } from '@/components/pro/AdBanner';
import { MissingStory } from '@/components/story/MissingStory';
import { StoryDetail, StoryDetailSkeleton } from '@/components/story/StoryDetail';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useResumePoint, useStory } from '@/stores/library-queries';
import { storySettingsRoute } from '@/utils/routes';

export default function StoryScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const storyQuery = useStory(id);
    const resumePoint = useResumePoint(id);
    const insets = useSafeAreaInsets();
    const settingsButton = (
        <IconButton icon="options-outline" label="Story settings" onPress={() => router.push(storySettingsRoute(id))} />
    );

    return (
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            <Screen title="Story" headerRight={storyQuery.data && settingsButton}>
                <View className="flex-1">
                    <Loaded query={storyQuery} skeleton={<StoryDetailSkeleton />}>
                        {(story) =>
                            story ? <StoryDetail key={id} story={story} resumePoint={resumePoint} /> : <MissingStory />
                        }
                    </Loaded>
                </View>
                <AdBanner placement="story-detail" />
            </Screen>
            <MiniPlayer />
        </View>
    );
}
