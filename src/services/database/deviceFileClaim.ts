/** A phone runs one copy of the app, which always has its storage. */
export async function claimDeviceFile(): Promise<void> {}
