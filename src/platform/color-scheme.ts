import { Appearance } from 'react-native';

import type { ThemeChoice } from '@/models/settings';

/** Makes the style classes, and the system's own controls, follow the listener's choice. */
export function applyThemeChoice(choice: ThemeChoice): void {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
