/** On a phone, the whole app is already installed. */
export function keepOfflineCopy(): void {}
