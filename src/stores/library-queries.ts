import { getResumePoint, listChapterPage } from '@/storage/chapter-list-storage';
import { listDictionary } from '@/storage/dictionary-storage';
import { listShelves } from '@/storage/shelf-storage';
import { getStory, listStories } from '@/storage/story-storage';

import { mirrorQuery } from './mirror-query';

export const useStories = mirrorQuery(['stories', 'chapters', 'progress'], listStories);
export const useStory = mirrorQuery(['stories', 'chapters', 'progress'], getStory);
export const useResumePoint = mirrorQuery(['stories', 'chapters', 'progress'], getResumePoint);
export const useChapterPage = mirrorQuery(['chapters', 'progress'], listChapterPage);
export const useShelves = mirrorQuery(['shelves'], listShelves);
export const useDictionary = mirrorQuery(['dictionary'], listDictionary);
