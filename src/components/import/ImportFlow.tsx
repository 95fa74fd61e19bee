import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { storyRoute } from '@/utils/routes';

import { draftFromShare, missingFields, type DraftErrors, type ImportDraft, type ImportSource } from './import-draft';
import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';
import { LinkFields } from './LinkFields';
import { PreviewStep } from './PreviewStep';
import { SampleStories } from './SampleStories';
import { TextFields } from './TextFields';
import { useImportPreview } from './use-import-preview';
import { useSharedText } from './use-shared-text';

const SOURCES = [
    { value: 'link', label: 'Link' },
    { value: 'text', label: 'Text' },
] as const;

/** `shareId` changes each time that another app shares something with this one. */
type Props = { initialSource: ImportSource; shareId?: string };

export function ImportFlow({ initialSource, shareId }: Props) {
    const [draft, setDraft] = useState<ImportDraft>({ source: initialSource, link: '', title: '', text: '' });
    const [missing, setMissing] = useState<DraftErrors>({});
    const [savedId, setSavedId] = useState<string | null>(null);
    const { stage, request, edit } = useImportPreview();
    useDiscardGuard(savedId === null && Boolean(draft.link || draft.title || draft.text));

    // In an effect, so that the guard is lifted first.
    useEffect(() => {
        if (savedId !== null) {
            router.replace(storyRoute(savedId));
        }
    }, [savedId]);

    function change(fields: Partial<ImportDraft>) {
        setDraft((current) => ({ ...current, ...fields }));
        setMissing({});
        edit();
    }

    function submit(fields: Partial<ImportDraft> = {}) {
        const next = { ...draft, ...fields };
        const errors = missingFields(next);
        setDraft(next);
        setMissing(errors);
        if (Object.keys(errors).length === 0) {
            Keyboard.dismiss();
            request(next);
        }
    }

    useSharedText(shareId, (shared) => {
        const fields = draftFromShare(shared);
        return fields.source === 'link' ? submit(fields) : change(fields);
    });

    if (stage.name === 'previewing') {
        return <PreviewStep preview={stage.preview} onEdit={edit} onSaved={setSavedId} />;
    }

    const isLink = draft.source === 'link';
    const failure = stage.name === 'editing' ? stage.failure : undefined;
    const linkError = failure?.kind === 'invalid-url' ? `${failure.headline}: ${failure.detail}` : undefined;
    return (
        <>
            <Segments
                label="Import from"
                options={SOURCES}
                value={draft.source}
                onChange={(source) => change({ source })}
            />
            {isLink ? (
                <LinkFields
                    link={draft.link}
                    error={missing.link ?? linkError}
                    onChange={(link) => change({ link })}
                    onSubmit={() => submit()}
                />
            ) : (
                <TextFields draft={draft} errors={missing} onChange={change} />
            )}
            {stage.name === 'working' && <ImportProgress step={stage.step} onCancel={edit} />}
            {failure && !linkError ? (
                <ImportFailure
                    failure={failure}
                    onRetry={submit}
                    onAllowAdult={() => request(draft, true)}
                    link={isLink ? draft.link : null}
                    onPasteInstead={() => change({ source: 'text' })}
                />
            ) : (
                stage.name === 'editing' && <Button label="Preview" onPress={submit} />
            )}
            {isLink && <SampleStories onChoose={(link) => submit({ link })} />}
        </>
    );
}
