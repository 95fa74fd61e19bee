// What can be checked of the phone apps without their SDKs: npm run check:phones
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runExpo } from '../expo-cli';
import { GENERATED_FOLDER, PROJECT_ROOT } from '../paths';

const readJson = (...path: string[]): unknown => JSON.parse(readFileSync(join(...path), 'utf8'));

describe('the bundles', () => {
    const folder = join(PROJECT_ROOT, 'dist', 'phones');
    // Hermes's compiler is shipped for x86 Linux and for macOS only.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

    beforeAll(() =>
        runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode]),
    );
    afterAll(() => rmSync(folder, { recursive: true, force: true }));

    test.each(['ios', 'android'])('for %s hold the app and every voice that was built', (platform) => {
        type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }> };
        const { bundle, assets } = (readJson(folder, 'metadata.json') as Metadata).fileMetadata[platform]!;
        const isModel = (name: string) => /(^|\.)(onnx|ort)$/.test(name);

        expect(statSync(join(folder, bundle)).size).toBeGreaterThan(1_000_000);
        expect(assets.filter(({ ext }) => isModel(ext))).toHaveLength(
            readdirSync(join(GENERATED_FOLDER, 'voices')).filter(isModel).length,
        );
    });
});

describe('the native projects', () => {
    // A copy, because prebuild would overwrite a developer's own android/ and ios/.
    const folder = mkdtempSync(join(tmpdir(), 'reader-native-'));
    const read = (path: string) => readFileSync(join(folder, path), 'utf8');
    const manifest = () => read('android/app/src/main/AndroidManifest.xml');
    const infoPlist = () => read('ios/NovelReader/Info.plist');

    beforeAll(() => {
        for (const path of ['package.json', 'app.config.ts', 'assets']) {
            cpSync(join(PROJECT_ROOT, path), join(folder, path), { recursive: true });
        }
        symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
        return runExpo(['prebuild', '--no-install'], folder);
    });
    afterAll(() => rmSync(folder, { recursive: true }));

    test('iOS plays in the background and may check for chapters there', () => {
        const modes = /<key>UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/.exec(infoPlist())?.[1];

        expect(modes).toContain('<string>audio</string>');
        expect(modes).toContain('<string>processing</string>');
    });

    test('Android plays from a media foreground service', () => {
        expect(manifest()).toMatch(/<service[^>]*android:foregroundServiceType="mediaPlayback"/);
        expect(manifest()).toContain(
            '<uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK"/>',
        );
    });

    test('neither asks for the microphone', () => {
        expect(infoPlist()).not.toContain('NSMicrophoneUsageDescription');
        expect(manifest().match(/<uses-permission[^>]*RECORD_AUDIO[^>]*>/g)).toEqual([
            expect.stringContaining('tools:node="remove"'),
        ]);
    });

    test('both take a link or text from the share sheet', () => {
        expect(manifest()).toMatch(/android\.intent\.action\.SEND"[^]*?android:mimeType="text\/plain"/);
        expect(read('ios/expo-sharing-extension/Info.plist')).toContain(
            'NSExtensionActivationSupportsWebURLWithMaxCount',
        );
    });

    test('FFmpeg is left out', () => {
        expect(read('android/gradle.properties')).toContain('disableAudioapiFFmpeg=true');
        expect(read('ios/Podfile')).toContain("ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'");
    });
});
