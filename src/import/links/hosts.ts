export function isLoopback(hostname: string): boolean {
    return /^(?:(?:.+\.)?localhost|127(?:\.\d+){3}|\[::1\])$/.test(hostname);
}

/** An address on this device or its own network, as far as its name shows. */
export function isPrivateHost(hostname: string): boolean {
    const privateRange = /^(?:0|10|169\.254|192\.168|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+){2,3}$|^\[(?:f[cde]|::)/;
    return isLoopback(hostname) || privateRange.test(hostname) || /\.(?:local|lan|internal)$/.test(hostname);
}

export function isOnDomain(hostname: string, domain: string): boolean {
    return hostname === domain || hostname.endsWith(`.${domain}`);
}
