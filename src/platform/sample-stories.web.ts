import type { SampleStory } from '@/models/sample-story';

export async function listSampleStories(): Promise<SampleStory[]> {
    // Without the launcher there are no samples to offer, which is no error.
    return fetch('/samples')
        .then((reply) => reply.json() as Promise<SampleStory[]>)
        .catch(() => []);
}
