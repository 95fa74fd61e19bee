import { reloadAppAsync } from 'expo';

import { FailureScreen } from './FailureScreen';

// A browser gives the library's file to one tab at a time, and these are its words for refusing a second.
const FILE_IS_TAKEN = /NoModificationAllowedError|access handle/i;

export function StartFailure({ reason }: { reason: string }) {
    const restart = () => void reloadAppAsync();
    if (FILE_IS_TAKEN.test(reason)) {
        return (
            <FailureScreen
                title="Already open in another tab"
                message="Your library can be open in one tab at a time. Go to that tab, or close it and try again."
                onRetry={restart}
            />
        );
    }
    return <FailureScreen title="Your library could not be opened" message={reason} onRetry={restart} />;
}
