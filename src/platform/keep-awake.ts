import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Returns the way to let the screen sleep again. A device that refuses, as in battery saver, just dims as usual. */
export function keepScreenOn(holder: string): () => void {
    const holding = activateKeepAwakeAsync(holder);
    holding.catch(() => undefined);
    return () => void holding.then(() => deactivateKeepAwake(holder)).catch(() => undefined);
}
