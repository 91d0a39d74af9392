import type { ReactElement } from 'react';

export type DayParams = {
  RouteMap: undefined;
  Settlement: { routeDayId: string };
  Office: undefined;
};

export function dayScreens(): ReactElement {
  return <></>;
}
