import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import type { TextRange } from '@/models/text-range';
import { useReducedMotion } from '@/platform/reduced-motion';
import { blockIndexAt, type Block } from '@/reading/blocks';
import { followingScrollTop, heightOf } from '@/reading/follow';
import { player } from '@/runtime/player';

import { watchVisiblePlayer } from './use-visible-player';

type List = FlashListRef<Block>;

function targetScrollTop(list: List, blocks: Block[], sentence: TextRange, wordStart: number): number | null {
    const place = (offset: number) => {
        const index = blockIndexAt(blocks, offset);
        const [block, box] = [blocks[index], list.getLayout(index)];
        return list.getFirstItemOffset() + (block && box ? heightOf(offset, block, box) : 0);
    };
    return followingScrollTop({
        scrollTop: list.getAbsoluteLastScrollOffset(),
        height: list.getWindowSize().height,
        sentenceTop: place(sentence.start),
        sentenceBottom: place(sentence.end - 1),
        wordTop: place(wordStart),
    });
}

/** Keeps the spoken sentence in view until the reader scrolls by hand. `follow` looks again, as after a new layout. */
export function useFollowVoice(listRef: RefObject<List | null>, blocks: Block[]) {
    const [isFollowing, setIsFollowing] = useState(true);
    const isJumping = useRef(false);
    const isMotionReduced = useReducedMotion();

    const follow = useCallback(async () => {
        const list = listRef.current;
        const { sentence, word } = player.store.getState();
        if (!isFollowing || !list || !sentence || isJumping.current) {
            return;
        }
        const wordStart = word?.start ?? sentence.start;
        const index = blockIndexAt(blocks, wordStart);
        const { startIndex, endIndex } = list.computeVisibleIndices();
        // The heights of paragraphs that were never drawn are guesses, so a far one is reached by its index first.
        const isFar = index < startIndex - 2 || index > endIndex + 2;
        if (isFar) {
            isJumping.current = true;
            await list.scrollToIndex({ index, animated: false });
            isJumping.current = false;
        }
        const offset = listRef.current && targetScrollTop(list, blocks, sentence, wordStart);
        if (offset !== null) {
            list.scrollToOffset({ offset, animated: !isFar && !isMotionReduced });
        }
    }, [listRef, blocks, isFollowing, isMotionReduced]);

    useEffect(() => {
        let followed: TextRange | null = null;
        function followEachStep() {
            const { sentence, word } = player.store.getState();
            if ((word ?? sentence) !== followed) {
                followed = word ?? sentence;
                void follow();
            }
        }
        followEachStep();
        return watchVisiblePlayer(followEachStep);
    }, [follow]);

    return { isFollowing, setIsFollowing, follow };
}
