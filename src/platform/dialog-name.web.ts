/** The action sheet library has no option that names its dialog. */
export function nameOpenDialog(name: string): void {
    document.querySelector('[aria-modal]:not([aria-label])')?.setAttribute('aria-label', name);
}
