import type { ReactNode } from 'react';

/** A phone has no layer above its modals, so each sheet draws a copy of what must stay in view. */
export function TopLayer({ children }: { children: ReactNode }) {
    return children;
}
