import { lazy, Suspense } from 'react';

// The toast library is large, so the first screen does not wait for it.
const NoticeToasts = lazy(() => import('./NoticeToasts'));

/** A copy draws the notices that come after it, over something that hides the first. */
export function Notices({ isCopy = false }: { isCopy?: boolean }) {
    return (
        <Suspense>
            <NoticeToasts isCopy={isCopy} />
        </Suspense>
    );
}
