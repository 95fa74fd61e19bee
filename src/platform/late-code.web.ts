/** Puts the code that loads on first use into the browser's cache, so that it is there offline. */
export async function fetchLateCode(): Promise<void> {
    try {
        const paths = (await (await fetch('/scripts')).json()) as string[];
        for (const href of paths) {
            document.head.append(Object.assign(document.createElement('link'), { rel: 'prefetch', href }));
        }
    } catch {
        // Without the launcher's list, each script is fetched when it is needed.
    }
}
