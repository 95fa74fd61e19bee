import { useState } from 'react';
import { Text, View } from 'react-native';

import { usePlayer } from '@/hooks/use-player';
import { useTheme } from '@/hooks/use-theme';
import { useVisiblePlayer } from '@/hooks/use-visible-player';
import { Slider } from '@/platform/Slider';
import { player } from '@/runtime/player';
import { formatClock } from '@/utils/format-clock';

/** The place in the chapter. Times are at the listener's speed, estimated from the voice's pace. */
export function Scrubber({ onScrub }: { onScrub(): void }) {
    const { colors } = useTheme();
    const length = usePlayer((state) => state.chapter?.text.length ?? 0);
    const duration = useVisiblePlayer((state) => Math.round(length / state.charactersPerSecond / state.speed));
    const elapsed = useVisiblePlayer((state) => Math.round(state.position / state.charactersPerSecond / state.speed));
    const [draggedShare, setDraggedShare] = useState<number | null>(null);
    const share = draggedShare ?? (elapsed / duration || 0);
    const timeLeft = `${formatClock(duration * (1 - share))} left`;

    function release(released: number) {
        player.seek(Math.min(length - 1, Math.round(released * length)));
        setDraggedShare(null);
        onScrub();
    }

    return (
        <View className="flex-row items-center gap-3 px-5">
            <Text className="text-caption text-muted" style={{ fontVariant: ['tabular-nums'] }}>
                {formatClock(duration * share)}
            </Text>
            <View className="flex-1">
                <Slider
                    label="Position in chapter"
                    value={share}
                    valueText={timeLeft}
                    colors={{ filled: colors.accent, track: colors.track }}
                    onSlide={setDraggedShare}
                    onRelease={release}
                />
            </View>
            <Text className="text-caption text-muted" style={{ fontVariant: ['tabular-nums'] }}>
                {timeLeft}
            </Text>
        </View>
    );
}
