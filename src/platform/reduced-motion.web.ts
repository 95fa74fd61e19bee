// Reanimated has the same answer, but would be a quarter of the code that the first page loads.
export function useReducedMotion(): boolean {
    return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}
