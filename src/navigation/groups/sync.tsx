import type { ReactElement } from 'react';

export type SyncParams = {
  SyncQueue: undefined;
  SyncLog: undefined;
  SyncHost: undefined;
};

export function syncScreens(): ReactElement {
  return <></>;
}
