import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Page, Row } from '@/components/layout';
import { ChoiceChip } from '@/components/ui';

import { DeviceRows } from '../components/DeviceRows';
import { OfficeDayList } from '../components/OfficeDayList';
import { ReviewRows } from '../components/ReviewRows';

const LISTS = [
  { name: 'days', label: 'Days' },
  { name: 'flagged', label: 'Flagged' },
  { name: 'overrides', label: 'Overrides' },
  { name: 'voids', label: 'Voids' },
  { name: 'quarantined', label: 'Quarantine' },
  { name: 'devices', label: 'Devices' },
] as const;

export function OfficeScreen(): ReactElement {
  const [shown, setShown] = useState<(typeof LISTS)[number]['name']>('days');
  return (
    <Page>
      <Row wrap style={styles.chips}>
        {LISTS.map(({ name, label }) => (
          <ChoiceChip key={name} label={label} selected={name === shown} onPress={() => setShown(name)} />
        ))}
      </Row>
      {shown === 'days' && <OfficeDayList />}
      {shown === 'devices' && <DeviceRows />}
      {shown !== 'days' && shown !== 'devices' && <ReviewRows list={shown} />}
    </Page>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
