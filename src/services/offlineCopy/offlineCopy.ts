/** An installed app is its own offline copy. */
export function keepOfflineCopy(_onUpdateReady: () => void): void {}
