import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

type Props = { title?: string; footer?: string; children: ReactNode };

function SectionTitle({ children }: { children: string }) {
    return (
        <Text
            role="heading"
            aria-level={2}
            className="px-1 text-detail font-semibold tracking-[0.5px] text-muted uppercase"
        >
            {children}
        </Text>
    );
}

/** A settings card. It holds Row, SwitchRow and RowFrame. */
export function Section({ title, footer, children }: Props) {
    return (
        <View className="gap-2">
            {title ? <SectionTitle>{title}</SectionTitle> : null}
            <View className="overflow-hidden rounded-card bg-card">
                {/* Every row draws a divider above itself, and this hides the first. */}
                <View className="-mt-px">{children}</View>
            </View>
            {footer ? <Text className="px-1 text-detail text-muted">{footer}</Text> : null}
        </View>
    );
}
