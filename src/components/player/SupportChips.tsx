import { ScrollView, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import type { SupportLink } from '@/models/chapter';
import { openLink } from '@/platform/open-link';
import { showFailure } from '@/stores/notice-store';
import { supportServiceName } from '@/utils/support-service-name';

export function SupportChips({ links }: { links: SupportLink[] }) {
    if (links.length === 0) {
        return null;
    }
    return (
        <View className="border-b border-border">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerClassName="grow justify-center gap-2 px-4"
            >
                {links.map(({ kind, url }) => (
                    <Pill
                        key={url}
                        role="link"
                        icon="heart"
                        label={`Support on ${supportServiceName(kind)}`}
                        onPress={() => openLink(url).catch(showFailure)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
