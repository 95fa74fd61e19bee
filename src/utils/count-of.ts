export function formatNumber(value: number): string {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 chapter", "5,000 chapters". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
