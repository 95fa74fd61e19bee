import type { SampleStory } from '@/models/sample-story';

/** The sample site runs beside the launcher on a computer, so a phone has none. */
export async function listSampleStories(): Promise<SampleStory[]> {
    return [];
}
