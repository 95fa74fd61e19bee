import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { player } from '@/runtime/player';
import { librarySearch } from '@/runtime/search';
import type { StoryResult } from '@/search/search-run';
import type { Hit } from '@/search/story-hits';
import { storyRoute } from '@/utils/routes';

import { HitRow } from './HitRow';
import { MoreHitsRow } from './MoreHitsRow';
import { StoryResultRow } from './StoryResultRow';

type Row = { key: string; result: StoryResult } & ({ kind: 'story' | 'more' } | { kind: 'hit'; hit: Hit });

// A story's rows stay the same objects while its result does, so that streaming redraws only what is new.
const knownRows = new WeakMap<StoryResult, Row[]>();

function rowsOf(result: StoryResult): Row[] {
    const { id } = result.story;
    const rows = knownRows.get(result) ?? [
        { kind: 'story', key: id, result },
        ...result.hits.map((hit, place): Row => ({ kind: 'hit', key: `${id} ${place}`, result, hit })),
        ...(result.more === 'none' ? [] : [{ kind: 'more', key: `${id} more`, result } as const]),
    ];
    knownRows.set(result, rows);
    return rows;
}

function listenAt(storyId: string, { chapterId, offset }: Hit): void {
    Keyboard.dismiss();
    void player.open({ storyId, chapterId, offset: offset ?? 0, play: true });
    router.navigate('/player');
}

function renderRow({ item: row }: { item: Row }) {
    const { story, titleMatch, more } = row.result;
    if (row.kind === 'hit') {
        return <HitRow hit={row.hit} onOpen={() => listenAt(story.id, row.hit)} />;
    }
    if (row.kind === 'more') {
        const showMore = () => void librarySearch.showMore(story.id);
        return <MoreHitsRow storyTitle={story.title} isLoading={more === 'loading'} onPress={showMore} />;
    }
    return <StoryResultRow story={story} titleMatch={titleMatch} onOpen={() => router.push(storyRoute(story.id))} />;
}

type Props = { text: string; results: StoryResult[]; whenEmpty: ReactElement | null };

export function SearchResults({ text, results, whenEmpty }: Props) {
    const list = useRef<ComponentRef<typeof FlashList<Row>>>(null);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [text]);
    return (
        <FlashList
            ref={list}
            data={results.flatMap(rowsOf)}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            renderItem={renderRow}
            ListEmptyComponent={whenEmpty}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            // In a browser any scroll counts as a drag, and would take the cursor from the field.
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        />
    );
}
