import { formatCents, formatPrice } from '@route-sales/core';
import { DECODERS } from '@tests/printing/decoders';
import { aCacheFile, aLine, aLogo, aPng, aSignature, anInvoice, printoutOf } from '@tests/printing/samples';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { encodePrintout } from './encodePrintout';
import { rasterizeLogo, rasterizeSignature } from './rasterize';

const squeezed = (text) => text.replace(/\s+/g, '');
const [logo, signature] = [aLogo(), aSignature()];

describe.each(['zpl', 'cpcl', 'escp'])('%s', (language) => {
  const onPaper = (printout, widthDots = 384) =>
    DECODERS[language](encodePrintout(printout, { language, widthDots }, aCacheFile()));

  test('a one-line invoice reads back row for row', () => {
    expect(onPaper(printoutOf(anInvoice(), { isCopy: true })).rows).toEqual([
      '       Test Distributing',
      '          400 Depot Rd',
      '        Peoria, IL 61602',
      '            555-0100',
      '         Invoice R07-1',
      '          *** COPY ***',
      'Date                 Jan 6, 2027',
      'Terms                     Net 15',
      'Due date            Jan 21, 2027',
      'Corner Market',
      '12 Main St',
      'Springfield, IL 62701',
      'SKU-100 Cola 12 oz cans, case of',
      '24',
      '  3 x $11.00              $33.00',
      'Subtotal                  $33.00',
      'Tax (8%)                   $2.64',
      'Total                     $35.64',
      'Amount due                $35.64',
    ]);
  });

  test.each([384, 576, 832])('120 lines keep every name, amount and picture at %i dots', (widthDots) => {
    const invoice = anInvoice(120, { signature });
    const { rows, images, heights } = onPaper(printoutOf(invoice, { logo }), widthDots);
    const lines = invoice.lines.map(
      (line) =>
        `${line.itemCode} ${language === 'cpcl' ? line.itemName.replace('ñ', 'n') : line.itemName} ` +
        `${line.qty} x ${formatPrice(line.unitPrice)} ${line.discountPct === '0' ? '' : 'less 5%'} ` +
        formatCents(line.lineTotalCents),
    );
    const totals = `Subtotal ${formatCents(invoice.subtotalCents)} Tax (8%) ${formatCents(invoice.taxCents)} Total ${formatCents(invoice.totalCents)}`;
    expect(squeezed(rows.join(''))).toContain(squeezed(lines.join('') + totals));
    expect(Math.max(...rows.map((row) => row.length))).toBe(
      { 384: 32, 576: 48, 832: language === 'escp' ? 48 : 69 }[widthDots],
    );
    expect(images).toEqual([rasterizeLogo(logo), rasterizeSignature(signature)].map(({ bits }) => Buffer.from(bits)));
    if (language === 'escp') return;
    expect(heights.length).toBeGreaterThan(2);
    expect(Math.max(...heights)).toBeLessThanOrEqual(2400);
  });

  test.each([
    ['A^XZ~JA_5E\\&', 'A^XZ~JA_5E\\&'],
    ['Deli\r\nPRINT\n! 0 200', 'Deli PRINT ! 0 200'],
    ['Bar\x1b@\x1dV\x10\x04', 'Bar @ V'],
    ['<script>alert(1)</script>', '<script>alert(1)</script>'],
    ['Łukasz’s 北京 €5', "Lukasz's BeiJing EUR5"],
  ])('the name %j prints as text', (customerName, printed) => {
    expect(onPaper(printoutOf(anInvoice(1, { customerName }))).rows).toContain(printed);
  });

  test('no text becomes a command, overflows the paper or moves an amount', () => {
    const risky = fc.constantFrom('^XZ', '~JA', '\n', '\r', '\x1b', '\x85', '_', ' ', '\t', 'x'.repeat(40));
    const text = fc.string({ unit: fc.oneof(risky, fc.string({ unit: 'binary', maxLength: 3 })) });
    fc.assert(
      fc.property(text, (words) => {
        const lines = [aLine(0, { itemName: words, itemCode: words })];
        const { rows } = onPaper(
          printoutOf(anInvoice(1, { lines, customerName: words, note: words, poNumber: words })),
        );
        expect(rows.filter((row) => row.length > 32)).toEqual([]);
        expect(rows).toContain('  3 x $11.00              $33.00');
      }),
    );
  });

  test('the largest amounts move to a row of their own and lose no digit', () => {
    const lines = [aLine(0, { qty: '99999.999', unitPrice: '912.34567', discountPct: '12.345' })];
    const { rows } = onPaper(printoutOf(anInvoice(1, { lines })));
    expect(squeezed(rows.join(''))).toContain(`99999.999x$912.34567less12.345%${formatCents(lines[0].lineTotalCents)}`);
  });

  test('a damaged logo is left out and the invoice still prints', () => {
    const { rows, images } = onPaper(printoutOf(anInvoice(), { logo: logo.slice(0, 122) }));
    expect(images).toEqual([]);
    expect(rows).toContain('Total                     $35.64');
  });
});

test('every ZPL label is complete, and states its paper and size before its first field', () => {
  const bytes = encodePrintout(printoutOf(anInvoice(120)), { language: 'zpl', widthDots: 576 }, aCacheFile());
  const labels = Buffer.from(bytes).toString().trimEnd().split('\r\n');
  expect(labels.length).toBeGreaterThan(2);
  for (const label of labels) expect(label).toMatch(/^\^XA\^CI28\^MNN\^PON\^PW576\^LL\d+\^LH0,0.*\^FS\^XZ$/);
});

test('dark prints black, while white and clear stay blank', () => {
  const colours = [
    [6, 66, 85, 255],
    [250, 250, 245, 255],
    [0, 0, 0, 0],
  ];
  const { bits } = rasterizeLogo(aPng(24, 40, (x) => colours[x >> 3]));
  expect([...bits]).toEqual(Array(40).fill([0xff, 0, 0]).flat());
});

test.each([100, 101, 102, 191])('a hairline stroke of a signature prints whole at row %i', (row) => {
  const { bits } = rasterizeSignature(aPng(384, 192, (_, y) => (y === row ? [0, 0, 0, 255] : [255, 255, 255, 255])));
  expect([...bits].filter(Boolean)).toEqual(Array(24).fill(0xff));
});

test('a picture of more than a million pixels is not decoded', () => {
  const black = [0, 0, 0, 255];
  expect(rasterizeLogo(aPng(1001, 1000, () => black))).toBeNull();
});
