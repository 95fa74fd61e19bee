import type { ChapterSummary } from '@/models/chapter';

import type { Reader } from './database';
import { fromRow, type Row } from './rows';

export async function getChapterSummary(db: Reader, id: string): Promise<ChapterSummary | null> {
    const row = await db.first<Row>('SELECT * FROM chapters WHERE id = ? AND deleted = 0', [id]);
    return row && fromRow<ChapterSummary>(row);
}
