import { SingleBar } from 'cli-progress';

/** A started bar on standard error. It draws nothing unless that is a terminal. */
export function progressBar(label: string, total: number, done = 0): SingleBar {
    const bar = new SingleBar({ format: `${label} [{bar}] {percentage}% | {eta_formatted} left`, barsize: 30 });
    bar.start(total, done);
    return bar;
}
