import { useState } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Story } from '@/models/story';
import { database } from '@/runtime/database';
import { editStory } from '@/storage/story-storage';
import { showFailure } from '@/stores/notice-store';

import { LANGUAGE_NAMES, languageName } from './languages';

/** The language is guessed at import, and a wrong guess would leave the story without a voice. */
export function LanguageRow({ story }: { story: Story }) {
    const [isPicking, setIsPicking] = useState(false);
    // A guess that is not on the list stays on offer, so that a stray tap can be undone.
    const [codes] = useState(() => [...new Set([story.language, ...Object.keys(LANGUAGE_NAMES)])]);

    return (
        <>
            <Row
                icon="language-outline"
                label="Language"
                value={languageName(story.language)}
                onPress={() => setIsPicking(true)}
            />
            {isPicking && (
                <Sheet title="The story is written in" onClose={() => setIsPicking(false)}>
                    <Section>
                        {codes.map((language) => (
                            <ChoiceRow
                                key={language}
                                role="radio"
                                label={languageName(language)}
                                checked={language === story.language}
                                onPress={() => editStory(database, story.id, { language }).catch(showFailure)}
                            />
                        ))}
                    </Section>
                </Sheet>
            )}
        </>
    );
}
