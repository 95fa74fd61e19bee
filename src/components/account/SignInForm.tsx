import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { useTask } from '@/hooks/use-task';
import { sync } from '@/runtime/sync';
import { MIN_PASSWORD_LENGTH } from '@/sync/password-length';
import type { AskAboutLibrary } from '@/sync/sync-client';

import { LibraryQuestion, type LibraryQuestionProps } from './LibraryQuestion';
import { PasswordField } from './PasswordField';

const MODES = [
    { value: 'signIn', label: 'I have an account' },
    { value: 'create', label: 'I’m new' },
] as const;

export function SignInForm({ address, lastEmail }: { address: string; lastEmail: string | null }) {
    const [draft, setDraft] = useState({ email: lastEmail ?? '', password: '', create: false });
    const [errors, setErrors] = useState<{ email?: string; password?: string }>({});
    const [question, setQuestion] = useState<LibraryQuestionProps | null>(null);
    const passwordInput = useRef<TextInput>(null);
    const signingIn = useTask();

    function edit(change: Partial<typeof draft>) {
        setDraft({ ...draft, ...change });
        setErrors({});
        signingIn.clearError();
    }

    const askAboutLibrary: AskAboutLibrary = (held) =>
        new Promise((resolve) => {
            setQuestion({
                ...held,
                answer(choice) {
                    setQuestion(null);
                    resolve(choice);
                },
            });
        });

    const submit = () =>
        signingIn.run(async () => {
            const { credentialsSchema } = await import('@/sync/credentials');
            const { data, error } = credentialsSchema.safeParse(draft);
            if (error) {
                return setErrors(Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])));
            }
            await sync.signIn(address, data, askAboutLibrary);
        });

    return (
        <View className="gap-4">
            <Segments
                label="Sign in or create an account"
                options={MODES}
                value={draft.create ? 'create' : 'signIn'}
                onChange={(mode) => edit({ create: mode === 'create' })}
            />
            <TextField
                label="Email"
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="email"
                returnKeyType="next"
                submitBehavior="submit"
                value={draft.email}
                error={errors.email}
                onChangeText={(email) => edit({ email })}
                onSubmitEditing={() => passwordInput.current?.focus()}
            />
            <PasswordField
                ref={passwordInput}
                isNew={draft.create}
                hint={
                    draft.create ? `At least ${MIN_PASSWORD_LENGTH} characters. Keep it safe: it cannot be reset.` : ''
                }
                value={draft.password}
                error={errors.password}
                onChangeText={(password) => edit({ password })}
                onSubmitEditing={submit}
            />
            {signingIn.error && <Banner tone="error" title={signingIn.error} />}
            <Button label={draft.create ? 'Create account' : 'Sign in'} busy={signingIn.isBusy} onPress={submit} />
            {question && <LibraryQuestion {...question} />}
        </View>
    );
}
