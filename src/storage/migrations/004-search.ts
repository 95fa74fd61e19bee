import { SEARCH_PARTS } from '../search-codes';

const EVERY_PART = Array.from({ length: SEARCH_PARTS }, (_, part) => part).join(', ');

// A delete and an insert, because the statement that fires a trigger overrides any conflict policy inside it.
function indexAgain(chapterId: string): string {
    return `BEGIN
        DELETE FROM searchChapters WHERE chapterId = ${chapterId};
        INSERT INTO searchChapters (chapterId) VALUES (${chapterId});
    END;`;
}

export default `
-- A chapter gets a new id with each change, so words that were read from its old text are never filed under it.
CREATE TABLE searchChapters (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    chapterId TEXT NOT NULL UNIQUE,
    isIndexed INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX searchChaptersToIndex ON searchChapters (id) WHERE isIndexed = 0;
INSERT INTO searchChapters (chapterId) SELECT id FROM chapters;

CREATE TABLE searchWords (id INTEGER PRIMARY KEY, word TEXT NOT NULL UNIQUE);

-- A chapter's words, one character for each. They are filed by part first, so that a lookup reads one part only.
CREATE TABLE searchCodes (
    part INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    codes TEXT NOT NULL,
    PRIMARY KEY (part, chapter)
) WITHOUT ROWID;

CREATE TRIGGER search_chapter_insert AFTER INSERT ON chapters ${indexAgain('NEW.id')}
CREATE TRIGGER search_chapter_rename AFTER UPDATE OF title ON chapters
WHEN NEW.title != OLD.title ${indexAgain('NEW.id')}
CREATE TRIGGER search_text_insert AFTER INSERT ON chapterContents ${indexAgain('NEW.chapterId')}
CREATE TRIGGER search_text_update AFTER UPDATE OF text ON chapterContents
WHEN NEW.text != OLD.text ${indexAgain('NEW.chapterId')}

CREATE TRIGGER search_chapter_delete AFTER DELETE ON chapters BEGIN
    DELETE FROM searchChapters WHERE chapterId = OLD.id;
END;
CREATE TRIGGER search_codes_delete AFTER DELETE ON searchChapters WHEN OLD.isIndexed BEGIN
    DELETE FROM searchCodes WHERE part IN (${EVERY_PART}) AND chapter = OLD.id;
END`;
