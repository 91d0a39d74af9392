import { RuleError } from '../errors';
import type { Customer } from '../records/master';
import { STANDARD_TERMS, type StandardTerms } from '../records/terms';
import { matchKey } from '../text/fold';
import { quoted } from './cellText';

type Terms = Pick<Customer, 'terms' | 'termsDays'>;

const SPELLINGS: [StandardTerms, RegExp][] = [
  ['cod', /^(cod(cash|check)?|cash|cashondelivery|due(up)?onreceipt|net0|0)$/],
  ['net15', /^(net|n)?15(days)?$/],
  ['net30', /^(net|n)?30(days)?$/],
];
/** "Net 60", "N/60" or "60 days" or, with a discount for paying early, "2% 10 Net 30" and "2/10, n/30". */
const NET_DAYS = /^(?=.*[a-z])(?:([\d.]+[%/] ?\d+,? )?n(?:et)?[ /-]?)?(\d{1,3})(?: days?)?$/;

function spelledAs(text: string): StandardTerms | undefined {
  const spelling = text.toLowerCase().replace(/[\s._/-]/g, '');
  return SPELLINGS.find(([, form]) => form.test(spelling))?.[0];
}

export function standardTermsOf(text: string): StandardTerms {
  const terms = spelledAs(text);
  if (!terms) throw new RuleError(`terms ${quoted(text)} must be COD, Net 15 or Net 30`);
  return terms;
}

/** Reads the standard terms, any that one of `customers` has already, and any that state their days to pay. */
export function termsReader(customers: readonly Terms[]): (text: string) => Terms {
  const inUse = new Map(customers.map(({ terms, termsDays }) => [matchKey(terms), { terms, termsDays }]));
  for (const standard of Object.keys(STANDARD_TERMS)) inUse.delete(standard);
  return (text) => {
    const known = inUse.get(matchKey(text));
    if (known) return known;
    const standard = spelledAs(text);
    if (standard) return { terms: standard, termsDays: STANDARD_TERMS[standard].days };
    const [, discount, days] = NET_DAYS.exec(matchKey(text)) ?? [];
    if (!days) throw new RuleError(`terms ${quoted(text)} must be COD, or Net and the days to pay, such as Net 30`);
    return { terms: discount ? text : `Net ${Number(days)}`, termsDays: Number(days) };
  };
}
