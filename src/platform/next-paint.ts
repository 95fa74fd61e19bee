// A page that is hidden draws no frames.
const LONGEST_WAIT_MS = 500;

/** Resolves once what has been rendered so far is on the screen. */
export function nextPaint(): Promise<void> {
    return new Promise((resolve) => {
        requestAnimationFrame(() => setTimeout(resolve));
        setTimeout(resolve, LONGEST_WAIT_MS);
    });
}
