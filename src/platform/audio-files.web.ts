import type { AudioFiles } from '@/voices/cache/audio-files';

async function audioFolder(): Promise<FileSystemDirectoryHandle> {
    return (await navigator.storage.getDirectory()).getDirectoryHandle('audio', { create: true });
}

async function fileHandle(folder: string, name: string, create = false): Promise<FileSystemFileHandle> {
    return (await (await audioFolder()).getDirectoryHandle(folder, { create })).getFileHandle(name, { create });
}

async function unlessMissing<Result>(work: () => Promise<Result>): Promise<Result | null> {
    try {
        return await work();
    } catch (error) {
        if (error instanceof DOMException && error.name === 'NotFoundError') {
            return null;
        }
        throw error;
    }
}

const fileAt = async (folder: string, name: string) => (await fileHandle(folder, name)).getFile();

export const audioFiles: AudioFiles = {
    read: (folder, name) => unlessMissing(async () => new Uint8Array(await (await fileAt(folder, name)).arrayBuffer())),
    size: (folder, name) => unlessMissing(async () => (await fileAt(folder, name)).size),
    async write(folder, name, bytes) {
        const writer = await (await fileHandle(folder, name, true)).createWritable();
        await writer.write(bytes);
        await writer.close();
    },
    async remove(folder, name) {
        await unlessMissing(async () => {
            const root = await audioFolder();
            const parent = name ? await root.getDirectoryHandle(folder) : root;
            await parent.removeEntry(name ?? folder, { recursive: true });
        });
    },
    async freeBytes() {
        const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    },
};
