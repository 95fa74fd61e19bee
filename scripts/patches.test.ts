import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { PROJECT_ROOT } from './paths';

const installed = (path) => join(PROJECT_ROOT, 'node_modules', path);
const source = (path) => readFileSync(installed(path), 'utf8');

const AUDIO_ANDROID = 'react-native-audio-api/android/src/main/java/com/swmansion/audioapi/system';
const RECEIVER = `${AUDIO_ANDROID}/notification/PlaybackNotificationReceiver.kt`;
const SPEECH_ANDROID = 'expo-speech/android/src/main/java/expo/modules/speech';

function autolinking(command) {
    const program = installed('expo-modules-autolinking/bin/expo-modules-autolinking.js');
    const args = [program, command, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

test('each patch was made for the version that is installed', () => {
    for (const file of readdirSync(join(PROJECT_ROOT, 'patches'))) {
        const [, name, version] = /^(.+)\+(.+)\.patch$/.exec(file);
        expect(JSON.parse(source(`${name.replace('+', '/')}/package.json`)).version, file).toBe(version);
    }
});

test("Android's notification buttons reach the player", () => {
    expect(source(RECEIVER)).toContain('PlaybackNotification.MEDIA_BUTTON ->');
    expect(source(RECEIVER)).toContain('KeyEvent.KEYCODE_MEDIA_NEXT -> AudioEvent.PLAYBACK_NOTIFICATION_NEXT_TRACK');
});

test('unplugging headphones on Android is heard as Pause', () => {
    expect(source(`${AUDIO_ANDROID}/MediaSessionManager.kt`)).toContain(
        'addAction(AudioManager.ACTION_AUDIO_BECOMING_NOISY)',
    );
    expect(source(RECEIVER)).toMatch(/ACTION_AUDIO_BECOMING_NOISY -> \{\s+.*PLAYBACK_NOTIFICATION_PAUSE/);
});

test("a wired headset's button toggles playback on iOS", () => {
    const notification = source('react-native-audio-api/ios/audioapi/ios/system/notification/PlaybackNotification.mm');
    expect(notification).toMatch(/togglePlayPauseCommand\s+withSelector:@selector\(onTogglePlayPause:\)/);
    expect(notification).toContain('- (MPRemoteCommandHandlerStatus)onTogglePlayPause:');
});

test('ONNX Runtime is linked into the Android app', () => {
    expect(existsSync(installed('onnxruntime-react-native/unimodule.json'))).toBe(false);
    expect(autolinking('react-native-config').dependencies['onnxruntime-react-native'].platforms.android).toBeTruthy();
});

test("ONNX Runtime's build file uses nothing that Gradle 9 removed", () => {
    expect(source('onnxruntime-react-native/android/build.gradle')).not.toContain('VersionNumber');
});

test("ONNX Runtime's native library is pinned to the release that the tests run", () => {
    const { version } = JSON.parse(source('onnxruntime-node/package.json'));
    expect(source('onnxruntime-react-native/android/build.gradle')).toContain(`onnxruntime-android:${version}@aar`);
    expect(source('onnxruntime-react-native/onnxruntime-react-native.podspec')).toContain(
        `"onnxruntime-c", "~> ${version.replace(/\d+$/, '0')}"`,
    );
});

test("Android's voices say whether they need the network, in source that is compiled and not prebuilt", () => {
    expect(source(`${SPEECH_ANDROID}/VoiceRecord.kt`)).toContain('val needsNetwork: Boolean');
    expect(source(`${SPEECH_ANDROID}/SpeechModule.kt`)).toContain('needsNetwork = it.isNetworkConnectionRequired');
    const speech = autolinking('resolve').modules.find(({ packageName }) => packageName === 'expo-speech');
    expect(speech.projects[0].publication).toBeUndefined();
});
