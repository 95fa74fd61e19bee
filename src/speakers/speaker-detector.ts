import type { Settings } from '@/models/settings';
import { findQuotations } from '@/narration/find-quotations';
import type { LanguageModel } from '@/services/language-models/language-model';
import { ProviderError } from '@/services/providers/provider-error';
import { getChapter } from '@/storage/chapter-storage';
import type { Database } from '@/storage/database';
import { getSpeakerMap, listCast, saveSpeakerMap } from '@/storage/speaker-storage';
import { getStory } from '@/storage/story-storage';
import { errorMessage } from '@/utils/error-message';

import { askSpeakers } from './ask-speakers';
import { castSpeakers } from './cast';

export type DetectionStatus = { isWorking: boolean; problem: string | null };

export type DetectorSetup = {
    db: Database;
    settings(): Pick<Settings, 'speakerDetectionConsent' | 'llmModel'>;
    languageModel(): Promise<LanguageModel>;
    report(storyId: string, status: DetectionStatus): void;
    notify(message: string): void;
};

export type SpeakerDetector = {
    /** Maps these chapters in turn, in place of any that were still waiting. It never rejects. */
    detect(chapterIds: string[]): Promise<void>;
    /** Lets the chapters that failed be sent again. */
    forgetFailures(): void;
};

export function createSpeakerDetector(setup: DetectorSetup): SpeakerDetector {
    const { db, settings, report } = setup;
    // A bad answer is paid for too, so a chapter that failed is not sent again by itself.
    const failed = new Set<string>();
    let wanted: string[] = [];
    let working = Promise.resolve();
    let lastProblem: string | null = null;

    function fail(storyId: string, chapterId: string, error: unknown): void {
        const problem = errorMessage(error);
        const kind = error instanceof ProviderError ? error.kind : 'reply';
        if (kind !== 'offline') {
            failed.add(chapterId);
        }
        // The next chapter would meet the same refusal.
        if (kind !== 'reply') {
            wanted = [];
        }
        if (problem !== lastProblem) {
            setup.notify(`The speakers of a chapter could not be found, so one voice reads it. ${problem}`);
        }
        lastProblem = problem;
        report(storyId, { isWorking: false, problem });
    }

    async function mapChapter(chapterId: string): Promise<void> {
        const chapter = failed.has(chapterId) ? null : await getChapter(db, chapterId);
        const story = chapter && (await getStory(db, chapter.storyId));
        if (!story?.speakerDetection || !settings().speakerDetectionConsent || (await getSpeakerMap(db, chapter!))) {
            return;
        }
        const { text, marks } = chapter!;
        const quotations = findQuotations({ text, marks, language: story.language });
        if (quotations.length === 0) {
            return;
        }
        report(story.id, { isWorking: true, problem: null });
        try {
            const languageModel = await setup.languageModel();
            const model = settings().llmModel ?? (await languageModel.listModels())[0]?.id ?? '';
            const knownNames = (await listCast(db, story.id)).map(({ name }) => name);
            const { segments, speakers } = await askSpeakers(languageModel, { model, text, quotations, knownNames });
            await saveSpeakerMap(db, chapter!, async (tx) => ({
                segments,
                characters: castSpeakers(speakers, await listCast(tx, story.id)),
            }));
            lastProblem = null;
            report(story.id, { isWorking: false, problem: null });
        } catch (error) {
            fail(story.id, chapterId, error);
        }
    }

    async function work(): Promise<void> {
        for (let chapterId; (chapterId = wanted.shift());) {
            await mapChapter(chapterId);
        }
    }

    return {
        detect(chapterIds) {
            wanted = [...chapterIds];
            // One at a time, so that each chapter is told the names from the last, and none is paid for twice.
            working = working.then(work).catch((error: unknown) => setup.notify(errorMessage(error)));
            return working;
        },
        forgetFailures() {
            failed.clear();
            lastProblem = null;
        },
    };
}
