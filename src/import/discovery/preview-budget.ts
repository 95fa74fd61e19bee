import type { Visit } from './chapter-page';

const PREVIEW_REQUESTS = 4;

export function requestsLeft({ reader }: Visit): number {
    return PREVIEW_REQUESTS - reader.countRequests();
}

/** For pages that a preview can do without. Once its requests are spent, they fail as if the site had not answered. */
export function withinBudget(visit: Visit): Visit {
    return { ...visit, errand: { ...visit.errand, mostRequests: PREVIEW_REQUESTS } };
}
