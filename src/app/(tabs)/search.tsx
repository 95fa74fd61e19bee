import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Text, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { SearchResults } from '@/components/search/SearchResults';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { librarySearch } from '@/runtime/search';
import { MAX_QUERY_LENGTH } from '@/search/query';
import { countOf } from '@/utils/count-of';

const WHEN_EMPTY = {
    idle: (
        <EmptyState
            icon="search"
            title="Search your library"
            message="Find a title, a name or a line, and listen from there."
        />
    ),
    done: <EmptyState icon="search" title="No matches" message="Check the spelling, or try fewer words." />,
    searching: null,
    failed: null,
};

export default function SearchScreen() {
    const { text, status, results, problem } = useStore(librarySearch.store);
    const [typed, setTyped] = useState(text);
    const field = useRef<TextInput>(null);
    const summary = results.length > 0 ? `Found in ${countOf(results.length, 'story', 'stories')}` : ' ';

    useFocusEffect(useCallback(() => void librarySearch.refresh(), []));

    function search(next: string) {
        setTyped(next);
        void librarySearch.search(next);
    }

    function clear() {
        search('');
        field.current?.focus();
    }

    return (
        <Screen>
            <View className="gap-2 px-4 pt-3 pb-2">
                <TextField
                    ref={field}
                    label="Search titles and text"
                    hideLabel
                    placeholder="Search titles and text"
                    value={typed}
                    onChangeText={search}
                    maxLength={MAX_QUERY_LENGTH}
                    autoFocus
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="search"
                    accessory={
                        typed ? (
                            <IconButton icon="close-circle" label="Clear" size={19} color="muted" onPress={clear} />
                        ) : null
                    }
                />
                <Text testID="search-status" aria-live="polite" className="text-detail text-muted">
                    {status === 'searching' ? 'Searching…' : summary}
                </Text>
                {status === 'failed' && (
                    <Banner
                        tone="error"
                        title="The search could not finish"
                        message={problem}
                        action={{ label: 'Try again', onPress: () => search(typed) }}
                    />
                )}
            </View>
            <SearchResults text={text} results={results} whenEmpty={WHEN_EMPTY[status]} />
        </Screen>
    );
}
