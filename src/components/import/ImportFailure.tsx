import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { findLink } from '@/import/links/find-link';
import { openLink } from '@/platform/open-link';
import { showFailure } from '@/stores/notice-store';
import type { Failure } from '@/utils/describe-failure';

const WORTH_RETRYING: Failure['kind'][] = ['unreachable', 'offline', 'not-found', 'other'];
const NO_USE_PASTING: Failure['kind'][] = ['offline', 'too-large', 'other'];

type Props = {
    failure: Failure;
    /** Null where the text was pasted. */
    link: string | null;
    onRetry(): void;
    onAllowAdult(): void;
    onPasteInstead(): void;
};

/** Says what went wrong, and offers each way on that could work. */
export function ImportFailure({ failure, link, onRetry, onAllowAdult, onPasteInstead }: Props) {
    const isAdultGate = failure.kind === 'adult-gate';
    const canRetry = WORTH_RETRYING.includes(failure.kind);
    return (
        <Banner
            tone={isAdultGate ? 'info' : 'error'}
            title={failure.headline}
            message={
                isAdultGate ? 'It may have content that is only for adults. Do you want to go on?' : failure.detail
            }
        >
            {isAdultGate && <Button label="I am an adult, continue" onPress={onAllowAdult} />}
            {canRetry && <Button label="Try again" onPress={onRetry} />}
            {link !== null && !NO_USE_PASTING.includes(failure.kind) && (
                <>
                    <Button
                        label="Paste the text instead"
                        variant={isAdultGate || canRetry ? 'secondary' : 'primary'}
                        onPress={onPasteInstead}
                    />
                    <Button
                        label="Open the page"
                        variant="plain"
                        onPress={() => openLink(findLink(link)).catch(showFailure)}
                    />
                </>
            )}
        </Banner>
    );
}
