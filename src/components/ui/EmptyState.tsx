import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon, type IconName } from './Icon';

type Props = {
    title: string;
    message?: string;
    icon?: IconName;
    /** The buttons that lead on. */
    children?: ReactNode;
};

export function EmptyState({ title, message, icon, children }: Props) {
    return (
        <View className="w-full max-w-[360px] items-center gap-2 self-center px-6 pt-10 pb-6">
            {icon && (
                <View className="mb-2 size-20 items-center justify-center rounded-full bg-card">
                    <Icon name={icon} size={32} color="accent" />
                </View>
            )}
            <Text role="heading" aria-level={2} className="text-center text-title font-semibold text-fg">
                {title}
            </Text>
            {message ? <Text className="text-center text-label text-muted">{message}</Text> : null}
            {children ? <View className="mt-4 w-full gap-3">{children}</View> : null}
        </View>
    );
}
