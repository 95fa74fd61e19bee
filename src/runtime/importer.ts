import { createImporter } from '@/import/create-importer';
import { FREE_IMPORT_CAP } from '@/import/importer';
import { isOnline, onReconnect } from '@/platform/network';
import { pageTransport } from '@/platform/page-transport';
import { showFailure } from '@/stores/notice-store';
import { useSettingsStore } from '@/stores/settings-store';

import { clock } from './clock';
import { database } from './database';

export const importer = createImporter({
    db: database,
    transport: pageTransport,
    clock,
    isOnline,
    chapterLimit: () => (useSettingsStore.getState().isPro ? null : FREE_IMPORT_CAP),
    onFailure: showFailure,
});

onReconnect(importer.resume);

useSettingsStore.subscribe(({ isPro }, before) => {
    if (isPro && !before.isPro) {
        importer.resume();
    }
});
