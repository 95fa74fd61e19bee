export function formatSpeed(speed: number): string {
    return `${speed.toFixed(1)}×`;
}
