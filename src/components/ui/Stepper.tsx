import { Text, View } from 'react-native';

import { snapToRange, type SettingRange } from '@/models/settings';

import { IconButton } from './IconButton';

type Props = {
    /** Completes the buttons' names: "Decrease speed". */
    label: string;
    value: number;
    range: SettingRange;
    format?(value: number): string;
    onChange(value: number): void;
};

export function Stepper({ label, value, range, format = String, onChange }: Props) {
    return (
        <View className="flex-row items-center">
            <IconButton
                icon="remove-circle-outline"
                label={`Decrease ${label}`}
                size={26}
                color="accent"
                disabled={value <= range.min}
                onPress={() => onChange(snapToRange(value - range.step, range))}
            />
            <Text aria-live="polite" className="min-w-10 text-center text-label font-semibold text-fg">
                {format(value)}
            </Text>
            <IconButton
                icon="add-circle-outline"
                label={`Increase ${label}`}
                size={26}
                color="accent"
                disabled={value >= range.max}
                onPress={() => onChange(snapToRange(value + range.step, range))}
            />
        </View>
    );
}
