import { useState } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Story } from '@/models/story';
import { database } from '@/runtime/database';
import { setOnShelf } from '@/storage/shelf-storage';
import { useShelves } from '@/stores/library-queries';
import { showFailure } from '@/stores/notice-store';

import { ShelfNameSheet } from './ShelfNameSheet';

/** Ticks the shelves that a story is on. A new shelf made here gets the story at once. */
export function ShelfChoices({ story }: { story: Pick<Story, 'id' | 'shelfIds'> }) {
    const shelves = useShelves();
    const [isNaming, setIsNaming] = useState(false);
    const shelve = (shelfId: string, isOn: boolean) => setOnShelf(database, story.id, shelfId, isOn).catch(showFailure);

    return (
        <Section title="Shelves">
            <Loaded query={shelves}>
                {(all) =>
                    all.map(({ id, name }) => {
                        const isOn = story.shelfIds.includes(id);
                        return (
                            <ChoiceRow
                                key={id}
                                role="checkbox"
                                label={name}
                                checked={isOn}
                                onPress={() => shelve(id, !isOn)}
                            />
                        );
                    })
                }
            </Loaded>
            <Row icon="add" label="New shelf" chevron={false} onPress={() => setIsNaming(true)} />
            {isNaming && <ShelfNameSheet onSaved={(id) => shelve(id, true)} onClose={() => setIsNaming(false)} />}
        </Section>
    );
}
