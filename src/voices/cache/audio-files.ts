/** The cache's files, one folder deep. The system may empty them at any time. */
export type AudioFiles = {
    /** Null if the file is missing. */
    read(folder: string, name: string): Promise<Uint8Array | null>;
    /** Null if the file is missing. */
    size(folder: string, name: string): Promise<number | null>;
    write(folder: string, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
    /** Removes one file, or without a name the whole folder. What is missing is no error. */
    remove(folder: string, name?: string): Promise<void>;
    freeBytes(): Promise<number>;
};
