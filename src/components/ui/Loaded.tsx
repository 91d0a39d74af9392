import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette, space } from '@/config/tokens';
import { useIsSlow } from '@/hooks/useIsSlow';
import type { Loadable } from '@/hooks/useStored';
import { describeError } from '@/services/errors/describeError';

import { ActionButton } from './ActionButton';
import { BlankState } from './BlankState';

function Waiting(): ReactElement | null {
  const slow = useIsSlow(true);
  return slow ? <ActivityIndicator aria-label="Loading" color={palette.accent} style={styles.frame} /> : null;
}

interface LoadedProps<T> {
  from: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** The loading and error states of any query. */
export function Loaded<T>({ from: { data, error, reload }, children }: LoadedProps<T>): ReactElement {
  if (error) {
    return (
      <View style={styles.frame}>
        <BlankState icon="alert-circle-outline" title="Could not load this" message={describeError(error)}>
          <ActionButton label="Try again" variant="tinted" onPress={reload} />
        </BlankState>
      </View>
    );
  }
  if (data === undefined) return <Waiting />;
  return <>{children(data)}</>;
}

const styles = StyleSheet.create({ frame: { padding: space.md } });
