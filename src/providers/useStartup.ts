import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/config/fonts';
import { type DataContext, openDatabase } from '@/services/database/database';
import { openDeviceFile } from '@/services/database/deviceFile';

export type Startup = { data: DataContext } | { data: null; failure: unknown };

async function start(): Promise<Startup> {
  try {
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
    if (ready) void hideAsync();
  }, [ready]);
  return ready ? startup : null;
}
