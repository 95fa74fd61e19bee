import { Platform } from 'react-native';

import { isInForeground } from '@/platform/app-state';
import { createProcessorBudget } from '@/playback/processor-budget';

import { clock } from './clock';

/** Shared by everything that renders speech, because iOS rations the whole app's processor in the background. */
export const processorBudget = createProcessorBudget(clock, () => Platform.OS === 'ios' && !isInForeground());
