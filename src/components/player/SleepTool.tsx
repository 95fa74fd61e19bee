import { useEffect, useState } from 'react';

import { useChoices } from '@/hooks/use-choices';
import { usePlayer } from '@/hooks/use-player';
import type { SleepTimer } from '@/playback/player';
import { player } from '@/runtime/player';

import { ToolButton } from './ToolButton';

const MINUTES = [5, 15, 30, 45, 60];

function describe(timer: SleepTimer | null, now: number): string {
    if (!timer) {
        return 'Sleep';
    }
    return timer.kind === 'chapter' ? 'Chapter end' : `${Math.max(1, Math.round((timer.endsAt - now) / 60_000))} min`;
}

export function SleepTool() {
    const timer = usePlayer((state) => state.sleepTimer);
    const ask = useChoices();
    const [caption, setCaption] = useState('Sleep');

    useEffect(() => {
        const refresh = () => setCaption(describe(timer, Date.now()));
        refresh();
        const ticking = timer ? setInterval(refresh, 10_000) : undefined;
        return () => clearInterval(ticking);
    }, [timer]);

    function choose() {
        ask({
            title: 'Stop reading after',
            choices: [
                ...MINUTES.map((minutes) => ({
                    label: `${minutes} minutes`,
                    run: () => player.setSleepTimer({ minutes }),
                })),
                { label: 'This chapter', run: () => player.setSleepTimer('chapter') },
                ...(timer
                    ? [{ label: 'Turn the timer off', destructive: true, run: () => player.setSleepTimer(null) }]
                    : []),
            ],
        });
    }

    return (
        <ToolButton
            icon={timer ? 'alarm' : 'alarm-outline'}
            caption={caption}
            label={timer ? `Sleep timer: ${caption}` : 'Sleep timer'}
            isOn={timer !== null}
            onPress={choose}
        />
    );
}
