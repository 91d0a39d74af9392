import { ADMIN_ONLY } from '@route-sales/core';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Page } from '@/components/layout';
import { ActionButton, BlankState, Loaded, Notice, Panel } from '@/components/ui';
import { useMayCreate } from '@/features/records/hooks/useRecord';

import { useLogo } from '../hooks/useLogo';

const ADVICE = 'It heads printed invoices and PDFs. A dark, simple picture on white prints best.';

export function LogoScreen(): ReactElement {
  const { uri, choose, remove } = useLogo();
  const editable = useMayCreate('logo');
  const footer = editable ? (
    <ActionButton label="Choose picture" icon="image-outline" onPress={choose.run} busy={choose.busy} />
  ) : (
    <Notice message={`${ADMIN_ONLY}.`} />
  );
  return (
    <Page footer={footer}>
      <Loaded from={uri}>
        {(source) =>
          source ? (
            <Panel>
              <Image
                alt="Current logo"
                aria-label="Current logo"
                source={{ uri: source }}
                resizeMode="contain"
                style={styles.logo}
              />
              {editable && <ActionButton label="Remove logo" variant="danger" onPress={remove.run} />}
            </Panel>
          ) : (
            <BlankState icon="image-outline" title="No logo yet" message={ADVICE} />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ logo: { width: '100%', height: 160 } });
