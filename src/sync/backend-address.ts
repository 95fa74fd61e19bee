const PRIVATE_HOSTS = [
    /^(localhost|.+\.(localhost|local|home\.arpa))$/,
    /^(127|10)(\.\d+){3}$/,
    /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
    /^\[(::1|f[cd][\da-f]{2}:.*)]$/,
];

function parseUrl(text: string): URL | null {
    try {
        return new URL(text.includes('://') ? text : `https://${text}`);
    } catch {
        return null;
    }
}

/** The address in the one form that a token is tied to. Throws with words for the listener. */
export function parseBackendAddress(typed: string): string {
    const url = parseUrl(typed.trim());
    if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password || url.search) {
        throw new Error('Type the address of a sync server, such as https://sync.example.com.');
    }
    if (url.protocol === 'http:' && !PRIVATE_HOSTS.some((pattern) => pattern.test(url.hostname))) {
        throw new Error('A server outside your own network needs an https:// address.');
    }
    return url.origin + url.pathname.replace(/\/+$/, '');
}
