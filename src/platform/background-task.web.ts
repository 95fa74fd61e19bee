import type { DefineBackgroundTask } from './background-task';

/** A closed tab runs nothing, so in a browser the work is done only when the app is opened. */
export const defineBackgroundTask: DefineBackgroundTask = () => async () => undefined;
