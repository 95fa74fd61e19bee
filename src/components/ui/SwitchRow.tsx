import { Platform, Pressable, Switch, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { ROW_CLASSES, RowLabel, type RowLabelProps } from './Row';

type Props = RowLabelProps & { value: boolean; onChange(value: boolean): void; disabled?: boolean };

export function SwitchRow({ value, onChange, disabled, ...label }: Props) {
    const { colors } = useTheme();
    return (
        <View className={ROW_CLASSES}>
            {/* The label widens the touch area. A screen reader or a keyboard uses the switch itself. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                disabled={disabled}
                onPress={() => onChange(!value)}
                className="flex-1 flex-row active:opacity-60"
            >
                <RowLabel {...label} />
            </Pressable>
            <Switch
                aria-label={label.label}
                value={value}
                disabled={disabled}
                onValueChange={onChange}
                trackColor={{ false: colors['border-input'], true: colors['accent-fill'] }}
                thumbColor={colors['on-accent']}
                {...(Platform.OS === 'web' && { activeThumbColor: colors['on-accent'], style: { height: 24 } })}
            />
        </View>
    );
}
