import { Pressable, Text } from 'react-native';

import type { Hit } from '@/search/story-hits';

import { MatchText } from './MatchText';

export function HitRow({ hit, onOpen }: { hit: Hit; onOpen(): void }) {
    return (
        <Pressable
            role="button"
            testID="search-hit"
            onPress={onOpen}
            className="min-h-touch gap-0.5 pt-2 pr-4 pb-3 pl-15 active:bg-pressed"
        >
            <Text numberOfLines={1} className="text-caption font-semibold text-muted">
                {hit.offset === null ? 'Chapter title' : hit.chapterTitle}
            </Text>
            <MatchText snippet={hit.snippet} className="font-reading text-label text-body" />
        </Pressable>
    );
}
