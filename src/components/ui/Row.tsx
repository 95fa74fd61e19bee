import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

export const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 border-t border-border px-4';

export type RowLabelProps = { label: string; detail?: string; icon?: IconName; destructive?: boolean };

export function RowLabel({ label, detail, icon, destructive }: RowLabelProps) {
    return (
        <View className="flex-1 flex-row items-center gap-3 py-3">
            {icon && <Icon name={icon} size={19} color={destructive ? 'error' : 'secondary'} />}
            <View className="flex-1 gap-0.5">
                <Text className={`text-label ${destructive ? 'text-error' : 'text-fg'}`}>{label}</Text>
                {detail ? <Text className="text-detail text-muted">{detail}</Text> : null}
            </View>
        </View>
    );
}

type Props = RowLabelProps & {
    value?: string;
    onPress?(): void;
    /** A row that opens something has a chevron. Turn it off for one that acts at once. */
    chevron?: boolean;
    busy?: boolean;
    /** A control at the row's end, such as a Stepper. */
    children?: ReactNode;
};

export function Row({ value, onPress, chevron = true, busy, children, ...label }: Props) {
    const content = (
        <>
            <RowLabel {...label} />
            {value ? (
                <Text numberOfLines={1} className="max-w-[45%] text-label text-muted">
                    {value}
                </Text>
            ) : null}
            {busy && <Spinner />}
            {children}
        </>
    );
    if (!onPress) {
        return <View className={ROW_CLASSES}>{content}</View>;
    }
    return (
        <Pressable
            role="button"
            disabled={busy}
            onPress={() => onPress()}
            className={`${ROW_CLASSES} active:bg-pressed`}
        >
            {content}
            {chevron && !label.destructive && <Icon name="chevron-forward" size={17} color="faded" />}
        </Pressable>
    );
}

/** A row that holds anything: segments, a field, a progress bar. */
export function RowFrame({ children }: { children: ReactNode }) {
    return <View className="gap-2.5 border-t border-border px-4 py-3.5">{children}</View>;
}
