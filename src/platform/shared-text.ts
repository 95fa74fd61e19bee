import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** What another app sent through the share sheet. Each share is given out once. */
export function takeSharedText(): string {
    const payloads = getSharedPayloads();
    clearSharedPayloads();
    return payloads
        .filter(({ shareType }) => shareType === 'url' || shareType === 'text')
        .map(({ value }) => value)
        .join('\n');
}
