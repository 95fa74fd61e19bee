import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export type ScreenProps = {
    /** Sets the header. A tab's header comes from the tab layout instead. */
    title?: string;
    headerRight?: ReactNode;
    children: ReactNode;
};

export function ScreenHeader({ title, headerRight }: Omit<ScreenProps, 'children'>) {
    return title ? (
        <Stack.Screen options={{ title, headerRight: headerRight ? () => headerRight : undefined }} />
    ) : null;
}

/** A page of readable width, for content that scrolls by itself. */
export function Screen({ children, ...header }: ScreenProps) {
    return (
        <View className="w-full max-w-page flex-1 self-center">
            <ScreenHeader {...header} />
            {children}
        </View>
    );
}
