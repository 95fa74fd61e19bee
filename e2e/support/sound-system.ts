import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { startRecording, type Recorder } from './recording';

export type SoundSystem = { environment: Record<string, string>; record(): Promise<Recorder>; stop(): Promise<void> };

const SINK = 'speaker';

const SPEECH_CONFIG = `
LogLevel 0
AudioOutputMethod "pulse"
AddModule "espeak-ng" "sd_espeak-ng" "espeak-ng.conf"
DefaultModule espeak-ng
`;

/** A private PulseAudio and speech-dispatcher, which give a headless Chromium a loudspeaker and real system voices. */
export async function startSoundSystem(): Promise<SoundSystem> {
    const folder = mkdtempSync(join(tmpdir(), 'reader-sound-'));
    const pulseSocket = join(folder, 'pulse.sock');
    const speechSocket = join(folder, 'speech.sock');
    const environment = {
        XDG_RUNTIME_DIR: folder,
        XDG_CONFIG_HOME: folder,
        PULSE_SERVER: `unix:${pulseSocket}`,
        SPEECHD_ADDRESS: `unix_socket:${speechSocket}`,
    };
    const daemons: ChildProcess[] = [];

    async function startDaemon(command: string, args: string[], socket: string): Promise<void> {
        const daemon = spawn(command, args, { env: { ...process.env, ...environment }, stdio: 'ignore' });
        await once(daemon, 'spawn');
        daemons.unshift(daemon);
        while (!existsSync(socket)) {
            if (daemon.exitCode !== null) {
                throw new Error(
                    `${command} stopped with code ${daemon.exitCode}. .ci/run lists the packages it needs.`,
                );
            }
            await sleep(50);
        }
    }

    await startDaemon(
        'pulseaudio',
        [
            ...['-n', '--daemonize=no', '--exit-idle-time=-1', '--disable-shm'],
            `--load=module-null-sink sink_name=${SINK} norewinds=1`,
            `--load=module-native-protocol-unix auth-anonymous=1 socket=${pulseSocket}`,
        ],
        pulseSocket,
    );
    const speechFolder = join(folder, 'speech-dispatcher');
    cpSync('/etc/speech-dispatcher/modules', join(speechFolder, 'modules'), { recursive: true });
    writeFileSync(join(speechFolder, 'speechd.conf'), SPEECH_CONFIG);
    await startDaemon(
        'speech-dispatcher',
        ['-s', '-t', '0', '-c', 'unix_socket', '-S', speechSocket, '-C', speechFolder],
        speechSocket,
    );

    return {
        environment,
        record: () => startRecording(`${SINK}.monitor`, environment),
        async stop() {
            for (const daemon of daemons.filter(({ exitCode }) => exitCode === null)) {
                daemon.kill('SIGKILL');
                await once(daemon, 'exit');
            }
            rmSync(folder, { recursive: true, force: true });
        },
    };
}
