/** A browser's vibration is too coarse for this. */
export function lightHaptic(): void {}
