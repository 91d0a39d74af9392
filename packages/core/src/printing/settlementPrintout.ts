import type { DayTotals, Tally } from '../routeDay/figures';
import { describeVariance, variancesOf } from '../routeDay/settlement';
import type { RouteDay, Settlement } from '../records/routeDay';
import { formatDate } from '../text/dates';
import {
  type PrintSetting,
  type PrintedFigure,
  type Printout,
  amount,
  applicable,
  blankPrintout,
  fact,
} from './printout';

function tally(label: string, { count, cents }: Tally): PrintedFigure {
  return amount(`${label} (${count})`, cents);
}

function countGroups(openingCashCents: number, settlement: Settlement): PrintedFigure[][] {
  const variances = variancesOf(settlement);
  return [
    [
      amount('Opening cash', openingCashCents),
      amount('Expected cash', settlement.expectedCashCents),
      amount('Counted cash', settlement.countedCashCents),
      amount('Cash variance', variances.cashCents),
    ],
    [
      amount('Expected checks', settlement.expectedChecksCents),
      amount('Counted checks', settlement.countedChecksCents),
      amount('Check variance', variances.checksCents),
    ],
    [{ label: 'Variance', value: describeVariance(variances), emphasized: true }],
  ];
}

export function settlementPrintout(
  { day, routeName, totals }: { day: RouteDay; routeName: string | null; totals: DayTotals },
  device: { prefix: string; driver: string | null },
  setting: PrintSetting,
): Printout {
  const { sales, collections } = totals;
  return {
    ...blankPrintout(setting, 'Settlement slip', day.settlement ? null : 'NOT SETTLED'),
    facts: applicable(
      fact('Date', formatDate(day.localDate)),
      fact('Route', routeName),
      fact('Driver', device.driver),
      fact('Device', device.prefix),
    ),
    figureGroups: [
      [
        tally('Invoices', sales.invoice),
        tally('Returns', sales.return),
        amount('Net sales', totals.netSalesCents, true),
      ],
      applicable(
        tally('Orders', sales.order),
        tally('On account', totals.onAccount),
        fact('Voided documents', String(totals.voidedCount)),
      ),
      [
        tally('Cash', collections.cash),
        tally('Checks', collections.check),
        tally('Cards', collections.card),
        amount('Collected', totals.collectedCents, true),
      ],
      ...(day.settlement ? countGroups(day.openingCashCents, day.settlement) : []),
    ],
  };
}
