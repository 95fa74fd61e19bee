/** As a player shows time: 0:07, 12:30, 1:02:03. */
export function formatClock(seconds: number): string {
    const whole = Math.max(0, Math.round(seconds));
    const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
    const twoDigits = (value: number) => String(value).padStart(2, '0');
    return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}
