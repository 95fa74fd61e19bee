/** A phone's bundle holds all of the code already. */
export async function fetchLateCode(): Promise<void> {}
