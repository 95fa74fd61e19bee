import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFiles } from '@/voices/cache/audio-files';

// In the system's cache folder, which is left out of backups.
const folderAt = (folder: string) => new Directory(Paths.cache, 'audio', folder);
const fileAt = (folder: string, name: string) => new File(folderAt(folder), name);

export const audioFiles: AudioFiles = {
    async read(folder, name) {
        const file = fileAt(folder, name);
        return file.exists ? file.bytes() : null;
    },
    async size(folder, name) {
        const file = fileAt(folder, name);
        return file.exists ? file.size : null;
    },
    async write(folder, name, bytes) {
        const file = fileAt(folder, name);
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
    },
    async remove(folder, name) {
        const entry = name ? fileAt(folder, name) : folderAt(folder);
        if (entry.exists) {
            entry.delete();
        }
    },
    freeBytes: async () => Paths.availableDiskSpace,
};
