import type { LockScreen, NowPlaying, RemoteCommand } from './devices';
import type { Player, PlayerState } from './player';
import { isListening } from './player-store';
import type { Clock } from '@/utils/clock';

// The lock screen runs its own clock, so it is told again only when that has strayed this far.
const DRIFT_SECONDS = 8;

function nowPlayingOf(state: PlayerState): NowPlaying | null {
    const { story, chapter, position, charactersPerSecond, speed } = state;
    if (!story || !chapter) {
        return null;
    }
    return {
        chapterTitle: chapter.title,
        storyTitle: story.title,
        author: story.author ?? '',
        isPlaying: isListening(state),
        speed,
        elapsedSeconds: Math.min(position, chapter.text.length) / charactersPerSecond,
        totalSeconds: chapter.text.length / charactersPerSecond,
    };
}

function obey(player: Player, command: RemoteCommand): void {
    if (command.kind === 'skip') {
        player.skip(command.seconds);
    } else if (command.kind === 'seekTo') {
        player.seek(command.seconds * player.store.getState().charactersPerSecond);
    } else {
        player[command.kind]();
    }
}

/** The controls appear with the first Play and stay until the story is closed: on Android they hold the service. */
export function connectLockScreen(player: Player, lockScreen: LockScreen, clock: Clock): void {
    let shown: { nowPlaying: NowPlaying; at: number } | null = null;

    function isNews(next: NowPlaying): boolean {
        if (!shown) {
            return next.isPlaying;
        }
        const { elapsedSeconds, ...rest } = shown.nowPlaying;
        const expected = elapsedSeconds + (rest.isPlaying ? ((clock.now() - shown.at) / 1000) * rest.speed : 0);
        const hasChanged = (Object.keys(rest) as (keyof typeof rest)[]).some((key) => rest[key] !== next[key]);
        return hasChanged || Math.abs(expected - next.elapsedSeconds) > DRIFT_SECONDS;
    }

    lockScreen.listen((command) => obey(player, command));
    player.store.subscribe((state) => {
        const nowPlaying = nowPlayingOf(state);
        if (nowPlaying && isNews(nowPlaying)) {
            shown = { nowPlaying, at: clock.now() };
            lockScreen.show(nowPlaying);
        } else if (!nowPlaying && shown) {
            shown = null;
            lockScreen.hide();
        }
    });
}
