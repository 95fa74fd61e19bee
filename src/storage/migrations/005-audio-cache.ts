// Nothing here syncs. Rows are written before their files and deleted after them, so no file is ever lost track of.
export default `
-- filePath is the chapter's folder. recipe sums up the text, voice and expression that all of its clips were made from.
CREATE TABLE audioCache (
    chapterId TEXT PRIMARY KEY,
    voiceId TEXT NOT NULL,
    recipe TEXT NOT NULL,
    codec TEXT NOT NULL,
    filePath TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
);

-- One sentence, in the file that is named for its key. words holds its timings.
CREATE TABLE audioClips (
    chapterId TEXT NOT NULL,
    key TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (chapterId, key)
);

CREATE TRIGGER audio_clip_insert AFTER INSERT ON audioClips BEGIN
    UPDATE audioCache SET sizeBytes = sizeBytes + NEW.sizeBytes WHERE chapterId = NEW.chapterId;
END;
CREATE TRIGGER audio_clip_delete AFTER DELETE ON audioClips BEGIN
    UPDATE audioCache SET sizeBytes = sizeBytes - OLD.sizeBytes WHERE chapterId = OLD.chapterId;
END;
CREATE TRIGGER audio_cache_delete AFTER DELETE ON audioCache BEGIN
    DELETE FROM audioClips WHERE chapterId = OLD.chapterId;
END`;
