import { useLocalSearchParams } from 'expo-router';

import { MissingStory } from '@/components/story/MissingStory';
import { StorySettings } from '@/components/story/StorySettings';
import { FormScreen } from '@/components/ui/FormScreen';
import { Loaded } from '@/components/ui/Loaded';
import { useStory } from '@/stores/library-queries';

export default function StorySettingsScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const storyQuery = useStory(id);
    return (
        <FormScreen title="Story Settings">
            <Loaded query={storyQuery}>
                {(story) => (story ? <StorySettings story={story} /> : <MissingStory />)}
            </Loaded>
        </FormScreen>
    );
}
