import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { createLocalAdSlot, showsAds, type AdPlacement } from '@/services/ads';
import { useSettingsStore } from '@/stores/settings-store';

const adSlot = createLocalAdSlot<ReactNode>();

export function AdBanner({ placement }: { placement: AdPlacement }) {
    const isShown = useSettingsStore(showsAds);
    if (!isShown) {
        return null;
    }
    return (
        <View testID="ad-slot" className="min-h-[50px] items-center justify-center border-t border-border">
            {adSlot.render(placement) ?? <Text className="text-caption text-muted">Ad space</Text>}
        </View>
    );
}
