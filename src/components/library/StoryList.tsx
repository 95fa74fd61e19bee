import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { ShelfChoices } from '@/components/shelves/ShelfChoices';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Shelf } from '@/models/shelf';
import type { StorySummary } from '@/models/story';
import { storyRoute } from '@/utils/routes';

import { EmptyLibrary } from './EmptyLibrary';
import { ShelfTabs } from './ShelfTabs';
import { StoryCard } from './StoryCard';

type Props = { stories: StorySummary[]; shelves: Shelf[] };

function EmptyShelf() {
    return (
        <EmptyState
            icon="albums-outline"
            title="Nothing on this shelf"
            message="Press and hold a story in All to put it here."
        />
    );
}

export function StoryList({ stories, shelves }: Props) {
    const [chosenShelfId, setChosenShelfId] = useState<string | null>(null);
    const [shelvingId, setShelvingId] = useState<string | null>(null);
    const shelf = shelves.find(({ id }) => id === chosenShelfId);
    const shelving = stories.find(({ id }) => id === shelvingId);

    return (
        <>
            {stories.length + shelves.length > 0 && (
                <ShelfTabs shelves={shelves} chosenId={shelf?.id ?? null} onChoose={setChosenShelfId} />
            )}
            {/* Not a FlashList, which measures and draws several times over before it shows a row, at every launch. */}
            <FlatList
                key={shelf?.id}
                data={shelf ? stories.filter(({ shelfIds }) => shelfIds.includes(shelf.id)) : stories}
                keyExtractor={(story) => story.id}
                initialNumToRender={8}
                windowSize={5}
                contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
                ListEmptyComponent={stories.length === 0 ? EmptyLibrary : EmptyShelf}
                renderItem={({ item }) => (
                    <StoryCard
                        story={item}
                        onOpen={() => router.push(storyRoute(item.id))}
                        onShelve={() => setShelvingId(item.id)}
                    />
                )}
            />
            {shelving && (
                <Sheet title={shelving.title} onClose={() => setShelvingId(null)}>
                    <ShelfChoices story={shelving} />
                </Sheet>
            )}
        </>
    );
}
