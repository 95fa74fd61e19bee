import type { Database } from '@/storage/database';

import type { ImporterParts } from './create-importer';
import { createPacer } from './fetch/pacer';
import type { Network } from './fetch/page-fetcher';
import type { DownloadStatus } from './queue/download-status';
import { createStoryJobs, type StoryJobs } from './queue/story-jobs';

export { previewLink, previewText } from './preview/previews';
export { downloadAgain, fetchForPlayer } from './queue/single-chapter';

/** The heavy half of the importer: it brings in the HTML parser, the site rules and the language detector. */
export type Engine = {
    db: Database;
    network: Network;
    jobs: StoryJobs;
    status: DownloadStatus;
    chapterLimit(): number | null;
};

export function createEngine(
    { db, transport, clock, isOnline, chapterLimit }: ImporterParts,
    status: DownloadStatus,
): Engine {
    const network = { transport, clock, isOnline, pacer: createPacer(clock) };
    return { db, network, jobs: createStoryJobs(db, network, status), status, chapterLimit };
}
