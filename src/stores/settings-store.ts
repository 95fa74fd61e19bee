import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { settingsFile } from '@/platform/settings-file';
import { errorMessage } from '@/utils/error-message';

import { showFailure } from './notice-store';

const SETTINGS_KEY = 'settings';
const FORMAT_VERSION = 1;

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

let loading: Promise<void> | undefined;

/** Reads the saved settings, once. A failed read rejects, so that defaults are never saved over them. */
export function loadSettings(): Promise<void> {
    loading ??= settingsFile.getItem(SETTINGS_KEY).then((saved) => {
        if (saved !== null) {
            useSettingsStore.setState((JSON.parse(saved) as { settings: Partial<Settings> }).settings);
        }
    });
    return loading;
}

export function changeSettings(change: Partial<Settings>): void {
    useSettingsStore.setState(change);
    const saved = JSON.stringify({ version: FORMAT_VERSION, settings: useSettingsStore.getState() });
    settingsFile
        .setItem(SETTINGS_KEY, saved)
        .catch((error: unknown) => showFailure(`The setting could not be saved: ${errorMessage(error)}`));
}
