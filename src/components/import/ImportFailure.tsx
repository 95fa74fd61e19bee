import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Failure } from '@/utils/describe-failure';

const WORTH_RETRYING: Failure['kind'][] = ['unreachable', 'offline', 'not-found', 'other'];
const READABLE_IN_A_BROWSER: Failure['kind'][] = [
    'unreachable',
    'no-text',
    'not-found',
    'challenge',
    'login',
    'paywall',
];

type Props = {
    failure: Failure;
    onRetry(): void;
    onAllowAdult(): void;
    onDismiss(): void;
    /** Absent where the text was pasted already. */
    onPasteInstead?(): void;
};

/** Says what went wrong, and offers each way on that could work. */
export function ImportFailure({
    failure: { kind, headline, detail },
    onRetry,
    onAllowAdult,
    onDismiss,
    onPasteInstead,
}: Props) {
    if (kind === 'adult-gate') {
        return (
            <Banner title={headline} message="It may have content that is only for adults. Do you want to go on?">
                <Button label="I am an adult, continue" onPress={onAllowAdult} />
                <Button label="Cancel" variant="plain" onPress={onDismiss} />
            </Banner>
        );
    }
    const canRetry = WORTH_RETRYING.includes(kind);
    return (
        <Banner tone="error" title={headline} message={detail}>
            {canRetry && <Button label="Try again" onPress={onRetry} />}
            {onPasteInstead && READABLE_IN_A_BROWSER.includes(kind) && (
                <Button
                    label="Paste the text instead"
                    variant={canRetry ? 'plain' : 'primary'}
                    onPress={onPasteInstead}
                />
            )}
        </Banner>
    );
}
