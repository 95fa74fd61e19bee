import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView } from '@/platform/keyboard';

import { ScreenHeader, type ScreenProps } from './Screen';

/** A scrolling page of sections or fields, which keeps the focused field and the button under it above the keyboard. */
export function FormScreen({ children, ...header }: ScreenProps) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            bottomOffset={96}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
            <ScreenHeader {...header} />
            <View className="w-full max-w-page gap-6 self-center p-4 pb-8">{children}</View>
        </KeyboardAwareScrollView>
    );
}
