import { Text, View } from 'react-native';

import { CapNotice } from '@/components/pro/CapNotice';
import { StoryHeading } from '@/components/story/StoryHeading';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowFrame } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useIsShort } from '@/hooks/use-is-short';
import { useTask } from '@/hooks/use-task';
import type { ImportPreview } from '@/import/importer';
import { database } from '@/runtime/database';
import { player } from '@/runtime/player';
import { setCurrentChapter } from '@/storage/story-storage';
import { countOf } from '@/utils/count-of';

type Props = { preview: ImportPreview; onEdit(): void; onSaved(storyId: string): void };

export function PreviewStep({ preview, onEdit, onSaved }: Props) {
    const { title, author, chapterCount, isCountFinal, excerpt, linkedChapter, isInLibrary, cap } = preview;
    const isShort = useIsShort();
    const saving = useTask();
    const confirm = () =>
        saving.run(async () => {
            const start = await preview.confirm();
            // The player notes this too, but not before a reload could come.
            await setCurrentChapter(database, start.storyId, start.chapterId);
            void player.open({ ...start, play: true });
            onSaved(start.storyId);
        });

    const actions = (
        <>
            {saving.error && <Banner tone="error" title="The story could not be saved" message={saving.error} />}
            <View className="gap-2">
                <Button label="Confirm and listen" icon="play" busy={saving.isBusy} onPress={confirm} />
                <Button label="Change" variant="plain" disabled={saving.isBusy} onPress={onEdit} />
            </View>
        </>
    );

    return (
        <>
            <StoryHeading title={title} author={author}>
                <Text className="text-detail text-muted">
                    {`${countOf(chapterCount, 'chapter')}${isCountFinal ? '' : ' so far'}`}
                </Text>
                {linkedChapter && !cap?.linkedChapterLeftOut && (
                    <Text
                        numberOfLines={2}
                        className="text-detail text-muted"
                    >{`Starts at ${linkedChapter.title}`}</Text>
                )}
            </StoryHeading>
            {isInLibrary && <Banner title="Already in your library" message="Nothing is imported twice." />}
            <CapNotice cap={cap} />
            {/* The excerpt would push them off a short screen. */}
            {isShort && actions}
            {excerpt ? (
                <Section title="How it begins">
                    <RowFrame>
                        <Text testID="excerpt" className="font-reading text-label text-body" style={{ lineHeight: 24 }}>
                            {excerpt.replace(/([\p{L}\p{N},])\s*$/u, '$1…')}
                        </Text>
                    </RowFrame>
                </Section>
            ) : null}
            {!isShort && actions}
        </>
    );
}
