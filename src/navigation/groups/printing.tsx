import type { ReactElement } from 'react';

export type PrintingParams = {
  Handover: { kind: 'document' | 'payment' | 'settlement'; id: string };
  Printers: undefined;
};

export function printingScreens(): ReactElement {
  return <></>;
}
