import { SPEED_RANGE } from '@/models/settings';
import { SKIP_SECONDS } from '@/playback/devices';
import type { Player } from '@/playback/player';

const changeSpeed = (player: Player, steps: number) => {
    player.setSpeed(player.store.getState().speed + steps * SPEED_RANGE.step);
};

const COMMANDS: Record<string, (player: Player) => void> = {
    ' ': (player) => player.toggle(),
    k: (player) => player.toggle(),
    ArrowLeft: (player) => player.skip(-SKIP_SECONDS),
    ArrowRight: (player) => player.skip(SKIP_SECONDS),
    p: (player) => player.previousChapter(),
    n: (player) => player.nextChapter(),
    '-': (player) => changeSpeed(player, -1),
    '+': (player) => changeSpeed(player, 1),
    '=': (player) => changeSpeed(player, 1),
};

function belongsToControl({ key, target }: KeyboardEvent): boolean {
    const controls = `input, textarea, [aria-modal]${key === ' ' ? ', button, [role=button]' : ''}`;
    return target instanceof Element && target.closest(controls) !== null;
}

export function bindPlayerKeys(player: Player): () => void {
    function onKeyDown(event: KeyboardEvent) {
        const command = COMMANDS[event.key];
        if (!command || event.ctrlKey || event.metaKey || event.altKey || belongsToControl(event)) {
            return;
        }
        event.preventDefault();
        command(player);
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
}
