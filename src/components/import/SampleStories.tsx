import { useEffect, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { SampleStory } from '@/models/sample-story';
import { listSampleStories } from '@/platform/sample-stories';

export function SampleStories({ onChoose }: { onChoose(url: string): void }) {
    const [samples, setSamples] = useState<SampleStory[]>([]);
    useEffect(() => void listSampleStories().then(setSamples), []);

    if (samples.length === 0) {
        return null;
    }
    return (
        <Section title="Or try a sample">
            {samples.map(({ title, description, url }) => (
                <Row key={url} label={title} detail={description} onPress={() => onChoose(url)} />
            ))}
        </Section>
    );
}
