import type { Settings } from '@/models/settings';

/** The only screens that may show an ad. */
export type AdPlacement = 'library' | 'story-detail';

/** Where an ad network plugs in. `View` is whatever the screen draws: a React node in the app. */
export type AdSlot<View> = { render(placement: AdPlacement): View | null };

/** The local version. No ad network is connected, so it has nothing to draw and the slot stays an empty placeholder. */
export function createLocalAdSlot<View>(): AdSlot<View> {
    return { render: () => null };
}

export function showsAds({ isPro, adsEnabled }: Pick<Settings, 'isPro' | 'adsEnabled'>): boolean {
    return adsEnabled && !isPro;
}
