import { fireEvent, render, screen } from '@testing-library/react-native';

import { LinkOverview } from './LinkOverview';

test('a held record shows its reason, and can be retried or marked as entered', () => {
  const record = {
    id: 'a',
    kind: 'documents',
    title: 'Invoice R07-1',
    customerName: 'Shop',
    date: '2025-03-31',
    cents: 1_080,
    problem: 'The period is closed.',
  };
  const link = {
    ...{
      systemName: 'QuickBooks',
      companyName: 'Test Distributing',
      startsFrom: '2025-03-01',
      lastRunAt: null,
      lastError: null,
    },
    ...{
      counts: { held: 1, waiting: 0, posted: 0, flagged: 0 },
      held: [record],
      waiting: [],
      flags: [],
      warnings: [],
      settings: [],
    },
  };
  const actions = { retry: jest.fn(), markEntered: jest.fn() };
  render(<LinkOverview link={link} actions={actions} />);
  expect(screen.getByText('The period is closed.')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Retry Invoice R07-1' }));
  fireEvent.press(screen.getByRole('button', { name: /^Already in QuickBooks/ }));
  expect(actions.retry).toHaveBeenCalledWith('a');
  expect(actions.markEntered).toHaveBeenCalledWith(record, 'QuickBooks');
});
