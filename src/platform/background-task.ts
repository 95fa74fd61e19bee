import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

/** Returns the way to ask the system to run the task. `signal` aborts when iOS takes its time back. */
export type DefineBackgroundTask = (
    name: string,
    intervalMs: number,
    work: (signal: AbortSignal) => Promise<void>,
) => () => Promise<void>;

/** Must be called as a module loads, because the system may start the app for the task alone. */
export const defineBackgroundTask: DefineBackgroundTask = (name, intervalMs, work) => {
    TaskManager.defineTask(name, async () => {
        const expiry = new AbortController();
        const subscription = BackgroundTask.addExpirationListener(() => expiry.abort());
        try {
            await work(expiry.signal);
            return BackgroundTask.BackgroundTaskResult.Success;
        } catch {
            return BackgroundTask.BackgroundTaskResult.Failed;
        } finally {
            subscription.remove();
        }
    });
    return () => BackgroundTask.registerTaskAsync(name, { minimumInterval: intervalMs / 60_000 });
};
