import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useChoices } from '@/hooks/use-choices';
import { useTask } from '@/hooks/use-task';
import type { DictionaryEntry, Pronunciation } from '@/models/dictionary-entry';
import { randomId } from '@/platform/random-id';
import { database } from '@/runtime/database';
import { player } from '@/runtime/player';
import { deleteDictionaryEntry, saveDictionaryEntry } from '@/storage/dictionary-storage';
import { useDictionary } from '@/stores/library-queries';
import { showFailure } from '@/stores/notice-store';

import { checkPronunciation, findEntry, type PronunciationErrors } from './pronunciation-form';

type FormProps = { term: string; entry: DictionaryEntry | undefined; entries: DictionaryEntry[]; onClose(): void };

function PronunciationForm({ term, entry, entries, onClose }: FormProps) {
    const [start] = useState<Pronunciation>(entry ?? { term, phonetic: '', caseSensitive: false });
    const [draft, setDraft] = useState(start);
    const [errors, setErrors] = useState<PronunciationErrors>({});
    const phoneticField = useRef<TextInput>(null);
    const saving = useTask();
    const ask = useChoices();

    function change(fields: Partial<Pronunciation>) {
        setDraft({ ...draft, ...fields });
        setErrors({});
    }

    async function whenValid(act: (pronunciation: Pronunciation) => Promise<void>) {
        const checked = await checkPronunciation(
            draft,
            entries.filter(({ id }) => id !== entry?.id),
        );
        setErrors(checked.errors);
        if (checked.pronunciation) {
            await act(checked.pronunciation);
        }
    }

    const preview = () =>
        whenValid((pronunciation) => player.preview({ text: pronunciation.term, pronunciation })).catch(showFailure);
    const save = () =>
        saving.run(() =>
            whenValid((pronunciation) =>
                saveDictionaryEntry(database, entry?.id ?? randomId(), pronunciation).then(onClose),
            ),
        );
    const askToDelete = ({ id }: DictionaryEntry) =>
        ask({
            title: `Delete “${start.term}”?`,
            choices: [
                { label: 'Delete', destructive: true, run: () => deleteDictionaryEntry(database, id).then(onClose) },
            ],
        });

    return (
        <Sheet
            title={entry ? 'Edit pronunciation' : 'New pronunciation'}
            hasUnsavedText={draft.term !== start.term || draft.phonetic !== start.phonetic}
            onClose={onClose}
            footer={
                <View className="flex-row gap-2">
                    <Button
                        label="Preview"
                        icon="volume-medium"
                        variant="secondary"
                        className="flex-1"
                        onPress={preview}
                    />
                    <Button label="Save" className="flex-1" busy={saving.isBusy} onPress={save} />
                </View>
            }
        >
            <TextField
                label="Term"
                placeholder="Aelwyn"
                autoFocus={!start.term}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                value={draft.term}
                error={errors.term}
                onChangeText={(typed) => change({ term: typed })}
                onSubmitEditing={() => phoneticField.current?.focus()}
            />
            <TextField
                ref={phoneticField}
                label="Sounds like"
                placeholder="EL-win"
                hint="Spell it as it sounds, with the stressed part in capitals."
                autoFocus={Boolean(start.term) && !entry}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                value={draft.phonetic}
                error={errors.phonetic}
                onChangeText={(typed) => change({ phonetic: typed })}
                onSubmitEditing={save}
            />
            <Section>
                <SwitchRow
                    label="Case-sensitive"
                    detail="Only where the capitals match too"
                    value={draft.caseSensitive}
                    onChange={(caseSensitive) => change({ caseSensitive })}
                />
            </Section>
            {saving.error && <Banner tone="error" title="It could not be saved" message={saving.error} />}
            {entry && <Button label="Delete entry" variant="danger" onPress={() => askToDelete(entry)} />}
        </Sheet>
    );
}

type Props = { term?: string; entry?: DictionaryEntry; onClose(): void };

/** Edits `entry`, or the entry that `term` already has, or else adds one. */
export function PronunciationSheet({ term = '', entry, onClose }: Props) {
    const { data: entries, error } = useDictionary();
    if (!entries) {
        return (
            error !== null && (
                <Sheet title="Pronunciation" onClose={onClose}>
                    <Banner tone="error" title="The dictionary could not be read" message={error} />
                </Sheet>
            )
        );
    }
    return (
        <PronunciationForm term={term} entry={entry ?? findEntry(entries, term)} entries={entries} onClose={onClose} />
    );
}
