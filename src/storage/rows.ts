import type { Transaction } from './database';
import type { SqlValue } from './sql-connection';

export type Row = Record<string, SqlValue>;
export type Fields = Record<string, SqlValue | boolean | unknown[] | undefined>;

const BOOLEAN_COLUMNS = ['deleted', 'autoImport', 'speakerDetection', 'premiumVoice', 'caseSensitive', 'receiptValid'];
const LIST_COLUMNS = ['shelfIds', 'marks', 'supportLinks', 'segments', 'characters'];

/** Turns a row, in place, into the record whose fields its columns are named for. */
export function fromRow<Model>(row: Row): Model {
    const record: Record<string, unknown> = row;
    for (const column of BOOLEAN_COLUMNS) {
        if (column in row) {
            record[column] = row[column] === 1;
        }
    }
    for (const column of LIST_COLUMNS) {
        const value = row[column];
        if (typeof value === 'string') {
            record[column] = JSON.parse(value);
        }
    }
    return record as Model;
}

/** Field names become column names, so they must come from our own code or from a schema's output. */
function toColumns(fields: Fields): { columns: string[]; values: SqlValue[] } {
    const columns: string[] = [];
    const values: SqlValue[] = [];
    for (const [name, value] of Object.entries(fields)) {
        if (value === undefined) {
            continue;
        }
        columns.push(`"${name}"`);
        if (typeof value === 'boolean') {
            values.push(Number(value));
            continue;
        }
        values.push(Array.isArray(value) ? JSON.stringify(value) : value);
    }
    return { columns, values };
}

/** Inserts a row, or overwrites the given fields of the row that has its key. */
export async function putRow(tx: Transaction, table: string, fields: Fields): Promise<void> {
    const { columns, values } = toColumns(fields);
    await tx.run(
        `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
         ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
        values,
    );
}

type EditOptions = { key?: string; stamp?: 'updatedAt' | 'contentUpdatedAt' };

/** Edits a row and stamps it later than the version it replaces, so that a slow clock cannot lose the edit in sync. */
export async function editRow(
    tx: Transaction,
    table: string,
    id: string,
    fields: Fields,
    { key = 'id', stamp = 'updatedAt' }: EditOptions = {},
): Promise<void> {
    const { columns, values } = toColumns(fields);
    const assignments = [...columns.map((column) => `${column} = ?`), `${stamp} = MAX(?, ${stamp} + 1)`];
    await tx.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE ${key} = ?`, [...values, tx.now(), id]);
}
