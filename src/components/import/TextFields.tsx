import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { countOf } from '@/utils/count-of';

import type { DraftErrors, ImportDraft } from './import-draft';
import { PasteButton } from './PasteButton';

// A text field lays out all of its text, so a whole novel would freeze it.
const LONGEST_EDITABLE_TEXT = 100_000;

type Props = { draft: ImportDraft; errors: DraftErrors; onChange(change: Partial<ImportDraft>): void };

export function TextFields({ draft: { title, text }, errors, onChange }: Props) {
    return (
        <>
            <TextField
                label="Title"
                autoCapitalize="words"
                maxLength={300}
                value={title}
                error={errors.title}
                onChangeText={(typed) => onChange({ title: typed })}
            />
            {text.length > LONGEST_EDITABLE_TEXT ? (
                <Banner
                    icon="document-text-outline"
                    title={`${countOf(text.length, 'character')} pasted`}
                    message={`${text.slice(0, 120).replace(/\s+/g, ' ').trim()}…`}
                    action={{ label: 'Remove', onPress: () => onChange({ text: '' }) }}
                />
            ) : (
                <TextField
                    label="Story text"
                    hint="A very long text is split into chapters."
                    multiline
                    value={text}
                    error={errors.text}
                    onChangeText={(typed) => onChange({ text: typed })}
                    accessory={!text && <PasteButton onPaste={(pasted) => onChange({ text: pasted })} />}
                />
            )}
        </>
    );
}
