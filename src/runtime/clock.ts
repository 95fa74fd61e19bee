import { createClock } from '@/utils/clock';

export const clock = createClock();
