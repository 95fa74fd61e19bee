import { useState } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { usePlayer } from '@/hooks/use-player';
import { player } from '@/runtime/player';
import { formatSpeed } from '@/utils/format-speed';

import { SpeedStepper } from './SpeedStepper';
import { ToolButton } from './ToolButton';

const COMMON_SPEEDS = [0.8, 1, 1.2, 1.5, 1.8, 2, 2.5, 3];

export function SpeedTool() {
    const speed = usePlayer((state) => state.speed);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ToolButton
                icon="speedometer-outline"
                caption={formatSpeed(speed)}
                label={`Speed ${formatSpeed(speed)}`}
                isOn={speed !== 1}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title="Speed" onClose={() => setIsOpen(false)}>
                    <View className="items-center">
                        <SpeedStepper speed={speed} />
                    </View>
                    <View className="max-w-[300px] flex-row flex-wrap justify-center gap-x-2 self-center">
                        {COMMON_SPEEDS.map((choice) => (
                            <Pill
                                key={choice}
                                label={formatSpeed(choice)}
                                selected={choice === speed}
                                onPress={() => player.setSpeed(choice)}
                            />
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}
