import { Section } from '@/components/ui/Section';
import type { Story } from '@/models/story';
import { findSpeakersNow } from '@/runtime/speaker-detection';

import { CharacterList } from './CharacterList';
import { ServiceSwitch } from './ServiceSwitch';

export function SpeakerSections({ story }: { story: Story }) {
    return (
        <>
            <Section title="With your own keys" footer="With either on, this story’s text goes to that provider.">
                <ServiceSwitch story={story} service="speakerDetection" onReady={() => findSpeakersNow(story.id)} />
                <ServiceSwitch story={story} service="premiumVoice" />
            </Section>
            {story.speakerDetection && <CharacterList story={story} />}
        </>
    );
}
