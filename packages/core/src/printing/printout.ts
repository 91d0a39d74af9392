import { formatCents } from '../money/format';
import type { Company } from '../records/master';

export interface PrintedFigure {
  label: string;
  value: string;
  /** The figure that the others lead to. */
  emphasized?: boolean;
}

export interface PrintedLine {
  code: string;
  /** On a return, with why the goods came back. */
  name: string;
  qty: string;
  unitPrice: string;
  discount: string | null;
  total: string;
}

/** Everything that goes on paper, already worded. The roll printers and the PDF only arrange it. */
export interface Printout {
  /** A PNG data URL, as is the signature. */
  logo: string | null;
  companyName: string;
  companyDetails: string[];
  title: string;
  /** VOID, COPY and the like, which must stand out. */
  marks: string[];
  facts: PrintedFigure[];
  customer: { name: string; address: string } | null;
  lines: PrintedLine[];
  /** Totals, then payments: each group is set apart from the next. */
  figureGroups: PrintedFigure[][];
  note: string | null;
  signature: string | null;
}

/** What a printout needs besides its own record. */
export interface PrintSetting {
  company: Pick<Company, 'name' | 'address' | 'phone' | 'email'>;
  logo: string | null;
  isCopy: boolean;
  isPractice: boolean;
}

/** Leaves out the entries that do not apply. */
export function applicable<T>(...entries: (T | false | null)[]): T[] {
  return entries.filter((entry): entry is T => Boolean(entry));
}

export function fact(label: string, value: string | null): PrintedFigure | null {
  return value ? { label, value } : null;
}

export function amount(label: string, cents: number, emphasized = false): PrintedFigure {
  return { label, value: formatCents(cents), emphasized };
}

/** A letterhead and a title, for a describer to fill in. */
export function blankPrintout(setting: PrintSetting, title: string, statusMark: string | null = null): Printout {
  const { company, logo, isCopy, isPractice } = setting;
  return {
    logo,
    companyName: company.name,
    companyDetails: applicable(company.address, company.phone, company.email),
    title,
    marks: applicable(statusMark, isCopy && 'COPY', isPractice && 'PRACTICE ONLY'),
    facts: [],
    customer: null,
    lines: [],
    figureGroups: [],
    note: null,
    signature: null,
  };
}
