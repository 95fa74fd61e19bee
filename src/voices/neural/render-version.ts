/** Raise it whenever the same request would sound different, so that cached audio is rendered again. */
export const RENDER_VERSION = 1;
