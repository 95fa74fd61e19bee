// Columns are named as the models' fields. Booleans are 0 or 1, lists are JSON, and times are milliseconds.
export default `
CREATE TABLE stories (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    author TEXT,
    sourceUrl TEXT,
    sourceType TEXT NOT NULL,
    language TEXT NOT NULL,
    voiceId TEXT,
    autoImport INTEGER NOT NULL DEFAULT 0,
    lastCheckedAt INTEGER,
    shelfIds TEXT NOT NULL DEFAULT '[]',
    speakerDetection INTEGER NOT NULL DEFAULT 0,
    premiumVoice INTEGER NOT NULL DEFAULT 0,
    currentChapterId TEXT,
    listenedAt INTEGER,
    newChapterCount INTEGER NOT NULL DEFAULT 0,
    failedCheckCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE chapters (
    id TEXT PRIMARY KEY,
    storyId TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    title TEXT NOT NULL,
    url TEXT,
    sourceKey TEXT NOT NULL,
    fetchState TEXT NOT NULL DEFAULT 'pending',
    fetchError TEXT,
    wordCount INTEGER NOT NULL DEFAULT 0,
    charCount INTEGER NOT NULL DEFAULT 0,
    status TEXT NOT NULL DEFAULT 'unread',
    positionChar INTEGER NOT NULL DEFAULT 0,
    contentUpdatedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL DEFAULT 0,
    deleted INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX chaptersInOrder ON chapters (storyId, deleted, "index", id);
CREATE INDEX chaptersByStatus ON chapters (storyId, deleted, status);

-- Apart from the chapters, so that a list never reads text and a saved position never rewrites it.
CREATE TABLE chapterContents (
    chapterId TEXT PRIMARY KEY,
    supportLinks TEXT NOT NULL,
    marks TEXT NOT NULL,
    text TEXT NOT NULL
);

CREATE TABLE shelves (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE dictionaryEntries (
    id TEXT PRIMARY KEY,
    term TEXT NOT NULL,
    phonetic TEXT NOT NULL,
    caseSensitive INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE speakerMaps (
    chapterId TEXT PRIMARY KEY,
    textHash TEXT NOT NULL,
    characters TEXT NOT NULL,
    segments TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE purchases (
    productId TEXT PRIMARY KEY,
    purchasedAt INTEGER NOT NULL,
    receiptValid INTEGER NOT NULL
)`;
