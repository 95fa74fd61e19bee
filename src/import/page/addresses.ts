/** The absolute http(s) address that `href` names, or null. */
export function resolveUrl(href: string | undefined, base: string): string | null {
    const trimmed = href?.trim();
    if (!trimmed || trimmed === '#') {
        return null;
    }
    try {
        const url = new URL(trimmed, base);
        return url.protocol === 'https:' || url.protocol === 'http:' ? url.href : null;
    } catch {
        return null;
    }
}

export function hostOf(url: string): string {
    return /^(?:https?:)?\/\/(?:www\.|m\.)?([^/?#]*)/i.exec(url)?.[1]?.toLowerCase() ?? '';
}

/** The path and query, with no trailing slash. Mirrors and old hosts of one site share it. */
export function pathOf(url: string): string {
    return url.replace(/^(?:https?:)?\/\/[^/?#]*|#.*$/gi, '').replace(/\/(?:index\.\w+)?(?=\?|$)/, '');
}

export function fragmentOf(url: string): string {
    return /#(.*)$/.exec(url)?.[1] ?? '';
}

/** Equal for two addresses of one chapter. In a forum, the post in the fragment is the chapter. */
export function placeOf(url: string): string {
    return /^(?:post-?|p|msg)\d+$/.test(fragmentOf(url)) ? `#${fragmentOf(url)}` : pathOf(url);
}

/** The path as a folder that a story's chapters could lie in: no query and no file ending. */
export function folderOf(url: string): string {
    return `${pathOf(url).replace(/\?.*|\.\w{3,5}(?=\?|$).*/, '')}/`;
}

/** Whether `url` is a folder above `pageUrl`, as a story's page is above its chapters. */
export function leadsUp(url: string, pageUrl: string): boolean {
    const [folder, pageFolder] = [folderOf(url), folderOf(pageUrl)];
    return !/[?#]/.test(url) && folder !== pageFolder && pageFolder.startsWith(folder);
}

/** The site's name without its ending, which survives a move to a mirror or away from a blog host. */
export function siteNameOf(url: string): string {
    const labels = hostOf(url).replace(/:\d+$/, '').split('.');
    const named = labels
        .slice(0, -1)
        .filter((label) => !/^(?:wordpress|blogspot|tumblr|github|com?|org|net)$/.test(label));
    return named.at(-1) ?? labels[0] ?? '';
}

export function isSameSite(url: string, pageUrl: string): boolean {
    return hostOf(url) === hostOf(pageUrl) || siteNameOf(url).slice(0, 8) === siteNameOf(pageUrl).slice(0, 8);
}
