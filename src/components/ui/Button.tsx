import { Pressable, Text } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
    primary: { box: 'bg-accent-fill active:bg-accent-pressed', text: 'text-on-accent', color: 'on-accent' },
    secondary: { box: 'border border-border bg-card active:bg-pressed', text: 'text-accent', color: 'accent' },
    plain: { box: 'active:bg-pressed', text: 'text-accent', color: 'accent' },
    danger: { box: 'active:bg-pressed', text: 'text-error', color: 'error' },
} as const;

type Props = {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    /** Shows a spinner and ignores presses. */
    busy?: boolean;
    disabled?: boolean;
    /** For its place in the layout, such as `flex-1`. */
    className?: string;
};

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, className = '' }: Props) {
    const { box, text, color } = VARIANTS[variant];
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            className={`min-h-touch flex-row items-center justify-center gap-2 rounded-card px-4 py-2 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
        >
            {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
            <Text className={`shrink text-center text-label font-semibold ${text}`}>{label}</Text>
        </Pressable>
    );
}
