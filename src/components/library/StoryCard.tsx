import { Pressable, Text, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import type { StorySummary } from '@/models/story';
import { areChecksFailing } from '@/utils/story-status';

type Props = { story: StorySummary; onOpen(): void; onShelve(): void };

export function StoryCard({ story, onOpen, onShelve }: Props) {
    const { title, author, readCount, chapterCount, newChapterCount } = story;
    const description = [
        title,
        author,
        newChapterCount > 0 && `${newChapterCount} new`,
        `${readCount}/${chapterCount} read`,
        areChecksFailing(story) && 'checks for new chapters are failing',
    ];

    return (
        <View className="mb-3 overflow-hidden rounded-card bg-card">
            <Pressable
                role="button"
                aria-label={description.filter(Boolean).join(', ')}
                onPress={onOpen}
                onLongPress={onShelve}
                className="flex-row gap-3.5 p-3.5 select-none active:bg-pressed"
            >
                <View className="h-[76px] w-[57px]" />
                <View className="flex-1 justify-between gap-2">
                    <View className="pr-8">
                        <Text numberOfLines={2} className="font-title text-story text-fg">
                            {title}
                        </Text>
                        {author ? (
                            <Text numberOfLines={1} className="text-detail text-muted">
                                {author}
                            </Text>
                        ) : null}
                    </View>
                    <View className="flex-row items-center gap-2.5">
                        <View className="flex-1">
                            <ProgressBar value={readCount / chapterCount} />
                        </View>
                        {areChecksFailing(story) && <Icon name="warning" size={15} color="error" />}
                        {newChapterCount > 0 && <Badge label={`${newChapterCount} new`} />}
                        <Text className="text-detail font-semibold text-secondary">{`${readCount}/${chapterCount}`}</Text>
                    </View>
                </View>
            </Pressable>
            {/* Drawn over the button, since an initial inside it would have to begin its spoken name. */}
            <View className="absolute top-3.5 left-3.5" style={{ pointerEvents: 'none' }}>
                <Cover title={title} width={57} />
            </View>
            {/* A long press is hard to discover, and impossible with a keyboard. */}
            <View className="absolute top-0.5 right-0.5">
                <IconButton
                    icon="ellipsis-horizontal"
                    label="Move to a shelf"
                    size={18}
                    color="muted"
                    onPress={onShelve}
                />
            </View>
        </View>
    );
}

export function StoryCardSkeleton() {
    return (
        <View className="mb-3 flex-row gap-3.5 rounded-card bg-card p-3.5">
            <Skeleton width={57} height={76} />
            <View className="flex-1 gap-2.5 pt-1">
                <Skeleton width="70%" height={16} />
                <Skeleton width="40%" />
            </View>
        </View>
    );
}
