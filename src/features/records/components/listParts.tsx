import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, BlankState, type GlyphName } from '@/components/ui';
import { space } from '@/config/tokens';
import { useLatest } from '@/hooks/useLatest';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Puts "Add" in a tab's header, where it takes no room from the list. */
export function HeaderAddButton({ noun, onPress }: { noun: string; onPress: () => void }): null {
  const navigation = useNavigation();
  const latest = useLatest(onPress);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <ActionButton
          label="Add"
          accessibleName={`Add ${noun}`}
          icon="add-circle"
          variant="plain"
          size="compact"
          onPress={() => latest.current()}
          style={styles.add}
        />
      ),
    });
  }, [navigation, noun, latest]);
  return null;
}

interface NothingYetProps {
  kind: 'customers' | 'items';
  noun: string;
  icon: GlyphName;
  onAdd: () => void;
}

export function NothingYet({ kind, noun, icon, onAdd }: NothingYetProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <BlankState icon={icon} title={`No ${kind} yet`} message={`Add your first ${noun}, or bring in a spreadsheet.`}>
      <ActionButton label={`Add ${noun}`} icon="add" onPress={onAdd} />
      <ActionButton
        label={`Import ${kind}`}
        icon="download-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Import', { kind })}
      />
    </BlankState>
  );
}

export function NoMatch({ kind, onClear }: { kind: 'customers' | 'items'; onClear: () => void }): ReactElement {
  return (
    <BlankState icon="search-outline" title={`No ${kind} match`} message="Check the spelling, or try fewer words.">
      <ActionButton label={`Show all ${kind}`} variant="tinted" onPress={onClear} />
    </BlankState>
  );
}

const styles = StyleSheet.create({ add: { marginRight: space.xs } });
