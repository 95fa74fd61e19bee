import { openLibraryFile } from '@/platform/sqlite';
import { createDatabase } from '@/storage/database';

export const database = createDatabase(openLibraryFile);
