import type { ReactElement } from 'react';

export type FilesParams = {
  Import: { kind?: 'customers' | 'items' | 'prices' } | undefined;
  Export: undefined;
  Backup: undefined;
  SampleWipe: undefined;
};

export function filesScreens(): ReactElement {
  return <></>;
}
