import { router } from 'expo-router';
import { View } from 'react-native';

import { StoryCardSkeleton } from '@/components/library/StoryCard';
import { StoryList } from '@/components/library/StoryList';
import { AdBanner } from '@/components/pro/AdBanner';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useShelves, useStories } from '@/stores/library-queries';

const SKELETON = (
    <View className="px-4 pt-14">
        <StoryCardSkeleton />
        <StoryCardSkeleton />
        <StoryCardSkeleton />
    </View>
);

export default function LibraryScreen() {
    const storiesQuery = useStories();
    const shelvesQuery = useShelves();
    return (
        <Screen>
            <View className="flex-1">
                <Loaded query={storiesQuery} skeleton={SKELETON}>
                    {(stories) => (
                        <Loaded query={shelvesQuery} skeleton={SKELETON}>
                            {(shelves) => <StoryList stories={stories} shelves={shelves} />}
                        </Loaded>
                    )}
                </Loaded>
                <FloatingButton label="Add a story" onPress={() => router.push('/import')} />
            </View>
            <AdBanner placement="library" />
        </Screen>
    );
}
