import { CHECK_INTERVAL_MS } from '@/import/create-importer';
import { onForegroundChange } from '@/platform/app-state';
import { defineBackgroundTask } from '@/platform/background-task';
import { onReconnect } from '@/platform/network';
import { notifications } from '@/platform/notifications';
import { showFailure } from '@/stores/notice-store';
import { loadSettings, useSettingsStore } from '@/stores/settings-store';
import { countOf } from '@/utils/count-of';

import { importer } from './importer';

export const requestNotificationPermission = notifications.requestPermission;

async function importNewChapters(signal?: AbortSignal): Promise<void> {
    await loadSettings();
    importer.resume();
    for (const { storyId, title, newChapters } of await importer.checkDueStories(signal)) {
        if (useSettingsStore.getState().notifyNewChapters) {
            await notifications.show({ id: storyId, title, body: countOf(newChapters, 'new chapter') });
        }
    }
}

const registerTask = defineBackgroundTask('auto-import', CHECK_INTERVAL_MS, async (signal) => {
    const expired = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await importNewChapters(signal);
    await Promise.race([importer.whenIdle(), expired]);
});

/** Carries on with downloads and checks at launch and on each return, since phones run background tasks rarely. */
export function startAutoImport(): void {
    const run = () => void importNewChapters().catch(showFailure);
    run();
    onReconnect(run);
    onForegroundChange((inForeground) => inForeground && run());
    registerTask().catch(showFailure);
}
