import { useEffect, useRef } from 'react';

import { takeSharedText } from '@/platform/shared-text';

/** Calls `receive` once for each share from another app. */
export function useSharedText(shareId: string | undefined, receive: (shared: string) => void): void {
    const takenId = useRef<string>(undefined);
    useEffect(() => {
        if (shareId === undefined || shareId === takenId.current) {
            return;
        }
        takenId.current = shareId;
        const shared = takeSharedText();
        if (shared) {
            receive(shared);
        }
    }, [shareId, receive]);
}
