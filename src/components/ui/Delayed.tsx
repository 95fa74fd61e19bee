import { useEffect, useState, type ReactNode } from 'react';

const DELAY_MS = 200;

/** For a placeholder: most waits are over so soon that it would only flash. */
export function Delayed({ children }: { children: ReactNode }) {
    const [isDue, setIsDue] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsDue(true), DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
    return isDue ? children : null;
}
