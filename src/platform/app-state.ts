import { AppState } from 'react-native';

export function isInForeground(): boolean {
    return AppState.currentState !== 'background';
}

export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
}
