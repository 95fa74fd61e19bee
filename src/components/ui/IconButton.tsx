import { Pressable } from 'react-native';

import type { ColorToken } from '@/styles/palette';

import { Icon, type IconName } from './Icon';

type Props = {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    onPress(): void;
    size?: number;
    color?: ColorToken;
    disabled?: boolean;
};

export function IconButton({ icon, label, onPress, size = 22, color = 'fg', disabled }: Props) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            className={`min-h-touch min-w-touch items-center justify-center rounded-full active:bg-pressed ${disabled ? 'opacity-40' : ''}`}
        >
            <Icon name={icon} size={size} color={color} />
        </Pressable>
    );
}
