import { useState, type ReactNode, type Ref } from 'react';
import { Text, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

type Props = Omit<TextInputProps, 'className' | 'style'> & {
    label: string;
    /** Keeps the label for screen readers only, where the field's purpose is plain to see. */
    hideLabel?: boolean;
    error?: string | null;
    hint?: string;
    /** Sits inside the field, at its end: usually an IconButton. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
};

export function TextField({ label, hideLabel, error, hint, accessory, onFocus, onBlur, ...input }: Props) {
    const { scheme, colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const restingBorder = isFocused ? 'border-accent' : 'border-border-input';

    return (
        <View className="gap-1.5">
            {!hideLabel && <Text className="text-detail font-semibold text-secondary">{label}</Text>}
            <View
                className={`flex-row items-start rounded-lg border bg-input ${error ? 'border-error' : restingBorder}`}
            >
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.muted}
                    keyboardAppearance={scheme}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    // No classes: Android ignores their padding on an input, and their line height shifts its text on iOS.
                    style={[
                        { flex: 1, minWidth: 0, minHeight: 44, padding: 11, fontSize: 16, color: colors.fg },
                        { outlineStyle: 'solid', outlineWidth: 0 },
                        input.multiline && { height: 200, textAlignVertical: 'top' },
                    ]}
                    {...input}
                />
                {accessory}
            </View>
            {error ? (
                <Text role="alert" className="text-detail text-error">
                    {error}
                </Text>
            ) : null}
            {hint && !error ? <Text className="text-detail text-muted">{hint}</Text> : null}
        </View>
    );
}
