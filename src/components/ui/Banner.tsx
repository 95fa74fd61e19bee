import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = {
    title: string;
    message?: string | null;
    tone?: 'info' | 'error';
    icon?: IconName;
    /** One short way on, beside the text. */
    action?: { label: string; onPress(): void };
    /** Goes under the text: longer buttons, or a progress bar. */
    children?: ReactNode;
};

/** A message that stays on the page, where a toast would be missed. */
export function Banner({ title, message, tone = 'info', icon, action, children }: Props) {
    const isError = tone === 'error';
    return (
        <View className="gap-3 rounded-card bg-card p-3.5">
            <View className="flex-row items-center">
                <View
                    role={isError ? 'alert' : undefined}
                    aria-live={isError ? 'polite' : undefined}
                    className="flex-1 flex-row gap-2.5"
                >
                    <Icon
                        name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
                        color={isError ? 'error' : 'accent'}
                    />
                    <View className="flex-1 gap-0.5">
                        <Text className="text-label font-semibold text-fg">{title}</Text>
                        {message ? <Text className="text-detail text-secondary">{message}</Text> : null}
                    </View>
                </View>
                {action && <Button {...action} variant="plain" className="-my-3 -mr-2.5" />}
            </View>
            {children}
        </View>
    );
}
