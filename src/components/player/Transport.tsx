import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { usePlayer } from '@/hooks/use-player';
import { player } from '@/runtime/player';

import { PlayButton } from './PlayButton';
import { SkipButton } from './SkipButton';

export function Transport() {
    const hasPrevious = usePlayer((state) => state.hasPrevious);
    const hasNext = usePlayer((state) => state.hasNext);
    return (
        <View className="w-full max-w-[420px] shrink flex-row items-center justify-evenly self-center">
            <IconButton
                icon="play-skip-back"
                label="Previous chapter"
                disabled={!hasPrevious}
                onPress={() => player.previousChapter()}
            />
            <SkipButton direction="Back" />
            <PlayButton size={60} />
            <SkipButton direction="Forward" />
            <IconButton
                icon="play-skip-forward"
                label="Next chapter"
                disabled={!hasNext}
                onPress={() => player.nextChapter()}
            />
        </View>
    );
}
