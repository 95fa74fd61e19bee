import { RowFrame } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

const THEMES = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSection() {
    const chosen = useSettingsStore((settings) => settings.theme);
    return (
        <Section title="Theme">
            <RowFrame>
                <Segments
                    label="Theme"
                    options={THEMES}
                    value={chosen}
                    onChange={(theme) => changeSettings({ theme })}
                />
            </RowFrame>
        </Section>
    );
}
