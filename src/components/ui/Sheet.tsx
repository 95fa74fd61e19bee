import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Modal, Platform, Pressable, ScrollView, Text, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notices } from '@/components/shell/Notices';
import { useChoices } from '@/hooks/use-choices';
import { discardQuestion } from '@/hooks/use-discard-guard';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { useReducedMotion } from '@/platform/reduced-motion';

import { IconButton } from './IconButton';

type Props = {
    title: string;
    onClose(): void;
    /** Makes closing ask first. */
    hasUnsavedText?: boolean;
    /** Stays in view under the scrolling content. */
    footer?: ReactNode;
    children: ReactNode;
};

// An iPhone would otherwise turn upright for each sheet.
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, hasUnsavedText, footer, children }: Props) {
    const insets = useSafeAreaInsets();
    const ask = useChoices();
    const isMotionReduced = useReducedMotion();
    const [drop] = useState(() => new Animated.Value(isMotionReduced ? 0 : 240));
    const close = () => (hasUnsavedText ? ask(discardQuestion(onClose)) : onClose());

    useEffect(() => {
        const easing = Easing.out(Easing.cubic);
        Animated.timing(drop, { toValue: 0, duration: 220, easing, useNativeDriver: Platform.OS !== 'web' }).start();
    }, [drop]);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            supportedOrientations={ORIENTATIONS}
            onRequestClose={close}
        >
            <Pressable accessible={false} tabIndex={-1} onPress={close} className="absolute inset-0 bg-scrim" />
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 28, pointerEvents: 'box-none' }}
            >
                <Animated.View style={{ flexShrink: 1, pointerEvents: 'box-none', transform: [{ translateY: drop }] }}>
                    <View className="w-full max-w-page shrink self-center rounded-t-2xl border-t border-border bg-background">
                        <View className="flex-row items-center gap-2 pt-2 pr-2 pl-5">
                            <Text role="heading" numberOfLines={2} className="flex-1 text-title font-bold text-fg">
                                {title}
                            </Text>
                            <IconButton icon="close" label="Close" color="secondary" onPress={close} />
                        </View>
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerClassName="gap-4 px-4 pt-2 pb-4"
                        >
                            {children}
                        </ScrollView>
                        {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
                        <View style={{ height: insets.bottom }} />
                    </View>
                </Animated.View>
            </KeyboardAvoidingView>
            {/* A phone draws a modal in a window of its own, over the app's toasts. */}
            {Platform.OS !== 'web' && <Notices isCopy />}
        </Modal>
    );
}
