import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/styles/palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'fg' }: Props) {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
