import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { IMPORT_KINDS, MAX_CSV_BYTES, RuleError, csvTemplate, readCustomersCsv, readItemsCsv, readPricesCsv } from '..';

const items = (text) => readItemsCsv(Buffer.from(text));
const customers = (text) => readCustomersCsv(Buffer.from(text));

const HEADER = 'code,barcode,name,category,price,taxable';
const COLA = '001,012345678905,Cola,Drinks,1234.50,yes';
const BREAD = '002,,Pão,,2.49,no';
const CLEAN = `${HEADER}\n${COLA}\n${BREAD}\n`;

test('a clean item file keeps its zeros and exact prices', () => {
  expect(items(CLEAN)).toEqual({
    rows: [
      {
        row: 1,
        code: '001',
        barcode: '012345678905',
        name: 'Cola',
        category: 'Drinks',
        price: '1234.5',
        taxable: true,
      },
      { row: 2, code: '002', barcode: null, name: 'Pão', category: null, price: '2.49', taxable: false },
    ],
    errors: [],
    ignoredColumns: [],
  });
});

test.each([
  ['a BOM', `\ufeff${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['spaces around cells', CLEAN.replaceAll(',', ' , ')],
  ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['headers in capitals, with spaces', CLEAN.replace(HEADER, ' CODE ,Bar Code,NAME,Category,Price ($),Taxable?')],
  ['other header names', CLEAN.replace(HEADER, 'SKU,UPC,Product Name,Department,Unit_Price,Sales Tax Code')],
  ['columns in another order', CLEAN.replace(/.+/g, (line) => line.split(',').reverse().join())],
  ['a title above the header', `Price list, spring\nItem\n\n${CLEAN}`],
  ['empty rows', `\n${HEADER}\n\n${COLA}\n,,,,,\n \n${BREAD}\n,,,,,\n`],
  ['empty columns', CLEAN.replace(/.+/g, ',$&,,')],
  ['a ruled line', CLEAN.replace('\n', '\n-----,-----\n')],
  ['a repeated header', `${HEADER}\n${COLA}\n${HEADER}\n${BREAD}`],
  ['dollar signs and thousands', CLEAN.replace('1234.50', '"$1,234.50"').replace('2.49', ' $ 2.49 ')],
  ['decimal commas', CLEAN.replaceAll(',', ';').replace('1234.50', '1.234,50').replace('2.49', '2,49')],
  ['quoted decimal commas', CLEAN.replace('1234.50', '"1\u00a0234,50"').replace('2.49', '"2,49"')],
  ['binary noise', CLEAN.replace('2.49', '2.4900000000000002')],
  ['Y and N', CLEAN.replace('yes', 'Y').replace(',no', ',N')],
  ['TRUE and FALSE', CLEAN.replace('yes', 'TRUE').replace(',no', ',FALSE')],
  ['1 and 0', CLEAN.replace('yes', '1').replace(',no', ',0')],
  ['codes marked as text', CLEAN.replace('001', "'001").replace('012345678905', '"=""012345678905"""')],
  ['a barcode spaced as it is printed', CLEAN.replace('012345678905', '0 12345-67890 5')],
  ['a dash for nothing', CLEAN.replace('002,,', '002,-,')],
  ['unticked checkboxes below the data', `${CLEAN},,,,,FALSE\n,,,,,FALSE`],
  ['a closing line that dates the report', `${CLEAN}\n"Monday, Jan 4, 2027 09:15:02 AM GMT-7"`],
  ['NULL for nothing', CLEAN.replace('002,,', '002,NULL,')],
])('a file with %s reads as the clean one', (_, text) => expect(items(text)).toEqual(items(CLEAN)));

test('a customer file is read under its common headers, and a row with no name is reported', () => {
  const { rows, errors } = customers(
    'Name,Address,E-mail,Phone,Route,Terms,Credit Limit\nA,"1 Main St\r\nBoise",a@example.com,555-0101,North,Net 30,"$1,234.50"\n' +
      'B,,,,,C.O.D.,No limit\nC,,,,,net15,"2,500"\n,4 Oak St,,,,,',
  );
  expect(rows[0]).toEqual({
    ...{ row: 1, name: 'A', address: '1 Main St\nBoise', email: 'a@example.com', phone: '555-0101' },
    ...{ route: 'North', terms: 'net30', creditLimitCents: 123450 },
  });
  expect(rows.slice(1)).toMatchObject([
    { terms: 'cod', creditLimitCents: 0 },
    { terms: 'net15', creditLimitCents: 250000 },
  ]);
  expect(errors).toEqual([{ row: 4, reason: 'name required' }]);
});

test('the optional customer columns are read', () => {
  const text =
    'name,Code,Price Level,Taxable,Stop Order,Opening Balance,Lat,Lng\nA,007,Gold,N,3,(12.50),43.615,-116.202';
  expect(customers(text).rows).toMatchObject([
    {
      code: '007',
      priceLevel: 'Gold',
      taxable: false,
      stopOrder: 3,
      openingBalanceCents: -1250,
      lat: 43.615,
      lng: -116.202,
    },
  ]);
});

test.each([
  ['street,city,state,zip', '1 Main St,Boise,ID,83702', '1 Main St, Boise, ID 83702'],
  ['street,city,st,zip', '1 Main St,Salem,MA,1970', '1 Main St, Salem, MA 01970'],
  ['address,city,shipping address,shipping city', 'PO Box 9,Nampa,1 Main St,Boise', '1 Main St, Boise'],
  ['billing address,billing city,ship to,ship to city', 'PO Box 9,Nampa,Same as billing,', 'PO Box 9, Nampa'],
  ['delivery address,city', '1 Main St,Boise', '1 Main St, Boise'],
  ['address,city', ',', null],
  ['phone', '555-0101', undefined],
])('the columns %s give the place to deliver to', (header, cells, address) => {
  expect(customers(`name,${header}\nA,${cells}`).rows[0].address).toBe(address);
});

test('"Tax exempt" is the opposite of taxable, unless the cell spells it out', () => {
  const { rows } = customers('name,Tax Exempt\nA,yes\nB,no\nC,Exempt\nD,Taxable');
  expect(rows.map(({ taxable }) => taxable)).toEqual([false, true, false, true]);
});

test('an e-mail address is read out of a mail program’s form, and "none" is none', () => {
  const { rows } = customers('name,email\nA,Orders <a@example.com>\nB,none');
  expect(rows.map(({ email }) => email)).toEqual(['a@example.com', null]);
});

test('items and customers may be marked as exempt or inactive', () => {
  const marks = [
    { taxable: false, active: true },
    { taxable: true, active: false },
  ];
  const text = 'name,Tax Exempt,Inactive\nA,TRUE,FALSE\nB,N,Inactive';
  expect([items(text).rows, customers(text).rows]).toMatchObject([marks, marks]);
});

test('the first of a contact list’s phone numbers is kept', () => {
  const numbers = 'Phone: (208) 555-0101 Fax: (208) 555-0102 Mobile: (208) 555-0103 Other: (208) 555-0104';
  expect(customers(`Customer,Phone Numbers\nA,${numbers}`).rows).toMatchObject([{ phone: '(208) 555-0101' }]);
});

test('a position of 0, 0 is none', () => {
  expect(customers('name,lat,lng\nA,0,0.000\nB,0,-78.5').rows).toMatchObject([
    { lat: null, lng: null },
    { lat: 0, lng: -78.5 },
  ]);
});

test.each(['Case Price,Unit Price', 'Wholesale,List Price', 'Regular price,Sale price'])(
  'an item file with the prices %s is refused until one is chosen',
  (headers) =>
    expect(() => items(`name,${headers}\nA,24,1`)).toThrow(/several prices.*Rename the one to sell at to "Price"/),
);

test.each(['Case Price,Price', 'Retail Price,Wholesale Price', 'Purchase Price,Sales Price', 'Pack,Case Price'])(
  'of the columns %s, the second is the price',
  (headers) => expect(items(`name,${headers}\nA,24,1`).rows).toMatchObject([{ price: '1' }]),
);

test('a customer’s own price is taken, and not the list price beside it', () => {
  const prices = (headers) => readPricesCsv(Buffer.from(`Customer,SKU,${headers}\nDeli,A1,2.00,1.75`)).rows;
  expect(prices('Price,Special Price')).toMatchObject([{ price: '1.75' }]);
  expect(prices('List Price,Price')).toMatchObject([{ price: '1.75' }]);
  expect(() => prices('Price,Net Price')).toThrow('Rename the one to sell at to "customer price"');
});

test('QuickBooks’ own list exports are understood', () => {
  const list = customers(
    ',Active Status,Customer,Balance,Company,Main Phone,Main Email,Bill to 1,Bill to 2,Bill to 3,Ship to 1,Terms,Sales Tax Code\n' +
      ',Not-active,Deli,80.00,Deli LLC,555-0101,a@example.com;b@example.com,Deli,1 Main St,"Boise, ID",,Due on receipt,Non',
  );
  expect(list.rows).toMatchObject([
    { name: 'Deli', address: '1 Main St, Boise, ID', phone: '555-0101', terms: 'cod', taxable: false, active: false },
  ]);
  expect(list.ignoredColumns).toEqual(['Balance', 'Company']);
  const stock =
    'Type,Item,Description,Sales Tax Code,Cost,Price\nPart,Chips:Salt,Salted\\nchips,Tax,1,2.00\nPart,Rye,,Non,1,3.00';
  expect(items(stock).rows).toMatchObject([
    { code: 'Chips:Salt', name: 'Salted chips', taxable: true, price: '2' },
    { code: 'Rye', name: 'Rye', taxable: false, price: '3' },
  ]);
});

test('the discounts, subtotals and taxes in QuickBooks’ item list do not become goods', () => {
  const { rows, errors } = items(
    'Type,Item,Price\nSubtotal,Sum,0\nSales Tax Item,State,6%\nGroup,Kit,0\nService,Delivery,5',
  );
  expect(rows).toMatchObject([{ code: 'Delivery' }]);
  expect(errors.map(({ reason }) => reason)).toEqual([
    'a subtotal line, which is not something to sell',
    'a sales tax item line, which is not something to sell',
    'a group line, which is not something to sell',
  ]);
});

describe('a number with three digits after its mark', () => {
  const firstPrice = (delimiter, ...prices) => {
    const { rows, errors } = items(
      [`name${delimiter}price`, ...prices.map((price, n) => `N${n}${delimiter}"${price}"`)].join('\n'),
    );
    return errors[0]?.reason ?? rows[0].price;
  };
  test.each([
    [',', ['2.189'], '2.189'],
    [',', ['0,125'], '0.125'],
    [',', ['$1,234'], '1234'],
    [',', ['1,234', '2,000.50'], '1234'],
    [';', ['2,189', '1,99'], '2.189'],
    [';', ['2.189', '1.99'], '2.189'],
    [';', ['1.234', '2.000,50'], '1234'],
  ])('is settled by the file: %s %j', (delimiter, prices, price) =>
    expect(firstPrice(delimiter, ...prices)).toBe(price),
  );

  test.each([
    [',', ['1,234']],
    [',', ['1,234', '2.50']],
    [';', ['1.234']],
    [';', ['1,234']],
    [';', ['1.234', '2,50']],
    [';', ['1,234', '2,50', '2.50']],
  ])('is otherwise reported: %s %j', (delimiter, prices) => {
    expect(firstPrice(delimiter, ...prices)).toMatch(/can be read two ways\. Write 1234 or 1\.2340$/);
  });
});

test.each([
  ['A,4.9E+10,Tea,,1,', /barcode 4\.9E\+10 is in scientific notation.*Format the column as Text/],
  ['1.2E+11,,Tea,,1,', /code 1\.2E\+11 is in scientific notation/],
  ['A,,,,1,', /^name required$/],
  ['A,,Tea,,,', /^price required$/],
  ['A,,Tea,,free,', /price "free" is not a number/],
  ['A,,Tea,,1.23E+03,', /price 1\.23E\+03 is in scientific notation/],
  ['A,,Tea,,1.2.3,', /is not a number/],
  ['A,,Tea,,-1,', /price must be 0 or more/],
  ['A,,Tea,,0.123456,', /at most 5 decimals/],
  ['A,,Tea,,1,maybe', /taxable "maybe" must be yes or no/],
  ['A,,#REF!,,1,', /name holds the spreadsheet error #REF!/],
  ['A,,Tea,,1,50,no', /more cells than the header/],
  [`A,,${'x'.repeat(256)},,1,`, /name is longer than 255 characters/],
  ['001,,Other cola,,1,', /repeats the code of row 1/],
])('the item row %s is reported, and the rest are read', (line, reason) => {
  const { rows, errors } = items(`${HEADER}\n${COLA}\n${line}\n${BREAD}`);
  expect(errors).toEqual([{ row: 2, reason: expect.stringMatching(reason) }]);
  expect(rows.map(({ row }) => row)).toEqual([1, 3]);
});

test.each([
  ['email', 'nobody', /not an e-mail address/],
  ['terms', 'Net 45', /must be COD, Net 15 or Net 30/],
  ['creditLimit', '-5', /credit limit must be 0 or more/],
  ['creditLimit', '1.500', /two ways/],
  ['stop order', '1.5', /whole number/],
  ['lat', '91', /from −90 to 90/],
])('a customer’s bad %s is reported', (column, value, reason) => {
  expect(customers(`name,${column}\nA,${value}`).errors).toEqual([{ row: 1, reason: expect.stringMatching(reason) }]);
});

test.each([
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), /not UTF-8.*"CSV UTF-8"/],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /not UTF-8.*"CSV UTF-8"/],
  ['UTF-16 without a BOM', Buffer.from(HEADER, 'utf16le'), /not UTF-8/],
  ['a renamed .xlsx', Buffer.from('PK\x03\x04\x14\0'), /workbook.*"CSV UTF-8"/],
  ['a renamed .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /workbook/],
  ['nothing', '\n', /empty/],
  ['no header', COLA, /No header row with a "code" or "name" column/],
  ['two price columns', 'code,price,Price\nA,1,2', /Two columns are headed "Price"/],
  ['an open quote', `${HEADER}\n${COLA}\n"003,,Tea,,1,\n${BREAD}`, /Row 2 has a quotation mark/],
  ['customer prices', 'customer,item code,price\nA,001,1', /looks like a file of customers or customer prices/],
  ['too many bytes', Buffer.alloc(MAX_CSV_BYTES + 1), /larger than 20 MB/],
  ['too many rows', `name\n${'x\n'.repeat(10_001)}`, /more than 10,000 rows/],
])('an item file of %s is refused whole, with the cause', (_, contents, message) => {
  expect(() => items(contents)).toThrow(message);
});

test('a closing line of totals is not a customer, but a shop called Total is', () => {
  expect(customers('name,address,credit limit\nA,,5\nTOTAL,,"$1,005.00"').errors).toMatchObject([{ row: 2 }]);
  expect(customers('name,address,credit limit\nA,,5\nTotal,1 Main St,5').errors).toEqual([]);
});

test('items are not taken for customers', () => expect(() => customers(CLEAN)).toThrow('looks like a file of items'));

test('empty rows do not count towards the 10,000', () => {
  expect(customers(`name\n${Array.from({ length: 10_000 }, (_, n) => `N${n}\n\n`).join('')}`).rows).toHaveLength(
    10_000,
  );
});

test.each(IMPORT_KINDS)('every column of the %s template is understood', (kind) => {
  const read = { customers: readCustomersCsv, items: readItemsCsv, prices: readPricesCsv }[kind];
  expect(read(Buffer.from(csvTemplate(kind)))).toEqual({ rows: [], errors: [], ignoredColumns: [] });
});

test('no text makes a reader fail without a reason', () => {
  const body = fc.string({ unit: fc.constantFrom(...'012,,,.;"\'\n -$()E+'), maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(body, (text) => {
      try {
        items(`name,price\nA,${text}`);
        customers(`name,openingBalance,lat\nA,${text}`);
      } catch (error) {
        expect(error).toBeInstanceOf(RuleError);
      }
    }),
    { numRuns: 500 },
  );
});
