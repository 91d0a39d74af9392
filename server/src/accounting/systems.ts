import { quickBooks } from './quickbooks';
import type { AccountingSystem } from './system';

export const ACCOUNTING_SYSTEMS: readonly AccountingSystem[] = [quickBooks];
