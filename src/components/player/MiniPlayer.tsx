import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';

import { Cover } from '@/components/ui/Cover';
import { IconButton } from '@/components/ui/IconButton';
import { useIsPlaying, usePlayer } from '@/hooks/use-player';
import { useVisiblePlayer } from '@/hooks/use-visible-player';
import { player } from '@/runtime/player';

import { PlayButton } from './PlayButton';
import { SkipButton } from './SkipButton';

function HeardLine() {
    const percent = useVisiblePlayer(({ position, chapter }) =>
        Math.round((100 * position) / (chapter?.text.length || 1)),
    );
    return <View className="absolute top-0 left-0 h-[2px] bg-accent" style={{ width: `${percent}%` }} />;
}

/** Draws nothing until a story is loaded. */
export function MiniPlayer() {
    const storyTitle = usePlayer((state) => state.story?.title);
    const chapterTitle = usePlayer((state) => state.chapter?.title);
    const error = usePlayer((state) => state.error);
    const isPlaying = useIsPlaying();
    if (storyTitle === undefined) {
        return null;
    }
    // A pasted story's only chapter has the story's title, which is shown once.
    const secondLine = error ?? storyTitle;
    return (
        <View testID="mini-player" className="border-t border-border bg-card">
            <HeardLine />
            <View className="w-full max-w-page flex-row items-center gap-1 self-center pr-4">
                <Pressable
                    role="button"
                    aria-label={`Open the player: ${chapterTitle}, ${secondLine}`}
                    onPress={() => router.push('/player')}
                    className="min-h-[60px] flex-1 flex-row items-center pl-[55px] active:opacity-60"
                >
                    <View className="flex-1">
                        <Text numberOfLines={1} className="font-title text-label text-fg">
                            {chapterTitle}
                        </Text>
                        {secondLine !== chapterTitle && (
                            <Text numberOfLines={1} className={`text-caption ${error ? 'text-error' : 'text-muted'}`}>
                                {secondLine}
                            </Text>
                        )}
                    </View>
                </Pressable>
                <View className="absolute left-4" style={{ pointerEvents: 'none' }}>
                    <Cover title={storyTitle} width={30} />
                </View>
                {isPlaying ? (
                    <SkipButton direction="Back" />
                ) : (
                    <IconButton
                        icon="close"
                        color="secondary"
                        label="Close the player"
                        onPress={() => player.close()}
                    />
                )}
                <PlayButton size={44} />
            </View>
        </View>
    );
}
