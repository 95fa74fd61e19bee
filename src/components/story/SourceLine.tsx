import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { openLink } from '@/platform/open-link';
import { showFailure } from '@/stores/notice-store';

export function SourceLine({ sourceUrl }: { sourceUrl: string | null }) {
    // An address may come from another device, so only a web address is offered as a link.
    const host = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(sourceUrl ?? '')?.[1];
    if (!sourceUrl || !host) {
        return (
            <View className="flex-row items-center gap-1.5">
                <Icon name="document-text-outline" size={14} color="muted" />
                <Text className="text-detail text-muted">Pasted text</Text>
            </View>
        );
    }
    return (
        <Pressable
            role="link"
            aria-label={`Source: ${host}`}
            onPress={() => openLink(sourceUrl).catch(showFailure)}
            className="-my-[13px] min-h-touch max-w-full flex-row items-center gap-1.5 self-start active:opacity-60"
        >
            <Icon name="link" size={15} color="accent" />
            <Text numberOfLines={1} className="shrink text-detail text-accent">
                {host}
            </Text>
        </Pressable>
    );
}
