import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePlayer } from '@/hooks/use-player';
import { useTask } from '@/hooks/use-task';
import type { StorySummary } from '@/models/story';
import { isListening } from '@/playback/player-store';
import { importer } from '@/runtime/importer';
import { showNotice } from '@/stores/notice-store';
import { countOf } from '@/utils/count-of';
import { describeFailure, type Failure } from '@/utils/describe-failure';
import { areChecksFailing } from '@/utils/story-status';

import { listen } from './listen';

// Below this, Play gives up its icon, so that both buttons stay on one line.
const NARROW_WIDTH = 350;

export function StoryActions({ story }: { story: StorySummary }) {
    const [failure, setFailure] = useState<Failure | null>(null);
    const isPlaying = usePlayer((state) => state.story?.id === story.id && isListening(state));
    const { width } = useWindowDimensions();
    const playIcon = isPlaying ? 'volume-high' : 'play';
    const checking = useTask((error) => setFailure(describeFailure(error, 'The check failed')));
    const check = () =>
        checking.run(async () => {
            setFailure(null);
            const found = await importer.checkForNewChapters(story.id);
            showNotice(found === 0 ? 'No new chapters.' : `Found ${countOf(found, 'new chapter')}.`);
        });

    return (
        <>
            <View testID="story-actions" className="flex-row flex-wrap gap-2">
                <Button
                    label={isPlaying ? 'Playing' : 'Play'}
                    icon={width < NARROW_WIDTH ? undefined : playIcon}
                    className="grow"
                    disabled={story.chapterCount === 0}
                    onPress={() => listen(story.id)}
                />
                {story.sourceType === 'url' && (
                    <Button
                        label="Check for new chapters"
                        variant="secondary"
                        className="grow"
                        busy={checking.isBusy}
                        onPress={check}
                    />
                )}
            </View>
            {failure && (
                <Banner
                    tone="error"
                    title={failure.headline}
                    message={failure.detail}
                    action={{ label: 'Dismiss', onPress: () => setFailure(null) }}
                />
            )}
            {areChecksFailing(story) && (
                <Banner
                    tone="error"
                    icon="warning"
                    title={`The last ${story.failedCheckCount} checks for new chapters failed`}
                    message="The story may have moved, or its site may be refusing the app."
                />
            )}
        </>
    );
}
