import { create } from 'zustand';

import { errorMessage } from '@/utils/error-message';

export type Notice = { message: string; tone: 'info' | 'error' };

/** The latest notice, which the root layout shows as a toast. Code outside React raises them through here. */
export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(message: string): void {
    useNoticeStore.setState({ notice: { message, tone: 'info' } });
}

export function showFailure(error: unknown): void {
    useNoticeStore.setState({ notice: { message: errorMessage(error), tone: 'error' } });
}
