import type { AccountingSetting } from '@route-sales/core';

import type { CompanySetup, Listed } from './lists';

interface SettingRule {
  label: string;
  list: 'accounts' | 'paymentMethods';
  /** The types that will do, best first; any will if there are none. */
  types?: readonly string[];
  /** Picks the default among them, which is otherwise the first. */
  likely?: RegExp;
}

const RULES = {
  receivables: {
    label: 'Receivables account',
    list: 'accounts',
    types: ['AccountsReceivable'],
    likely: /^accounts rec/i,
  },
  deposits: { label: 'Deposit payments to', list: 'accounts', types: ['UndepositedFunds', 'Bank'] },
  refunds: { label: 'Pay refunds from', list: 'accounts', types: ['Bank'], likely: /cash/i },
  income: {
    label: 'Income account for new items',
    list: 'accounts',
    types: ['Income'],
    likely: /^(?!.*(discount|return)).*(sales|merchandise)/i,
  },
  cash: { label: 'Method for cash', list: 'paymentMethods', likely: /^cash/i },
  check: { label: 'Method for checks', list: 'paymentMethods', likely: /^che(ck|que)/i },
  card: { label: 'Method for cards', list: 'paymentMethods', likely: /credit ?card|^card|visa|master/i },
} satisfies Record<string, SettingRule>;

export type SettingKey = keyof typeof RULES;

function settingOf(key: SettingKey, setup: CompanySetup, chosen: string | undefined): AccountingSetting {
  const { label, list, types, likely }: SettingRule = RULES[key];
  const active = setup[list].filter((entry) => entry.active);
  const options = types ? types.flatMap((type) => active.filter((entry) => entry.type === type)) : active;
  const picked: Listed | undefined =
    options.find(({ listId }) => listId === chosen) ??
    options.find(({ name, type }) => likely?.test(name) || (!types && likely?.test(type))) ??
    (types && options[0]);
  return {
    key,
    label,
    value: picked?.listId ?? null,
    options: options.map(({ listId, name }) => ({ value: listId, label: name })),
  };
}

export function listSettings(setup: CompanySetup, choices: Record<string, string>): AccountingSetting[] {
  return (Object.keys(RULES) as SettingKey[]).map((key) => settingOf(key, setup, choices[key]));
}

/** The ListID that a setting stands at, or null when the file has nothing suitable. */
export function settingValue(setup: CompanySetup, choices: Record<string, string>, key: SettingKey): string | null {
  return settingOf(key, setup, choices[key]).value;
}
