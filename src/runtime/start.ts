import { loadSettings } from '@/stores/settings-store';

import { database } from './database';

let starting: Promise<void> | undefined;

/** Opens what every screen needs. It runs once, however often it is called. */
export function startApp(): Promise<void> {
    starting ??= Promise.all([database.ready(), loadSettings()]).then(() => undefined);
    return starting;
}
