import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSideways } from '@/hooks/use-is-sideways';

import { Scrubber } from './Scrubber';
import { SleepTool } from './SleepTool';
import { SpeedTool } from './SpeedTool';
import { TextSizeTool } from './TextSizeTool';
import { ToolButton } from './ToolButton';
import { Transport } from './Transport';

export function PlayerControls({ onScrub }: { onScrub(): void }) {
    const isSideways = useIsSideways();
    const insets = useSafeAreaInsets();
    return (
        <View className="border-t border-border" style={{ paddingBottom: Math.max(insets.bottom, 6) }}>
            <Scrubber onScrub={onScrub} />
            <View className={isSideways ? 'flex-row' : 'flex-col'}>
                <Transport />
                <View className="w-full max-w-[420px] shrink flex-row self-center px-2 pt-2">
                    <SpeedTool />
                    <SleepTool />
                    <TextSizeTool />
                    <ToolButton
                        icon="moon-outline"
                        caption="Ambient"
                        label="Ambient"
                        onPress={() => router.push('/ambient')}
                    />
                </View>
            </View>
        </View>
    );
}
