/** A browser has no share sheet that sends to a page. */
export function takeSharedText(): string {
    return '';
}
