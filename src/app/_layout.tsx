import '../../global.css';

import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { FailureScreen } from '@/components/shell/FailureScreen';
import { Navigator } from '@/components/shell/Navigator';
import { Notices } from '@/components/shell/Notices';
import { StartFailure } from '@/components/shell/StartFailure';
import { Spinner } from '@/components/ui/Spinner';
import { ChoicesProvider } from '@/context/choices-context';
import { useAppStart } from '@/hooks/use-app-start';
import { useTheme } from '@/hooks/use-theme';
import { KeyboardProvider } from '@/platform/keyboard';
import { applyThemeChoice } from '@/platform/color-scheme';
import { useSettingsStore } from '@/stores/settings-store';

void SplashScreen.preventAutoHideAsync();

/** Puts the tabs behind a screen that was opened by a link, a share or a reload. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
    return <FailureScreen title="Something went wrong" message={error.message} onRetry={retry} />;
}

export default function RootLayout() {
    const { isReady, failure } = useAppStart();
    const { scheme } = useTheme();
    const themeChoice = useSettingsStore((settings) => settings.theme);

    useLayoutEffect(() => applyThemeChoice(themeChoice), [themeChoice]);
    useEffect(() => {
        if (isReady) {
            void SplashScreen.hideAsync();
        }
    }, [isReady]);

    if (!isReady) {
        return (
            <View className="flex-1 justify-center bg-background">
                <Spinner />
            </View>
        );
    }
    return (
        <View className="flex-1 bg-background">
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <KeyboardProvider>
                <ChoicesProvider>
                    {failure === null ? <Navigator /> : <StartFailure reason={failure} />}
                </ChoicesProvider>
            </KeyboardProvider>
            <Notices />
        </View>
    );
}
