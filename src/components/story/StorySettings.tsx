import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { ShelfChoices } from '@/components/shelves/ShelfChoices';
import { SpeakerSections } from '@/components/speakers/SpeakerSections';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { StoryVoiceSection } from '@/components/voices/StoryVoiceSection';
import { useChoices } from '@/hooks/use-choices';
import type { StorySummary } from '@/models/story';
import { database } from '@/runtime/database';
import { player } from '@/runtime/player';
import { deleteStory } from '@/storage/delete-story';
import { editStory } from '@/storage/story-storage';
import { showFailure } from '@/stores/notice-store';
import { countOf } from '@/utils/count-of';

function lastCheck({ lastCheckedAt }: StorySummary): string {
    return lastCheckedAt === null
        ? 'Not checked yet'
        : `Checked ${formatDistanceToNow(lastCheckedAt, { addSuffix: true })}`;
}

async function remove(storyId: string) {
    await deleteStory(database, storyId);
    if (player.store.getState().story?.id === storyId) {
        player.close();
    }
    router.dismissTo('/');
}

export function StorySettings({ story }: { story: StorySummary }) {
    const ask = useChoices();
    const askToDelete = () =>
        ask({
            title: `Delete “${story.title}”?`,
            message: `This removes its ${countOf(story.chapterCount, 'chapter')} and your place in it, on every synced device.`,
            choices: [{ label: 'Delete', destructive: true, run: () => remove(story.id) }],
        });

    return (
        <>
            <Text numberOfLines={2} className="px-1 font-title text-heading text-fg">
                {story.title}
            </Text>
            <StoryVoiceSection story={story} />
            <SpeakerSections story={story} />
            {story.sourceType === 'url' && (
                <Section title="New chapters" footer="The site is checked at most every 6 hours.">
                    <SwitchRow
                        label="Auto-import"
                        detail={lastCheck(story)}
                        value={story.autoImport}
                        onChange={(autoImport) => editStory(database, story.id, { autoImport }).catch(showFailure)}
                    />
                </Section>
            )}
            <ShelfChoices story={story} />
            <Section>
                <Row icon="trash-outline" label="Delete story" destructive onPress={askToDelete} />
            </Section>
        </>
    );
}
