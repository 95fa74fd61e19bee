import { isSceneBreak } from '@/import/text/scene-break';

import type { Pause } from '../script';

/** The pause that a line with nothing to say stands for, or null where it has words. */
export function pauseOfDecoration(line: string): Pause | null {
    if (!line) {
        return 'paragraph';
    }
    if (isSceneBreak(line) || /^(?:O{3,}|o{3,}|0{3,})$/.test(line)) {
        return 'scene';
    }
    if (/[\p{L}\p{N}]/u.test(line)) {
        return null;
    }
    return /^[-=*_~+#—─━═ ]{20}/.test(line) ? 'scene' : 'beat';
}
