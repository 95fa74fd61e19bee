import { useState } from 'react';
import { Text } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Credit } from '@/models/credit';

export function CreditSection({ title, credits }: { title: string; credits: Credit[] }) {
    const [opened, setOpened] = useState<Credit | null>(null);
    return (
        <Section title={title}>
            {credits.map((credit) => (
                <Row key={credit.name} label={credit.name} value={credit.licence} onPress={() => setOpened(credit)} />
            ))}
            {opened && (
                <Sheet title={opened.name} onClose={() => setOpened(null)}>
                    <Text selectable className="px-1 text-detail text-body">
                        {/* Licence files are wrapped for a terminal. */}
                        {opened.text.replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ')}
                    </Text>
                </Sheet>
            )}
        </Section>
    );
}
