import { Platform, Text } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

import { goBack } from './go-back';

/** Shared by the stack's headers and the tabs'. */
export const HEADER_OPTIONS = {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerTitle: ({ children }: { children: string }) => (
        <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-heading font-bold text-fg"
            style={{ fontVariant: ['small-caps'] }}
        >
            {children}
        </Text>
    ),
} as const;

export function BackButton() {
    return (
        <IconButton
            icon={Platform.OS === 'android' ? 'arrow-back' : 'chevron-back'}
            label="Back"
            size={24}
            onPress={goBack}
        />
    );
}
