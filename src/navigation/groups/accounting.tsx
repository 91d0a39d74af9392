import type { ReactElement } from 'react';

export type AccountingParams = {
  Accounting: undefined;
};

export function accountingScreens(): ReactElement {
  return <></>;
}
