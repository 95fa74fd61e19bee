/** A story on the launcher's sample site, for a newcomer to try. */
export type SampleStory = { title: string; description: string; url: string };
