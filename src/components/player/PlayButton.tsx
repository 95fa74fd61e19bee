import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { useIsPlaying, usePlayer } from '@/hooks/use-player';
import { player } from '@/runtime/player';

export function PlayButton({ size }: { size: number }) {
    const isPlaying = useIsPlaying();
    const isWaiting = usePlayer((state) => state.status === 'waiting');
    return (
        <Pressable
            role="button"
            aria-label={isPlaying ? 'Pause' : 'Play'}
            aria-busy={isWaiting}
            onPress={() => player.toggle()}
            className="items-center justify-center rounded-full bg-accent-fill active:bg-accent-pressed"
            // The triangle looks off centre unless it is nudged right.
            style={{ width: size, height: size, paddingLeft: isPlaying ? 0 : size / 16 }}
        >
            {isWaiting ? (
                <Spinner color="on-accent" />
            ) : (
                <Icon name={isPlaying ? 'pause' : 'play'} size={size * 0.48} color="on-accent" />
            )}
        </Pressable>
    );
}
