import { lazy, Suspense } from 'react';

// The toast library is large, so the first screen does not wait for it.
const NoticeToasts = lazy(() => import('./NoticeToasts'));

export function Notices() {
    return (
        <Suspense>
            <NoticeToasts />
        </Suspense>
    );
}
