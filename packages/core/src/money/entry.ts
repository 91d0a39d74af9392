import { z } from 'zod';

import { Decimal, percentToFraction, toCents } from './decimal';

export const MAX_DOCUMENT_LINES = 1_000;
/** Documents, payments and counts stay below 100,000,000.00. */
export const AMOUNT_LIMIT_CENTS = 10_000_000_000;

interface DecimalRule {
  label: string;
  /** The one sign that may be typed with the number, so that "$5" never passes for 5%. */
  unit?: '$' | '%';
  decimals: number;
  accepts: (value: Decimal) => boolean;
  range: string;
}

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}((,\d{3})+\.\d*|(,\d{3}){2,})$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2},\d{3}$/;

/** Reads a number as typed on a keypad, whose separator may be a comma, into a decimal string. */
function decimalEntry({ label, unit, decimals, accepts, range }: DecimalRule): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const refuse = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const bare = typed
      .replace(unit ?? '', '')
      .replace('−', '-')
      .trim()
      .replace(/^\+/, '');
    const text = GROUPED_NUMBER.test(bare) ? bare.replaceAll(',', '') : bare;
    if (text === '') return refuse(`${label} is required`);
    if (unit === '%' && text.includes('$')) return refuse(`${label} is a percent, not dollars`);
    if (!PLAIN_NUMBER.test(text)) return refuse(`${label} must be a number`);
    if (THOUSANDS_OR_DECIMALS.test(text)) {
      return refuse(`${text} can be read two ways. Type ${text.replace(',', '')} or ${text.replace(',', '.')}`);
    }
    const value = Decimal(text.replace(',', '.'));
    if (!accepts(value)) return refuse(`${label} must be ${range}`);
    if (!value.round(decimals).eq(value)) return refuse(`${label} can have at most ${decimals} decimals`);
    return value.toFixed();
  });
}

export const quantityEntry: z.ZodType<string, string> = z
  .string()
  .refine((typed) => !/^\s*\d{8,}\s*$/.test(typed), 'That looks like a barcode, not a quantity')
  .pipe(
    decimalEntry({
      label: 'Quantity',
      decimals: 3,
      accepts: (value) => value.gt(0) && value.lt(100_000),
      range: 'more than 0 and less than 100,000',
    }),
  );

export const priceEntry = decimalEntry({
  label: 'Price',
  unit: '$',
  decimals: 5,
  accepts: (value) => value.gte(0) && value.lt(1_000_000),
  range: '0 or more and less than 1,000,000',
});

const PERCENTAGE: Omit<DecimalRule, 'label'> = {
  unit: '%',
  decimals: 3,
  accepts: (value) => value.gte(0) && value.lte(100),
  range: 'between 0 and 100',
};

export const discountEntry = decimalEntry({ label: 'Discount', ...PERCENTAGE });

/** Typed as a percent, stored as a fraction. */
export const taxRateEntry: z.ZodType<string, string> = decimalEntry({ label: 'Tax rate', ...PERCENTAGE }).transform(
  percentToFraction,
);

export const percentAdjustEntry = decimalEntry({
  label: 'Adjustment',
  unit: '%',
  decimals: 5,
  accepts: (value) => value.gte(-100) && value.lte(1_000),
  range: 'between −100 and 1,000',
});

const AMOUNT_SIGNS = {
  positive: { accepts: (value: Decimal): boolean => value.gt(0), range: 'more than 0 and ' },
  zeroOrMore: { accepts: (value: Decimal): boolean => value.gte(0), range: '0 or more and ' },
  any: { accepts: (): boolean => true, range: '' },
};

/** An amount typed in dollars, read as cents. */
export function amountEntry(label: string, sign: keyof typeof AMOUNT_SIGNS): z.ZodType<number, string> {
  const { accepts, range } = AMOUNT_SIGNS[sign];
  return decimalEntry({
    label,
    unit: '$',
    decimals: 2,
    accepts: (value) => accepts(value) && value.abs().times(100).lt(AMOUNT_LIMIT_CENTS),
    range: `${range}less than 100,000,000`,
  }).transform(toCents);
}
