-- A library as release 1.0.0 wrote it. It never changes.
BEGIN TRANSACTION;
CREATE TABLE audioCache (
    chapterId TEXT PRIMARY KEY,
    voiceId TEXT NOT NULL,
    recipe TEXT NOT NULL,
    codec TEXT NOT NULL,
    filePath TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
);
CREATE TABLE audioClips (
    chapterId TEXT NOT NULL,
    key TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (chapterId, key)
);
CREATE TABLE chapterContents (
    chapterId TEXT PRIMARY KEY,
    supportLinks TEXT NOT NULL,
    marks TEXT NOT NULL,
    text TEXT NOT NULL
);
INSERT INTO "chapterContents" VALUES('0c485347194ad89053b43e7135088888','[{"kind":"ko-fi","url":"https://ko-fi.com/lanternroadsample"}]','[{"kind":"italic","start":306,"end":321},{"kind":"italic","start":335,"end":369},{"kind":"italic","start":709,"end":713},{"kind":"system","start":1401,"end":1437},{"kind":"system","start":1439,"end":1449},{"kind":"sceneBreak","start":1650,"end":1655}]','The last ferry of the year left Harrow Quay at 6:15, with forty sacks of barley, one goat and a girl who had not paid. Aelwyn sat between the sacks and read the letter again. She had read it so often that the folds had worn through.

“You can come out,” said the ferryman. “The goat has already told me.”

He is bluffing, she thought. Goats do not tell anyone anything.

“I can see your boots, miss.”

She stood up and brushed the chaff from her coat. The ferryman was an old man with a grey braid, and he did not look angry. He wound a rope around his forearm and nodded at the lamp that hung from her belt.

“That is a keeper''s lantern,” he said. “Is it yours?”

“It was my brother''s. I am going to give it back to him.”

The wind dropped. Fog came across the water, low and slow, and the far bank went out like a candle.

“Put out the light,” the ferryman whispered. “Do it now, and keep very still.”

Something struck the hull. The deck bucked. A black arm burst from the river, smashed through the rail and hurled two sacks into the dark. Aelwyn dived. Claws slashed the planks where she had stood, and she rolled, kicked free of the rope and slammed into the mast.

“Get down!” he roared. “Get away from the side!”

She tore the lantern from her belt and swung it with both hands. Glass shattered. White fire exploded across the deck, and the creature shrieked and crashed back into the river.

Skill gained: Keeper''s Flame (Lv. 1)

Oil: 12/40

For a long while there was only the sound of water dripping from the rail.

“You little fool,” he snarled. “Do you know what you have just woken?”

“No,” she said. “I only thought that if I could…”

* * *

They tied up at the north landing a little before midnight. The ferryman would not take her money. He gave her half a loaf instead, and pointed to the road that led up into the hills, where one small light was burning.');
INSERT INTO "chapterContents" VALUES('8cb6e3ef2829f4010f15b92081e9ad25','[]','[{"kind":"italic","start":1151,"end":1169}]','The toll house stood where the road bent around the hill. It had one door, one window and 3 chimneys, none of which gave any smoke. Aelwyn knocked, counted to twenty, and knocked again.

“We are closed,” said a voice.

“Your lamp is lit.”

“That is a private matter between me and the lamp.”

The door opened anyway. Mrs. Orrin was small and round, and she wore two pairs of spectacles, one above the other. She looked at the broken lantern for a full minute before she spoke.

“Oh, how lovely!” she said. “I have not seen one of those since 1887. Come in, and close the door. Sit close to the stove.”

The room smelled of apples and lamp oil. Along every wall stood a row of ledgers, and each ledger held a record of everyone who had walked the road. Mrs. Orrin ran a finger down the newest page.

“Tavish Reed,” she murmured. “He went up on the 9th of March. He paid in lead, which I thought was odd.”

“When did he come down?”

The old woman took off one pair of spectacles and folded them.

“Tell me!” Aelwyn shouted. “When did he come down?”

“Nobody has come down since the spring, my dear.”

A tear ran down Aelwyn''s nose and fell on the page. Then I will go up, she thought, and she began to pick the broken glass out of the frame.');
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
INSERT INTO "chapters" VALUES('0c485347194ad89053b43e7135088888','d7f42326dd747940b034ba72411ddfcc',0,'Chapter 1: The Last Ferry','http://127.0.0.1:8091/lantern-road/chapter-1','127.0.0.1:8091/lantern-road/chapter-1','ready',NULL,353,1875,'read',1875,1799200000001,1799200000000,0);
INSERT INTO "chapters" VALUES('8cb6e3ef2829f4010f15b92081e9ad25','d7f42326dd747940b034ba72411ddfcc',1,'Chapter 2: The Toll House','http://127.0.0.1:8091/lantern-road/chapter-2','127.0.0.1:8091/lantern-road/chapter-2','ready',NULL,237,1239,'inProgress',120,1799200000001,1799200000000,0);
CREATE TABLE dictionaryEntries (
    id TEXT PRIMARY KEY,
    term TEXT NOT NULL,
    phonetic TEXT NOT NULL,
    caseSensitive INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);
INSERT INTO "dictionaryEntries" VALUES('entry-1','Aelwyn','EL-win',1,1799200000000,0);
CREATE TABLE heldChapters (
    storyId TEXT NOT NULL,
    position INTEGER NOT NULL,
    chapter TEXT NOT NULL,
    PRIMARY KEY (storyId, position)
);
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
INSERT INTO "importPlans" VALUES('d7f42326dd747940b034ba72411ddfcc','done',2,1,1,'127.0.0.1:8091/lantern-road/chapter-1',NULL,0,0,NULL,NULL);
CREATE TABLE purchases (
    productId TEXT PRIMARY KEY,
    purchasedAt INTEGER NOT NULL,
    receiptValid INTEGER NOT NULL
);
INSERT INTO "purchases" VALUES('pro',1799200000000,1);
CREATE TABLE searchChapters (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    chapterId TEXT NOT NULL UNIQUE,
    isIndexed INTEGER NOT NULL DEFAULT 0
);
INSERT INTO "searchChapters" VALUES(3,'0c485347194ad89053b43e7135088888',0);
INSERT INTO "searchChapters" VALUES(4,'8cb6e3ef2829f4010f15b92081e9ad25',0);
CREATE TABLE searchCodes (
    part INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    codes TEXT NOT NULL,
    PRIMARY KEY (part, chapter)
) WITHOUT ROWID;
CREATE TABLE searchWords (id INTEGER PRIMARY KEY, word TEXT NOT NULL UNIQUE);
CREATE TABLE shelfMerges (id TEXT PRIMARY KEY, intoId TEXT NOT NULL, updatedAt INTEGER NOT NULL);
CREATE TABLE shelves (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);
INSERT INTO "shelves" VALUES('shelf-1','Bedtime',0,1799200000000,0);
CREATE TABLE speakerMaps (
    chapterId TEXT PRIMARY KEY,
    textHash TEXT NOT NULL,
    characters TEXT NOT NULL,
    segments TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
);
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
INSERT INTO "stories" VALUES('d7f42326dd747940b034ba72411ddfcc','The Lantern Road','Sample Press','http://127.0.0.1:8091/lantern-road/','url','en','john',1,1799200000000,'["shelf-1"]',0,0,'8cb6e3ef2829f4010f15b92081e9ad25',1799200000000,0,0,1799200000000,1799200000002,0);
CREATE TABLE storyTombstones (id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL);
CREATE TABLE syncOutbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    problem TEXT,
    UNIQUE (id, kind)
);
CREATE TABLE syncState (
    accountId TEXT,
    email TEXT,
    since INTEGER NOT NULL DEFAULT 0,
    clockOffset INTEGER NOT NULL DEFAULT 0,
    recording INTEGER NOT NULL DEFAULT 0
);
INSERT INTO "syncState" VALUES(NULL,NULL,0,0,0);
CREATE TABLE textStamps (id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL);
CREATE INDEX chaptersInOrder ON chapters (storyId, deleted, "index", id);
CREATE INDEX chaptersByStatus ON chapters (storyId, deleted, status);
CREATE INDEX chaptersToFetch ON chapters (storyId, "index") WHERE fetchState = 'pending';
CREATE INDEX chaptersThatFailed ON chapters (storyId) WHERE fetchState = 'failed';
CREATE INDEX chaptersBySource ON chapters (sourceKey);
CREATE INDEX chaptersByLength ON chapters (storyId, charCount);
CREATE TRIGGER forgetImportOfDeletedStory AFTER UPDATE OF deleted ON stories WHEN NEW.deleted = 1 BEGIN
    DELETE FROM importPlans WHERE storyId = NEW.id;
    DELETE FROM heldChapters WHERE storyId = NEW.id;
END;
CREATE TRIGGER forgetImportOfRemovedStory AFTER DELETE ON stories BEGIN
    DELETE FROM importPlans WHERE storyId = OLD.id;
    DELETE FROM heldChapters WHERE storyId = OLD.id;
END;
CREATE INDEX syncOutboxInOrder ON syncOutbox (kind, problem, seq);
CREATE TRIGGER sync_story_insert AFTER INSERT ON stories WHEN (SELECT recording FROM syncState) AND NOT NEW.deleted BEGIN DELETE FROM syncOutbox WHERE kind = 'story' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('story', NEW.id);  END;
CREATE TRIGGER sync_story_update AFTER UPDATE OF updatedAt ON stories WHEN (SELECT recording FROM syncState) AND NOT NEW.deleted BEGIN DELETE FROM syncOutbox WHERE kind = 'story' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('story', NEW.id);  END;
CREATE TRIGGER sync_storyTombstone_insert AFTER INSERT ON storyTombstones WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'storyTombstone' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('storyTombstone', NEW.id);  END;
CREATE TRIGGER sync_storyTombstone_update AFTER UPDATE OF updatedAt ON storyTombstones WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'storyTombstone' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('storyTombstone', NEW.id);  END;
CREATE TRIGGER sync_chapter_insert AFTER INSERT ON chapters WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'chapter' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('chapter', NEW.id);  END;
CREATE TRIGGER sync_chapter_update AFTER UPDATE OF contentUpdatedAt ON chapters WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'chapter' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('chapter', NEW.id);  END;
CREATE TRIGGER sync_chapterProgress_insert AFTER INSERT ON chapters WHEN (SELECT recording FROM syncState) AND NEW.updatedAt > 0 BEGIN DELETE FROM syncOutbox WHERE kind = 'chapterProgress' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('chapterProgress', NEW.id);  END;
CREATE TRIGGER sync_chapterProgress_update AFTER UPDATE OF updatedAt ON chapters WHEN (SELECT recording FROM syncState) AND NEW.updatedAt > 0 BEGIN DELETE FROM syncOutbox WHERE kind = 'chapterProgress' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('chapterProgress', NEW.id);  END;
CREATE TRIGGER sync_chapterText_insert AFTER INSERT ON chapterContents WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'chapterText' AND id = NEW.chapterId;
        INSERT INTO syncOutbox (kind, id) VALUES ('chapterText', NEW.chapterId); DELETE FROM textStamps WHERE id = NEW.chapterId; END;
CREATE TRIGGER sync_chapterText_update AFTER UPDATE OF text, marks, supportLinks ON chapterContents WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'chapterText' AND id = NEW.chapterId;
        INSERT INTO syncOutbox (kind, id) VALUES ('chapterText', NEW.chapterId); DELETE FROM textStamps WHERE id = NEW.chapterId; END;
CREATE TRIGGER sync_speakerMap_insert AFTER INSERT ON speakerMaps WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'speakerMap' AND id = NEW.chapterId;
        INSERT INTO syncOutbox (kind, id) VALUES ('speakerMap', NEW.chapterId);  END;
CREATE TRIGGER sync_speakerMap_update AFTER UPDATE OF updatedAt ON speakerMaps WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'speakerMap' AND id = NEW.chapterId;
        INSERT INTO syncOutbox (kind, id) VALUES ('speakerMap', NEW.chapterId);  END;
CREATE TRIGGER sync_shelf_insert AFTER INSERT ON shelves WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'shelf' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('shelf', NEW.id);  END;
CREATE TRIGGER sync_shelf_update AFTER UPDATE OF updatedAt ON shelves WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'shelf' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('shelf', NEW.id);  END;
CREATE TRIGGER sync_shelfMerge_insert AFTER INSERT ON shelfMerges WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'shelfMerge' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('shelfMerge', NEW.id);  END;
CREATE TRIGGER sync_shelfMerge_update AFTER UPDATE OF updatedAt ON shelfMerges WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'shelfMerge' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('shelfMerge', NEW.id);  END;
CREATE TRIGGER sync_dictionaryEntry_insert AFTER INSERT ON dictionaryEntries WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'dictionaryEntry' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('dictionaryEntry', NEW.id);  END;
CREATE TRIGGER sync_dictionaryEntry_update AFTER UPDATE OF updatedAt ON dictionaryEntries WHEN (SELECT recording FROM syncState) AND 1 BEGIN DELETE FROM syncOutbox WHERE kind = 'dictionaryEntry' AND id = NEW.id;
        INSERT INTO syncOutbox (kind, id) VALUES ('dictionaryEntry', NEW.id);  END;
CREATE TRIGGER sync_story_delete AFTER UPDATE OF deleted ON stories
WHEN (SELECT recording FROM syncState) AND NEW.deleted AND NOT OLD.deleted BEGIN
    DELETE FROM storyTombstones WHERE id = NEW.id;
    INSERT INTO storyTombstones VALUES (NEW.id, NEW.updatedAt);
END;
CREATE TRIGGER sync_story_lift_insert AFTER INSERT ON stories
    WHEN NOT NEW.deleted AND NEW.updatedAt <= (SELECT updatedAt FROM storyTombstones WHERE id = NEW.id) BEGIN
        UPDATE stories SET updatedAt = (SELECT updatedAt + 1 FROM storyTombstones WHERE id = NEW.id) WHERE id = NEW.id;
    END;
CREATE TRIGGER sync_story_lift_update AFTER UPDATE OF updatedAt, deleted ON stories
    WHEN NOT NEW.deleted AND NEW.updatedAt <= (SELECT updatedAt FROM storyTombstones WHERE id = NEW.id) BEGIN
        UPDATE stories SET updatedAt = (SELECT updatedAt + 1 FROM storyTombstones WHERE id = NEW.id) WHERE id = NEW.id;
    END;
CREATE TRIGGER sync_text_delete AFTER DELETE ON chapterContents BEGIN
    DELETE FROM textStamps WHERE id = OLD.chapterId;
END;
CREATE INDEX searchChaptersToIndex ON searchChapters (id) WHERE isIndexed = 0;
CREATE TRIGGER search_chapter_insert AFTER INSERT ON chapters BEGIN
        DELETE FROM searchChapters WHERE chapterId = NEW.id;
        INSERT INTO searchChapters (chapterId) VALUES (NEW.id);
    END;
CREATE TRIGGER search_chapter_rename AFTER UPDATE OF title ON chapters
WHEN NEW.title != OLD.title BEGIN
        DELETE FROM searchChapters WHERE chapterId = NEW.id;
        INSERT INTO searchChapters (chapterId) VALUES (NEW.id);
    END;
CREATE TRIGGER search_text_insert AFTER INSERT ON chapterContents BEGIN
        DELETE FROM searchChapters WHERE chapterId = NEW.chapterId;
        INSERT INTO searchChapters (chapterId) VALUES (NEW.chapterId);
    END;
CREATE TRIGGER search_text_update AFTER UPDATE OF text ON chapterContents
WHEN NEW.text != OLD.text BEGIN
        DELETE FROM searchChapters WHERE chapterId = NEW.chapterId;
        INSERT INTO searchChapters (chapterId) VALUES (NEW.chapterId);
    END;
CREATE TRIGGER search_chapter_delete AFTER DELETE ON chapters BEGIN
    DELETE FROM searchChapters WHERE chapterId = OLD.id;
END;
CREATE TRIGGER search_codes_delete AFTER DELETE ON searchChapters WHEN OLD.isIndexed BEGIN
    DELETE FROM searchCodes WHERE part IN (0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31) AND chapter = OLD.id;
END;
CREATE TRIGGER audio_clip_insert AFTER INSERT ON audioClips BEGIN
    UPDATE audioCache SET sizeBytes = sizeBytes + NEW.sizeBytes WHERE chapterId = NEW.chapterId;
END;
CREATE TRIGGER audio_clip_delete AFTER DELETE ON audioClips BEGIN
    UPDATE audioCache SET sizeBytes = sizeBytes - OLD.sizeBytes WHERE chapterId = OLD.chapterId;
END;
CREATE TRIGGER audio_cache_delete AFTER DELETE ON audioCache BEGIN
    DELETE FROM audioClips WHERE chapterId = OLD.chapterId;
END;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('searchChapters',4);
INSERT INTO "sqlite_sequence" VALUES('syncOutbox',0);
COMMIT;
PRAGMA user_version = 5;
