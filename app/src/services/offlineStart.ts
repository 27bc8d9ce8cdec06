/** A phone's app is installed, and needs nothing in order to open offline. */
export function prepareOfflineStart(): void {}
