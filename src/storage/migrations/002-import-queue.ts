// The download queue itself is the chapters whose fetchState is 'pending'. Nothing here syncs.
export default `
CREATE INDEX chaptersToFetch ON chapters (storyId, "index") WHERE fetchState = 'pending';
CREATE INDEX chaptersThatFailed ON chapters (storyId) WHERE fetchState = 'failed';
CREATE INDEX chaptersBySource ON chapters (sourceKey);
CREATE INDEX chaptersByLength ON chapters (storyId, charCount);

CREATE TABLE importPlans (
    storyId TEXT PRIMARY KEY,
    step TEXT NOT NULL DEFAULT 'done',
    chapterLimit INTEGER,
    leftOut INTEGER NOT NULL DEFAULT 0,
    isLeftOutFinal INTEGER NOT NULL DEFAULT 1,
    linkedKey TEXT,
    unplacedKey TEXT,
    allowAdult INTEGER NOT NULL DEFAULT 0,
    isCancelled INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    checkFailedAt INTEGER
);

-- Text that is not in its story yet: what the free cap left of a paste, and what a backward walk has passed.
CREATE TABLE heldChapters (
    storyId TEXT NOT NULL,
    position INTEGER NOT NULL,
    chapter TEXT NOT NULL,
    PRIMARY KEY (storyId, position)
);

CREATE TRIGGER forgetImportOfDeletedStory AFTER UPDATE OF deleted ON stories WHEN NEW.deleted = 1 BEGIN
    DELETE FROM importPlans WHERE storyId = NEW.id;
    DELETE FROM heldChapters WHERE storyId = NEW.id;
END;
CREATE TRIGGER forgetImportOfRemovedStory AFTER DELETE ON stories BEGIN
    DELETE FROM importPlans WHERE storyId = OLD.id;
    DELETE FROM heldChapters WHERE storyId = OLD.id;
END`;
