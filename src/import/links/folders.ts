import { folderOf, pathOf } from '../page/addresses';

/** Whether `url` lies under `folderUrl`, as a chapter often does under its story. */
export function isBeneath(url: string, folderUrl: string): boolean {
    return !folderUrl.includes('?') && pathOf(url).startsWith(folderOf(folderUrl));
}

/** The folder that a page is in, with any date left out, since a blog files each post under its own. */
export function parentFolderOf(url: string): string {
    return pathOf(url)
        .replace(/\?.*/, '')
        .replace(/\/(?:19|20)\d\d(?:\/\d\d){1,2}(?=\/)/, '')
        .replace(/[^/]*$/, '');
}
