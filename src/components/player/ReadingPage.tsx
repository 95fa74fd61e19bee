import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { Platform, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useFollowVoice } from '@/hooks/use-follow-voice';
import type { Chapter } from '@/models/chapter';
import { blockIndexAt, findBlocks, type Block } from '@/reading/blocks';
import { player } from '@/runtime/player';
import { useSettingsStore } from '@/stores/settings-store';

import { ReadingBlock } from './ReadingBlock';
import { SceneBreak } from './SceneBreak';

export type ReadingPageHandle = { goToVoice(): void };

type Props = { chapter: Chapter; ref: Ref<ReadingPageHandle>; onPronounce(term: string): void };

export function ReadingPage({ chapter: { text, marks }, ref, onPronounce }: Props) {
    const fontSize = useSettingsStore((settings) => settings.readerFontSize);
    const blocks = useMemo(() => findBlocks(text, marks), [text, marks]);
    const [openingIndex] = useState(() => blockIndexAt(blocks, player.store.getState().position));
    const list = useRef<FlashListRef<Block>>(null);
    const { isFollowing, setIsFollowing, follow } = useFollowVoice(list, blocks);
    const goToVoice = () => setIsFollowing(true);
    useImperativeHandle(ref, () => ({ goToVoice }));

    const playFrom = useCallback(
        (offset: number) => {
            player.seek(offset, { play: true });
            setIsFollowing(true);
        },
        [setIsFollowing],
    );
    const stopFollowing = () => setIsFollowing(false);
    // A browser's scroll view reports no drag.
    const handScrolling = Platform.OS === 'web' && { onWheel: stopFollowing, onTouchMove: stopFollowing };

    function drawBlock({ item, index }: { item: Block; index: number }) {
        if (item.kind === 'sceneBreak') {
            return <SceneBreak />;
        }
        const joins = (other?: Block) => item.kind === 'system' && other?.kind === 'system';
        return (
            <ReadingBlock
                text={text}
                block={item}
                fontSize={fontSize}
                joinsAbove={joins(blocks[index - 1])}
                joinsBelow={joins(blocks[index + 1])}
                onPlayFrom={playFrom}
                onPronounce={onPronounce}
            />
        );
    }

    return (
        <View testID="reading-page" className="flex-1" {...handScrolling}>
            <FlashList
                ref={list}
                data={blocks}
                renderItem={drawBlock}
                getItemType={(block) => block.kind}
                initialScrollIndex={openingIndex || undefined}
                contentContainerStyle={{ paddingTop: 8, paddingBottom: 72 }}
                showsVerticalScrollIndicator={Platform.OS !== 'web'}
                onScrollBeginDrag={stopFollowing}
                onLoad={follow}
                onContentSizeChange={follow}
            />
            {!isFollowing && (
                <View className="absolute bottom-2 self-center">
                    <Pill selected icon="locate" label="Back to the voice" onPress={goToVoice} />
                </View>
            )}
        </View>
    );
}
