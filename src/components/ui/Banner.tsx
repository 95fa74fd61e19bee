import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon, type IconName } from './Icon';

type Props = {
    title: string;
    message?: string | null;
    tone?: 'info' | 'error';
    icon?: IconName;
    /** The buttons that lead on. */
    children?: ReactNode;
};

/** A message that stays on the page, where a toast would be missed. */
export function Banner({ title, message, tone = 'info', icon, children }: Props) {
    const isError = tone === 'error';
    return (
        <View className="gap-3 rounded-card bg-card p-4">
            <View role={isError ? 'alert' : 'status'} aria-live="polite" className="flex-row gap-3">
                <Icon
                    name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
                    color={isError ? 'error' : 'accent'}
                />
                <View className="flex-1 gap-0.5">
                    <Text className="text-label font-semibold text-fg">{title}</Text>
                    {message ? <Text className="text-detail text-secondary">{message}</Text> : null}
                </View>
            </View>
            {children}
        </View>
    );
}
