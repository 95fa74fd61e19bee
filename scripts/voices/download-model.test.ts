import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { downloadModel, loadStockModel } from './download-model';

const MODEL = randomBytes(200_000);

function scratchFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'voice-download-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return folder;
}

function sendRest(request, response) {
    const from = Number(/bytes=(\d+)-/.exec(request.headers.range ?? '')?.[1] ?? 0);
    response.writeHead(from > 0 ? 206 : 200).end(MODEL.subarray(from));
}

async function hub(answer) {
    const ranges = [];
    const server = createServer((request, response) => answer(request, response, ranges.push(request.headers.range)));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const url = `http://127.0.0.1:${server.address().port}/model.onnx`;
    const source = {
        url,
        file: join(scratchFolder(), 'model.onnx'),
        sha256: createHash('sha256').update(MODEL).digest('hex'),
    };
    return { source, ranges, server };
}

test('a broken download goes on from where it stopped, and a whole one is not fetched again', async () => {
    const { source, ranges } = await hub((request, response, count) => {
        if (count > 1) {
            return sendRest(request, response);
        }
        response.writeHead(200, { 'Content-Length': MODEL.length }).write(MODEL.subarray(0, 50_000));
        void vi
            .waitUntil(() => existsSync(source.file) && readFileSync(source.file).length === 50_000, 20_000)
            .then(() => response.destroy());
    });
    expect(MODEL.equals(await downloadModel(source, 'model'))).toBe(true);
    await downloadModel(source, 'model');
    expect(ranges).toEqual([undefined, 'bytes=50000-']);
});

test('a damaged start is thrown away and fetched again', async () => {
    const { source, ranges } = await hub(sendRest);
    writeFileSync(source.file, 'not the model');
    expect(MODEL.equals(await downloadModel(source, 'model'))).toBe(true);
    expect(ranges).toEqual(['bytes=13-', undefined]);
});

test('the wrong file, a refusal and no connection are each named', async () => {
    const wrong = await hub((_, response) => response.end('a login page'));
    await expect(downloadModel(wrong.source, 'model')).rejects.toThrow('SHA-256 is not the expected one');
    expect(existsSync(wrong.source.file)).toBe(false);

    const refusing = await hub((_, response) => response.writeHead(403).end());
    await expect(downloadModel(refusing.source, 'model')).rejects.toThrow('403');
    expect(refusing.ranges).toHaveLength(1);

    const dropping = await hub((request) => request.socket.destroy());
    await expect(downloadModel(dropping.source, 'model')).rejects.toThrow(
        /could not be downloaded from 127.*socket hang up/,
    );
});

test("a file in the user's own folder is checked, and never changed", async () => {
    const folder = scratchFolder();
    const file = join(folder, 'en_US-john-medium.onnx');
    writeFileSync(file, 'another model');
    vi.stubEnv('READER_VOICES_DIR', folder);
    onTestFinished(() => void vi.unstubAllEnvs());

    await expect(loadStockModel('john', folder)).rejects.toThrow('is not the published model');
    await expect(loadStockModel('kristin', folder)).rejects.toThrow('has no en_US-kristin-medium.onnx');
    expect(readFileSync(file, 'utf8')).toBe('another model');
});
