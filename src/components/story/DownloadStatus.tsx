import { useStore } from 'zustand';

import { CapNotice } from '@/components/pro/CapNotice';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { StoryDownloads } from '@/import/importer';
import { importer } from '@/runtime/importer';
import { showFailure } from '@/stores/notice-store';
import { countOf, formatNumber } from '@/utils/count-of';

function Activity({ storyId, downloads }: { storyId: string; downloads: StoryDownloads }) {
    const { activity, ready, failed, total, isTotalFinal, problem } = downloads;
    const tally = `${formatNumber(ready)} of ${formatNumber(total)}${isTotalFinal ? '' : ' so far'}`;
    const retry = () => importer.retry(storyId).catch(showFailure);

    if (activity === 'discovering' || activity === 'downloading') {
        const cancel = { label: 'Cancel', onPress: () => importer.cancel(storyId).catch(showFailure) };
        if (ready + failed >= total) {
            const title = `${countOf(ready, 'chapter')} so far, looking for more`;
            return isTotalFinal ? null : <Banner icon="search" title={title} action={cancel} />;
        }
        return (
            <Banner icon="arrow-down-circle" title={`Downloading ${tally}`} action={cancel}>
                <ProgressBar label="Chapters downloaded" value={ready / total} />
            </Banner>
        );
    }
    if (activity === 'offline') {
        const message = `${tally} downloaded. The rest follow when you are back online.`;
        return <Banner icon="cloud-offline" title="Offline" message={message} />;
    }
    if (activity === 'cancelled') {
        const resume = { label: 'Resume', onPress: retry };
        return <Banner icon="pause-circle" title="Download stopped" message={`${tally} downloaded.`} action={resume} />;
    }
    if (failed === 0 && problem === null) {
        return null;
    }
    const title = failed > 0 ? `${countOf(failed, 'chapter')} did not download` : 'Some chapters may be missing';
    return <Banner tone="error" title={title} message={problem} action={{ label: 'Retry', onPress: retry }} />;
}

export function DownloadStatus({ storyId }: { storyId: string }) {
    const downloads = useStore(importer.downloads, (all) => all[storyId]);
    if (!downloads) {
        return null;
    }
    return (
        <>
            <Activity storyId={storyId} downloads={downloads} />
            <CapNotice cap={downloads.cap} />
        </>
    );
}
