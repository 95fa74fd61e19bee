import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

import { PasteButton } from './PasteButton';

type Props = { link: string; error?: string; onChange(link: string): void; onSubmit(): void };

export function LinkFields({ link, error, onChange, onSubmit }: Props) {
    return (
        <TextField
            label="Story link"
            placeholder="https://"
            hint="Any chapter works, and so does the story’s main page."
            inputMode="url"
            returnKeyType="go"
            autoCapitalize="none"
            autoCorrect={false}
            value={link}
            error={error}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            accessory={
                link ? (
                    <IconButton
                        icon="close-circle"
                        label="Clear"
                        size={18}
                        color="faded"
                        onPress={() => onChange('')}
                    />
                ) : (
                    <PasteButton onPaste={(pasted) => onChange(pasted.replace(/\s+/g, ' ').trim())} />
                )
            }
        />
    );
}
