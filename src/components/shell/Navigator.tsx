import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { BackButton, HEADER_OPTIONS } from './header-options';

export function Navigator() {
    const { scheme, colors } = useTheme();
    const theme = useMemo(
        () => ({
            dark: scheme === 'dark',
            fonts: DefaultTheme.fonts,
            colors: {
                primary: colors.accent,
                background: colors.background,
                card: colors.background,
                text: colors.fg,
                border: colors.border,
                notification: colors['accent-fill'],
            },
        }),
        [scheme, colors],
    );

    return (
        <ThemeProvider value={theme}>
            <Stack
                screenOptions={{
                    ...HEADER_OPTIONS,
                    title: '',
                    headerBackVisible: false,
                    headerLeft: () => <BackButton />,
                }}
            >
                <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            </Stack>
        </ThemeProvider>
    );
}
