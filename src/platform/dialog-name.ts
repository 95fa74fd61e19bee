/** A phone's screen reader needs no name for a modal: it moves into it and reads its title. */
export function nameOpenDialog(_name: string): void {}
