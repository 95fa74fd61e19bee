import { Pressable, Text, View } from 'react-native';

import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import type { StoryResult } from '@/search/search-run';

import { MatchText } from './MatchText';

type Props = Pick<StoryResult, 'story' | 'titleMatch'> & { onOpen(): void };

const TITLE_CLASSES = 'font-title text-story text-fg';

export function StoryResultRow({ story, titleMatch, onOpen }: Props) {
    return (
        <Pressable
            role="button"
            testID="search-story"
            onPress={onOpen}
            className="min-h-touch flex-row items-center gap-3 border-t border-border px-4 py-3 active:bg-pressed"
        >
            <Cover title={story.title} width={28} />
            <View className="flex-1">
                {titleMatch ? (
                    <MatchText snippet={titleMatch} className={TITLE_CLASSES} />
                ) : (
                    <Text numberOfLines={2} className={TITLE_CLASSES}>
                        {story.title}
                    </Text>
                )}
                {story.author ? (
                    <Text numberOfLines={1} className="text-detail text-muted">
                        {story.author}
                    </Text>
                ) : null}
            </View>
            <Icon name="chevron-forward" size={17} color="faded" />
        </Pressable>
    );
}
