import type { ReactNode } from 'react';

const UNDRAWN = { border: 0, padding: 0, background: 'none', overflow: 'visible' };

const raise = (layer: HTMLElement | null) => layer?.showPopover?.();

/** Draws its children over every sheet. They position themselves against the window. */
export function TopLayer({ children }: { children: ReactNode }) {
    return (
        <div popover="manual" ref={raise} style={UNDRAWN}>
            {children}
        </div>
    );
}
