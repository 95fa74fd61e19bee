import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ChapterSummary } from '@/models/chapter';

import { chapterStatus, listenedShare } from './chapter-status';

type Props = { chapter: ChapterSummary; number: number; isCurrent: boolean; onOpen(): void; onMore(): void };

function Marker({ chapter, number, isCurrent }: Pick<Props, 'chapter' | 'number' | 'isCurrent'>) {
    if (chapter.fetchState === 'failed') {
        return <Icon name="alert-circle" size={19} color="error" />;
    }
    if (isCurrent) {
        return <Icon name="headset" size={18} color="accent" />;
    }
    if (chapter.status === 'read') {
        return <Icon name="checkmark-circle" size={19} color="faded" />;
    }
    return (
        <Text maxFontSizeMultiplier={1.3} className="text-detail text-muted">
            {number}
        </Text>
    );
}

export function ChapterRow({ chapter, number, isCurrent, onOpen, onMore }: Props) {
    const status = chapterStatus(chapter);
    const restingColor = chapter.status === 'read' ? 'text-muted' : 'text-fg';
    return (
        <View
            className={`flex-row items-center border-b border-border pr-1 ${isCurrent ? 'bg-card' : 'bg-background'}`}
        >
            <Pressable
                role="button"
                testID="chapter-row"
                aria-label={`${chapter.title}, ${status}${isCurrent ? ', current chapter' : ''}`}
                onPress={onOpen}
                onLongPress={onMore}
                className="min-h-[59px] flex-1 flex-row items-center py-2.5 pl-[52px] select-none active:bg-pressed"
            >
                <View className="flex-1 gap-0.5">
                    <Text
                        numberOfLines={2}
                        className={`text-label ${isCurrent ? 'font-semibold text-accent' : `font-normal ${restingColor}`}`}
                    >
                        {chapter.title}
                    </Text>
                    <View className="flex-row items-center gap-2.5">
                        {chapter.status === 'inProgress' && (
                            <View className="w-16">
                                <ProgressBar value={listenedShare(chapter)} />
                            </View>
                        )}
                        <Text
                            numberOfLines={2}
                            className={`shrink text-caption ${chapter.fetchState === 'failed' ? 'text-error' : 'text-muted'}`}
                        >
                            {status}
                        </Text>
                    </View>
                </View>
            </Pressable>
            {/* Drawn over the button, since a number inside it would have to begin its spoken name. */}
            <View aria-hidden className="absolute left-0 w-[52px] items-center" style={{ pointerEvents: 'none' }}>
                <Marker chapter={chapter} number={number} isCurrent={isCurrent} />
            </View>
            <IconButton
                icon="ellipsis-horizontal"
                label={`Options for number ${number}`}
                size={17}
                color="faded"
                onPress={onMore}
            />
        </View>
    );
}

export function ChapterRowSkeleton() {
    return (
        <View className="h-[60px] justify-center gap-2 border-b border-border pl-[52px]">
            <Skeleton width="60%" />
            <Skeleton width="25%" height={11} />
        </View>
    );
}
