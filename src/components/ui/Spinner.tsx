import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/styles/palette';

export function Spinner({ color = 'accent' }: { color?: ColorToken }) {
    const { colors } = useTheme();
    return <ActivityIndicator aria-hidden color={colors[color]} />;
}
