import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { ScrollView, Text, View } from 'react-native';

import { Loaded } from '@/components/ui/Loaded';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsSideways } from '@/hooks/use-is-sideways';
import type { StorySummary } from '@/models/story';
import { database } from '@/runtime/database';
import type { ResumePoint } from '@/storage/chapter-list-storage';
import { clearNewChapterBadge } from '@/storage/story-storage';
import { showFailure } from '@/stores/notice-store';
import type { QueryState } from '@/stores/query-store';
import { countOf, formatNumber } from '@/utils/count-of';

import { ChapterList } from './ChapterList';
import { DownloadStatus } from './DownloadStatus';
import { SourceLine } from './SourceLine';
import { StoryActions } from './StoryActions';
import { StoryHeading } from './StoryHeading';

type Props = { story: StorySummary; resumePoint: QueryState<ResumePoint | null> };

export function StoryDetail({ story, resumePoint }: Props) {
    const { id, chapterCount, readCount, newChapterCount } = story;
    const isSideways = useIsSideways();
    useFocusEffect(
        useCallback(() => {
            if (newChapterCount > 0) {
                clearNewChapterBadge(database, id).catch(showFailure);
            }
        }, [id, newChapterCount]),
    );

    return (
        <View className={`flex-1 ${isSideways ? 'flex-row' : 'flex-col'}`}>
            {/* The head stays put, so that Play is in reach wherever the list opens. On a short screen it scrolls. */}
            <View className={`border-border ${isSideways ? 'w-1/2 border-r' : 'max-h-[62%] border-b'}`}>
                <ScrollView contentContainerClassName="gap-3 px-4 pt-1 pb-4">
                    <StoryHeading title={story.title} author={story.author}>
                        <Text className="text-detail text-muted">
                            {`${countOf(chapterCount, 'chapter')} · ${formatNumber(readCount)} read`}
                        </Text>
                        <SourceLine sourceUrl={story.sourceUrl} />
                    </StoryHeading>
                    <StoryActions story={story} />
                    <DownloadStatus storyId={id} />
                </ScrollView>
            </View>
            <View className="flex-1">
                <Loaded query={resumePoint}>
                    {(current) => <ChapterList storyId={id} chapterCount={chapterCount} current={current} />}
                </Loaded>
            </View>
        </View>
    );
}

export function StoryDetailSkeleton() {
    return (
        <View className="flex-row gap-4 px-4 pt-1">
            <Skeleton width={78} height={104} />
            <View className="flex-1 justify-center gap-2.5">
                <Skeleton width="75%" height={18} />
                <Skeleton width="45%" />
            </View>
        </View>
    );
}
