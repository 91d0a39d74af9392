import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/config/fonts';
import { type DataContext, openDatabase } from '@/services/database/database';
import { openDeviceFile } from '@/services/database/deviceFile';
import { claimDeviceFile } from '@/services/database/deviceFileClaim';
import { keepOfflineCopy } from '@/services/offlineCopy/offlineCopy';
import { showToast } from '@/store/feedback';

export type Startup = { data: DataContext } | { data: null; failure: unknown };

async function start(): Promise<Startup> {
  try {
    await claimDeviceFile();
    const database = await openDatabase(await openDeviceFile());
    return { data: { database, now: () => new Date(), newId: randomUUID } };
  } catch (failure) {
    return { data: null, failure };
  }
}

/** Null, with the splash still up, until the database and the fonts are ready. */
export function useStartup(): Startup | null {
  const [startup, setStartup] = useState<Startup | null>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // The system font will do if ours cannot load.
  const ready = startup !== null && (fontsLoaded || fontError !== null);

  useEffect(() => void start().then(setStartup), []);
  useEffect(() => {
    if (!ready) return;
    void hideAsync();
    keepOfflineCopy(() =>
      showToast('A new version is ready', { label: 'Reload', onPress: () => void reloadAppAsync() }),
    );
  }, [ready]);
  return ready ? startup : null;
}
