import { documentPrintout, documentTotals, lineTotalCents, newCompany } from '@route-sales/core';
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import UPNG from 'upng-js';

const NAMES = [
  'Cola 12 oz cans, case of 24',
  'Jalapeño kettle chips',
  'Stone-ground whole wheat sandwich bread with sunflower and flax seeds, sliced, 24 oz',
  'Spring water 1 gal',
];

/** A full-colour PNG data URL. `colourAt` gives [red, green, blue, alpha]. */
export function aPng(width, height, colourAt) {
  const rgba = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) rgba.set(colourAt(x, y), (y * width + x) * 4);
  return `data:image/png;base64,${Buffer.from(UPNG.encode([rgba.buffer], width, height, 0, [], true)).toString('base64')}`;
}

/** A ring beside shaded bars, on a clear ground. */
export const aLogo = (width = 384, height = 128) =>
  aPng(width, height, (x, y) => {
    const radius = Math.hypot(x - height / 2, y - height / 2) / height;
    if (radius > 0.28 && radius < 0.48) return [6, 66, 85, 255];
    const inBar = x > height * 1.1 && Math.floor((y * 7) / height) % 2 === 1;
    return inBar ? [Math.floor((x * 255) / width), 120 + (y % 40), 87, 255] : [0, 0, 0, 0];
  });

export const aSignature = () =>
  aPng(384, 200, (x, y) => [0, 0, 0, Math.abs(100 + Math.sin(x / 22) * (80 - x / 9) - y) < 7 ? 255 : 0]);

/** Stands in for a file in the phone's cache, which throws when it does not exist. */
export function aCacheFile(text = undefined) {
  return {
    textSync: () => text ?? assert.fail('No such file'),
    write: (written) => void (text = written),
  };
}

export function aLine(index, fields = {}) {
  const line = {
    lineNo: index + 1,
    itemId: randomUUID(),
    itemCode: `SKU-${100 + index}`,
    itemName: NAMES[index % NAMES.length],
    qty: index % 5 === 3 ? '2.25' : String(3 + (index % 20)),
    unitPrice: index % 3 === 1 ? '2.189' : '11',
    listPrice: '11',
    priceSource: 'base',
    discountPct: index % 4 === 2 ? '5' : '0',
    taxable: true,
    ...fields,
  };
  return { ...line, lineTotalCents: lineTotalCents(line) };
}

/** With one line, it is 3 × 11.00 and 8% tax: 35.64. */
export function anInvoice(lineCount = 1, fields = {}) {
  const lines = fields.lines ?? Array.from({ length: lineCount }, (_, index) => aLine(index));
  return {
    id: randomUUID(),
    revision: 1,
    type: 'invoice',
    number: 'R07-1',
    status: 'finalized',
    customerId: randomUUID(),
    customerName: 'Corner Market',
    customerAddress: '12 Main St\nSpringfield, IL 62701',
    routeDayId: randomUUID(),
    userId: randomUUID(),
    createdAt: '2027-01-06T15:00:00.000Z',
    localDate: '2027-01-06',
    terms: 'net15',
    dueDate: '2027-01-21',
    sourceDocumentId: null,
    closedReason: null,
    poNumber: null,
    note: null,
    taxRates: ['0.08'],
    ...documentTotals(lines, ['0.08']),
    lines,
    signature: null,
    ...fields,
  };
}

export function printoutOf(document, { logo = null, isCopy = false } = {}) {
  const company = newCompany({
    name: 'Test Distributing',
    address: '400 Depot Rd\nPeoria, IL 61602',
    phone: '555-0100',
  });
  const standing = { payments: [], dueCents: document.totalCents, source: null };
  return documentPrintout(document, standing, { company, logo, isCopy, isPractice: false });
}
