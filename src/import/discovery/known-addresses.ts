import { sourceKeyOf, withoutHost } from '../links/source-key';

export type KnownAddresses = ReturnType<typeof createKnownAddresses>;

/** Finds a chapter's source key from any spelling of its address, on any of the site's hosts. */
export function createKnownAddresses(chapters: { url: string | null; sourceKey: string }[]) {
    const keys = new Map<string, string>();
    const add = ({ url, sourceKey }: (typeof chapters)[number]) =>
        url && keys.set(withoutHost(sourceKeyOf(url)), sourceKey);
    chapters.forEach(add);
    return { add, find: (url: string) => keys.get(withoutHost(sourceKeyOf(url))) };
}
