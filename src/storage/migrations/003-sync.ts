const RECORDING = '(SELECT recording FROM syncState)';

// A delete and an insert, because the statement that fires a trigger overrides any conflict policy inside it.
function queue(kind: string, id: string): string {
    return `DELETE FROM syncOutbox WHERE kind = '${kind}' AND id = NEW.${id};
        INSERT INTO syncOutbox (kind, id) VALUES ('${kind}', NEW.${id});`;
}

type Watch = { id?: string; column?: string; when?: string; also?: string };

/** Queues a record whenever its row is inserted or its stamp is written. */
function watch(kind: string, table: string, { id = 'id', column = 'updatedAt', when = '1', also = '' }: Watch = {}) {
    const action = `ON ${table} WHEN ${RECORDING} AND ${when} BEGIN ${queue(kind, id)} ${also} END;`;
    return `CREATE TRIGGER sync_${kind}_insert AFTER INSERT ${action}
        CREATE TRIGGER sync_${kind}_update AFTER UPDATE OF ${column} ${action}`;
}

const LIFT_ABOVE_TOMBSTONE = `ON stories
    WHEN NOT NEW.deleted AND NEW.updatedAt <= (SELECT updatedAt FROM storyTombstones WHERE id = NEW.id) BEGIN
        UPDATE stories SET updatedAt = (SELECT updatedAt + 1 FROM storyTombstones WHERE id = NEW.id) WHERE id = NEW.id;
    END;`;

export default `
-- One row. Edits are recorded once the library belongs to an account, except while pulled records are written.
CREATE TABLE syncState (
    accountId TEXT,
    email TEXT,
    since INTEGER NOT NULL DEFAULT 0,
    clockOffset INTEGER NOT NULL DEFAULT 0,
    recording INTEGER NOT NULL DEFAULT 0
);
INSERT INTO syncState DEFAULT VALUES;

-- Records that the server has yet to acknowledge. Editing one again gives it a new seq, which an older reply misses.
CREATE TABLE syncOutbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    problem TEXT,
    UNIQUE (id, kind)
);
CREATE INDEX syncOutboxInOrder ON syncOutbox (kind, problem, seq);

-- Apart from the stories, so that importing a story again does not erase the fact that it was deleted.
CREATE TABLE storyTombstones (id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL);

-- A text keeps the stamp that it first travelled with, while its chapter's moves on with each title and index.
CREATE TABLE textStamps (id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL);

CREATE TABLE shelfMerges (id TEXT PRIMARY KEY, intoId TEXT NOT NULL, updatedAt INTEGER NOT NULL);

${watch('story', 'stories', { when: 'NOT NEW.deleted' })}
${watch('storyTombstone', 'storyTombstones')}
${watch('chapter', 'chapters', { column: 'contentUpdatedAt' })}
${watch('chapterProgress', 'chapters', { when: 'NEW.updatedAt > 0' })}
${watch('chapterText', 'chapterContents', {
    id: 'chapterId',
    column: 'text, marks, supportLinks',
    also: 'DELETE FROM textStamps WHERE id = NEW.chapterId;',
})}
${watch('speakerMap', 'speakerMaps', { id: 'chapterId' })}
${watch('shelf', 'shelves')}
${watch('shelfMerge', 'shelfMerges')}
${watch('dictionaryEntry', 'dictionaryEntries')}

CREATE TRIGGER sync_story_delete AFTER UPDATE OF deleted ON stories
WHEN ${RECORDING} AND NEW.deleted AND NOT OLD.deleted BEGIN
    DELETE FROM storyTombstones WHERE id = NEW.id;
    INSERT INTO storyTombstones VALUES (NEW.id, NEW.updatedAt);
END;

-- A story that is imported again is later than its tombstone, however slow this device's clock is.
CREATE TRIGGER sync_story_lift_insert AFTER INSERT ${LIFT_ABOVE_TOMBSTONE}
CREATE TRIGGER sync_story_lift_update AFTER UPDATE OF updatedAt, deleted ${LIFT_ABOVE_TOMBSTONE}

CREATE TRIGGER sync_text_delete AFTER DELETE ON chapterContents BEGIN
    DELETE FROM textStamps WHERE id = OLD.chapterId;
END`;
