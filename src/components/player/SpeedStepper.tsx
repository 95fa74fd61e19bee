import { Stepper } from '@/components/ui/Stepper';
import { SPEED_RANGE } from '@/models/settings';
import { player } from '@/runtime/player';
import { formatSpeed } from '@/utils/format-speed';

export function SpeedStepper({ speed }: { speed: number }) {
    return (
        <Stepper
            label="speed"
            value={speed}
            range={SPEED_RANGE}
            format={formatSpeed}
            onChange={(next) => player.setSpeed(next)}
        />
    );
}
