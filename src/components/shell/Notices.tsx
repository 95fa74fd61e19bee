import { lazy, Suspense } from 'react';

import { useStartStore } from '@/runtime/start';

// The toast library is large, so the first screen does not wait for it.
const NoticeToasts = lazy(() => import('./NoticeToasts'));

/** A copy draws the notices that come after it, over something that hides the first. */
export function Notices({ isCopy = false }: { isCopy?: boolean }) {
    const isDrawn = useStartStore((start) => start.isDrawn);
    return <Suspense>{isDrawn && <NoticeToasts isCopy={isCopy} />}</Suspense>;
}
