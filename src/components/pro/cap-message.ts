import type { ImportCap } from '@/import/importer';
import { countOf } from '@/utils/count-of';

export function capMessage({ leftOut, isLeftOutFinal, linkedChapterLeftOut }: ImportCap): string {
    const count = `${isLeftOutFinal ? '' : 'At least '}${countOf(leftOut, 'chapter')} ${leftOut === 1 ? 'is' : 'are'}`;
    const subject = leftOut > 0 ? count : 'Later chapters are';
    return `${subject} left out${linkedChapterLeftOut ? ', including the one you linked' : ''}. Pro imports them all.`;
}
