/** expo-sharing opens the app at `scheme://expo-sharing`, and keeps what was shared until the Import screen takes it. */
export function redirectSystemPath({ path }: { path: string }): string {
    return /^[^:]+:\/\/expo-sharing\b/.test(path) ? `/import?share=${Date.now()}` : path;
}
