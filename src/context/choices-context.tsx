import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { createContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';
import { nameOpenDialog } from '@/platform/dialog-name';
import { showFailure } from '@/stores/notice-store';

export type Choice = { label: string; destructive?: boolean; run(): unknown };
export type Question = { title?: string; message?: string; choices: Choice[]; cancelLabel?: string };

export const ChoicesContext = createContext<(question: Question) => void>(() => {
    throw new Error('A question was asked outside ChoicesProvider.');
});

export function ChoicesProvider({ children }: { children: ReactElement }) {
    const sheet = useRef<ActionSheetProviderRef>(null);
    const { scheme, colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const [answer, setAnswer] = useState<{ choice: Choice | undefined }>();
    const [asked, setAsked] = useState<{ name: string }>();

    useEffect(() => asked && nameOpenDialog(asked.name), [asked]);

    // The library answers before its sheet has gone, and would drop a second question asked at that moment.
    useEffect(() => {
        Promise.resolve().then(answer?.choice?.run).catch(showFailure);
    }, [answer]);

    function ask({ title, message, choices, cancelLabel = 'Cancel' }: Question) {
        Keyboard.dismiss();
        setAsked({ name: title ?? 'Options' });
        sheet.current?.showActionSheetWithOptions(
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
            (index = choices.length) => setAnswer({ choice: choices[index] }),
        );
    }

    return (
        <ChoicesContext value={ask}>
            <ActionSheetProvider ref={sheet} useNativeDriver={Platform.OS !== 'web'}>
                {children}
            </ActionSheetProvider>
        </ChoicesContext>
    );
}
