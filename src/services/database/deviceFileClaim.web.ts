import { StorageUnavailableError } from '../errors/StorageUnavailableError';

/** On a reload, the page before this one may take a moment to let go. */
const HANDOVER_MS = 2_000;

/** Its database worker holds the files for longer than that, until it has finished what it was doing. */
const RELEASE = { tries: 100, pauseMs: 100 };

async function isHeld(entry: FileSystemHandle): Promise<boolean> {
  try {
    // Nothing is written unless the stream is closed.
    await (await (entry as FileSystemFileHandle).createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** expo-sqlite cannot try again once it has met a held file. */
async function awaitRelease(): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
  const files: FileSystemHandle[] = [];
  for await (const file of pool.values()) files.push(file);
  for (let tried = 0; tried < RELEASE.tries; tried += 1) {
    if (!(await Promise.all(files.map(isHeld))).includes(true)) return;
    await new Promise((resume) => setTimeout(resume, RELEASE.pauseMs));
  }
}

/** Takes the browser's storage for this tab until it closes, or says why it cannot. */
export async function claimDeviceFile(): Promise<void> {
  if (!window.isSecureContext) {
    throw new StorageUnavailableError(
      'This address is not secure',
      'A browser lets Route Sales store its data only over HTTPS or on localhost. Ask the office for the https:// ' +
        'address, or open http://localhost with the same port on the computer that runs the server.',
    );
  }
  await new Promise<void>((claimed, refuse) => {
    const holdForGood = (): Promise<never> => new Promise(() => claimed());
    navigator.locks.request('route-sales.db', { signal: AbortSignal.timeout(HANDOVER_MS) }, holdForGood).catch(refuse);
  }).catch((error: Error) => {
    if (error.name !== 'TimeoutError') throw error;
    throw new StorageUnavailableError(
      'Route Sales is already open in another tab',
      'Only one tab can use its data at a time. Carry on in that tab, or close it and try again here.',
    );
  });
  await awaitRelease();
  // Otherwise a browser that is short of space may clear sales that have not synced.
  void navigator.storage.persist();
}
