import { createLocalPurchases, createProActions } from '@/services/purchases';
import { changeSettings } from '@/stores/settings-store';

import { database } from './database';

// The importer and Cache Ahead watch `isPro`, and carry on by themselves.
export const pro = createProActions(createLocalPurchases(database), () =>
    changeSettings({ isPro: true, adsEnabled: false }),
);
