import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useChoices, type Choice } from '@/hooks/use-choices';
import { useIsShort } from '@/hooks/use-is-short';
import type { ChapterSummary } from '@/models/chapter';
import { database } from '@/runtime/database';
import { importer } from '@/runtime/importer';
import { CHAPTER_PAGE_SIZE, type ResumePoint } from '@/storage/chapter-list-storage';
import { markReadUpTo } from '@/storage/progress-storage';
import { useChapterPage } from '@/stores/library-queries';
import { showNotice } from '@/stores/notice-store';

import { ChapterRow, ChapterRowSkeleton } from './ChapterRow';
import { listen } from './listen';

// Two rows stay in view above the current chapter, to show that the list goes on upwards. A short screen has no room.
const ROWS_ABOVE_CURRENT = 2;
const ROWS_IN_VIEW = 15;

const pageOf = (position: number) => Math.floor(position / CHAPTER_PAGE_SIZE);

function choicesFor({ id, storyId, index, url, title }: ChapterSummary): Choice[] {
    const markRead = { label: 'Mark read up to here', run: () => markReadUpTo(database, storyId, index) };
    const downloadAgain = {
        label: 'Download again',
        run: () => importer.downloadAgain(id).then(() => showNotice(`“${title}” was downloaded again.`)),
    };
    return url === null ? [markRead] : [markRead, downloadAgain];
}

type SlotProps = { storyId: string; position: number; currentId: string | undefined };

/** Each row asks for the page that holds it, so only the pages in view are read. */
function ChapterSlot({ storyId, position, currentId }: SlotProps) {
    const page = useChapterPage(storyId, pageOf(position));
    const chapter = page.data?.[position % CHAPTER_PAGE_SIZE];
    const ask = useChoices();

    if (page.error !== null) {
        const action = { label: 'Try again', onPress: page.reload };
        return <Banner tone="error" title="This chapter could not be read" message={page.error} action={action} />;
    }
    if (!chapter) {
        return <ChapterRowSkeleton />;
    }
    return (
        <ChapterRow
            chapter={chapter}
            number={position + 1}
            isCurrent={chapter.id === currentId}
            onOpen={() => listen(storyId, chapter.id)}
            onMore={() => ask({ title: chapter.title, choices: choicesFor(chapter) })}
        />
    );
}

/** Listening moves on while the Player covers the list, so coming back shows the new chapter. In view, it holds still. */
function useFollowWhileCovered(topRow: number) {
    const list = useRef<FlashListRef<number>>(null);
    const followedRow = useRef(topRow);
    const isInView = useIsFocused();
    useEffect(() => {
        if (!isInView && topRow !== followedRow.current) {
            void list.current?.scrollToIndex({ index: topRow });
        }
        followedRow.current = topRow;
    }, [isInView, topRow]);
    return list;
}

type Props = { storyId: string; chapterCount: number; current: ResumePoint | null };

export function ChapterList({ storyId, chapterCount, current }: Props) {
    const rowsAbove = useIsShort() ? 0 : ROWS_ABOVE_CURRENT;
    const topRow = Math.max(0, (current?.position ?? 0) - rowsAbove);
    const [firstInView] = useState(topRow);
    const list = useFollowWhileCovered(topRow);
    // The first rows are read before the list is drawn, or it would be laid out twice: as skeletons, then for real.
    const topPage = useChapterPage(storyId, pageOf(firstInView));
    const bottomPage = useChapterPage(storyId, pageOf(firstInView + ROWS_IN_VIEW));
    if ([topPage, bottomPage].some(({ data, error }) => data === undefined && error === null)) {
        return null;
    }
    return (
        <FlashList
            ref={list}
            data={Array.from({ length: chapterCount }, (_, position) => position)}
            initialScrollIndex={firstInView || undefined}
            keyExtractor={String}
            renderItem={({ item }) => <ChapterSlot storyId={storyId} position={item} currentId={current?.id} />}
        />
    );
}
