const LIST_PAGE = /([?&](?:page|paged|pg|toc|pagenum)=|\/page[-/]|\/index_|[^/]\/[^/?]+\/?\?p=)(\d+)/;
/** The page's number in `12_2.html`, `chapter-3/2`, `/page/2` or `?page=2`. A closing slash is not part of it. */
const LATER_CHAPTER_PAGE =
    /(?:(?<=\d)_\d{1,2}(?=\.html?$|\/?$)|(?:(chapter[^/]*\d[^/]*)\/\d{1,2}|\/page\/\d+)(?=\/?$)|[?&](?:page|pg)=\d+$)/i;

/** Where two addresses differ in one number only: the two values, and the address for any other value. */
export function differingNumber(one: string, other: string) {
    const [pieces, otherPieces] = [one.split(/(\d+)/), other.split(/(\d+)/)];
    const differing = pieces.flatMap((piece, index) => (piece === otherPieces[index] ? [] : [index]));
    const [at = 0] = differing;
    if (pieces.length !== otherPieces.length || differing.length !== 1 || at % 2 === 0) {
        return null;
    }
    const width = pieces[at]!.startsWith('0') ? pieces[at]!.length : 0;
    return {
        values: [Number(pieces[at]), Number(otherPieces[at])] as const,
        withValue: (value: number) =>
            pieces.map((piece, index) => (index === at ? `${value}`.padStart(width, '0') : piece)).join(''),
    };
}

/** Page 1 of the paged list that `url` is a later page of, else `url`. */
export function firstListPage(url: string): string {
    return url.replace(LIST_PAGE, (whole, label: string, page: string) => (Number(page) > 1 ? `${label}1` : whole));
}

/** Where a chapter would start if `url` is one of its later pages. */
export function likelyFirstPage(url: string): string | null {
    const start = url.replace(LATER_CHAPTER_PAGE, '$1');
    return start === url ? null : start;
}
