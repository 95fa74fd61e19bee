import { Pressable, Text, View } from 'react-native';

import { Icon, type IconName } from './Icon';

type Props = {
    label: string;
    onPress(): void;
    selected?: boolean;
    icon?: IconName;
    role?: 'button' | 'link' | 'tab';
};

/** Drawn small, inside a touch area of full height. */
export function Pill({ label, onPress, selected = false, icon, role = 'button' }: Props) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-selected={role === 'tab' ? selected : undefined}
            onPress={() => onPress()}
            className="min-h-touch min-w-touch max-w-full justify-center py-1 active:opacity-60"
        >
            <View
                className={`flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-2 ${selected ? 'border-accent-fill bg-accent-fill' : 'border-border bg-card'}`}
            >
                {icon && <Icon name={icon} size={15} color={selected ? 'on-accent' : 'accent'} />}
                <Text
                    numberOfLines={1}
                    className={`shrink text-detail font-semibold ${selected ? 'text-on-accent' : 'text-secondary'}`}
                >
                    {label}
                </Text>
            </View>
        </Pressable>
    );
}
