import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowLabel } from './Row';

const MARKS = {
    radio: { on: 'radio-button-on', off: 'radio-button-off' },
    checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

type Props = {
    role: keyof typeof MARKS;
    label: string;
    detail?: string;
    checked: boolean;
    disabled?: boolean;
    onPress(): void;
    /** A second control at the row's end, such as a preview button. */
    children?: ReactNode;
};

/** One option of a picker, inside a Section. */
export function ChoiceRow({ role, label, detail, checked, disabled, onPress, children }: Props) {
    return (
        <View className="flex-row items-center border-t border-border">
            <Pressable
                role={role}
                aria-checked={checked}
                disabled={disabled}
                onPress={() => onPress()}
                className={`min-h-[52px] flex-1 flex-row items-center gap-3 px-4 active:bg-pressed ${disabled ? 'opacity-50' : ''}`}
            >
                <Icon name={MARKS[role][checked ? 'on' : 'off']} size={22} color={checked ? 'accent' : 'faded'} />
                <RowLabel label={label} detail={detail} />
            </Pressable>
            {children ? <View className="pr-1.5">{children}</View> : null}
        </View>
    );
}
