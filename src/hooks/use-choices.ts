import { useActionSheet } from '@expo/react-native-action-sheet';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showFailure } from '@/stores/notice-store';

import { useTheme } from './use-theme';

export type Choice = { label: string; destructive?: boolean; run(): unknown };
export type Question = { title?: string; message?: string; choices: Choice[]; cancelLabel?: string };

/** Asks with an action sheet. A confirmation is a question with one choice. A choice that fails shows its error. */
export function useChoices(): (question: Question) => void {
    const { showActionSheetWithOptions } = useActionSheet();
    const { scheme, colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();

    return ({ title, message, choices, cancelLabel = 'Cancel' }) => {
        Keyboard.dismiss();
        showActionSheetWithOptions(
            {
                title,
                message,
                options: [...choices.map((choice) => choice.label), cancelLabel],
                cancelButtonIndex: choices.length,
                destructiveButtonIndex: choices.flatMap((choice, index) => (choice.destructive ? [index] : [])),
                userInterfaceStyle: scheme,
                // The rest styles the sheet that the library draws itself, on Android and the web.
                useModal: true,
                destructiveColor: colors.error,
                textStyle: { color: colors.fg, flexShrink: 1 },
                titleTextStyle: { color: colors.fg, fontWeight: '700' },
                messageTextStyle: { color: colors.secondary, marginTop: 6 },
                containerStyle: {
                    alignSelf: 'center',
                    width: '100%',
                    maxWidth: 680,
                    maxHeight: height * 0.85,
                    paddingBottom: insets.bottom,
                    borderTopLeftRadius: 14,
                    borderTopRightRadius: 14,
                    backgroundColor: colors.card,
                },
            },
            async (index = choices.length) => {
                try {
                    await choices[index]?.run();
                } catch (error) {
                    showFailure(error);
                }
            },
        );
    };
}
