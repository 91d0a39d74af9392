import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackLayer, Loaded } from '@/components/ui';
import { COLUMN_WIDTH, palette } from '@/config/tokens';
import { getDevice } from '@/features/records/data/device';
import { DataScope } from '@/hooks/useDataContext';
import { type DeviceProfile, DeviceScope } from '@/hooks/useDevice';
import { useStored } from '@/hooks/useStored';
import type { DataContext, Db } from '@/services/database/database';

import './pageStyles';

// As text, so that a change to a counter or a sync cursor re-renders nothing.
async function profileJson(db: Db): Promise<string> {
  const { mode, user, premium, cardReader } = await getDevice(db);
  return JSON.stringify({ mode, user, premium, cardReader } satisfies DeviceProfile);
}

function DeviceProvider({ children }: { children: ReactNode }): ReactElement {
  const stored = useStored(profileJson);
  const profile = useMemo(() => JSON.parse(stored.data ?? 'null') as DeviceProfile | null, [stored.data]);
  return <Loaded from={stored}>{() => <DeviceScope value={profile}>{children}</DeviceScope>}</Loaded>;
}

interface RootProvidersProps {
  /** Null when the database could not be opened, and the children only say so. */
  data: DataContext | null;
  children: ReactNode;
}

export function RootProviders({ data, children }: RootProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.desk}>
      <SafeAreaProvider>
        <View style={styles.column}>
          <DataScope value={data}>{data ? <DeviceProvider>{children}</DeviceProvider> : children}</DataScope>
          <FeedbackLayer />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: palette.border },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, backgroundColor: palette.page },
});
