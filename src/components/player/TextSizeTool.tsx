import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { READER_FONT_RANGE } from '@/models/settings';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

import { ToolButton } from './ToolButton';

export function TextSizeTool() {
    const fontSize = useSettingsStore((settings) => settings.readerFontSize);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ToolButton icon="text-outline" caption="Text size" label="Text size" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title="Text size" onClose={() => setIsOpen(false)}>
                    <View className="items-center">
                        <Stepper
                            label="text size"
                            value={fontSize}
                            range={READER_FONT_RANGE}
                            onChange={(readerFontSize) => changeSettings({ readerFontSize })}
                        />
                    </View>
                </Sheet>
            )}
        </>
    );
}
