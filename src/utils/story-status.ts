import type { StoryChecks } from '@/models/story';

const FAILURES_BEFORE_WARNING = 3;

export function areChecksFailing({ failedCheckCount }: StoryChecks): boolean {
    return failedCheckCount >= FAILURES_BEFORE_WARNING;
}
