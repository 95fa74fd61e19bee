import { router, Stack, useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { PronunciationSheet } from '@/components/dictionary/PronunciationSheet';
import { ChapterSkeleton } from '@/components/player/ChapterSkeleton';
import { PlayerControls } from '@/components/player/PlayerControls';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { PlayerProblem } from '@/components/player/PlayerProblem';
import { ReadingPage, type ReadingPageHandle } from '@/components/player/ReadingPage';
import { SupportChips } from '@/components/player/SupportChips';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useKeepScreenOn } from '@/hooks/use-keep-screen-on';
import { useIsPlaying, usePlayer } from '@/hooks/use-player';
import { bindPlayerKeys } from '@/platform/player-keys';
import { player } from '@/runtime/player';
import { useStartStore } from '@/runtime/start';

const bindKeys = () => bindPlayerKeys(player);

export default function PlayerScreen() {
    const story = usePlayer((state) => state.story);
    const chapter = usePlayer((state) => state.chapter);
    const error = usePlayer((state) => state.error);
    const isOpening = usePlayer((state) => state.isOpening);
    const isReopeningStory = useStartStore((state) => state.isReopeningStory);
    const isPlaying = useIsPlaying();
    const page = useRef<ReadingPageHandle>(null);
    // Kept outside the page, so that what is being typed outlasts the chapter.
    const [pressedTerm, setPressedTerm] = useState<string | null>(null);
    useKeepScreenOn(isPlaying);
    useFocusEffect(bindKeys);

    if (isOpening || (isReopeningStory && !story)) {
        return (
            <Screen>
                <Stack.Screen options={{ title: 'Player', headerShown: false }} />
                <PlayerHeader />
                <ChapterSkeleton />
            </Screen>
        );
    }
    if (!story || !chapter) {
        return (
            <Screen>
                <Stack.Screen options={{ title: 'Player', headerShown: true }} />
                <EmptyState
                    icon="headset-outline"
                    title="Nothing is playing"
                    message={error ?? 'Choose a story to listen to.'}
                >
                    <Button label="Go to the library" onPress={() => router.dismissTo('/')} />
                </EmptyState>
            </Screen>
        );
    }
    const placeholder = error ? <View className="flex-1" /> : <ChapterSkeleton />;
    return (
        <Screen>
            <Stack.Screen options={{ title: chapter.title, headerShown: false }} />
            <PlayerHeader loaded={{ story, chapterTitle: chapter.title }} />
            <SupportChips links={chapter.supportLinks} />
            {error && <PlayerProblem message={error} />}
            {chapter.text ? (
                <ReadingPage key={chapter.id} ref={page} onPronounce={setPressedTerm} chapter={chapter} />
            ) : (
                placeholder
            )}
            <PlayerControls onScrub={() => page.current?.goToVoice()} />
            {pressedTerm && <PronunciationSheet term={pressedTerm} onClose={() => setPressedTerm(null)} />}
        </Screen>
    );
}
