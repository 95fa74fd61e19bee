import type { ThemeChoice } from '@/models/settings';

export function applyThemeChoice(choice: ThemeChoice): void {
    document.documentElement.dataset.theme = choice;
    document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
