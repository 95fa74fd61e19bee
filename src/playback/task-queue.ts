export type TaskQueue = (task: () => Promise<void> | void) => Promise<void>;

/** Runs tasks one at a time, so that each starts from where the last one left the listener. It never rejects. */
export function createTaskQueue(onFailure: (error: unknown) => void): TaskQueue {
    let last = Promise.resolve();
    return (task) => (last = last.then(task).catch(onFailure));
}
