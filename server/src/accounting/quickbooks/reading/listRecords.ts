import { Decimal, percentToFraction } from '@route-sales/core';

import type { CompanySetup, Listed, ListedCustomer, ListedItem, ListedLevel } from '../lists';
import { idInGuid } from '../wire/ids';
import { type Reply, centsAt, decimalAt, refAt, returned } from '../wire/qbxml';
import { BadMessage, type XmlNode, child, children, textAt } from '../wire/xml';

const LISTED_FIELDS = ['ListID', 'TimeModified', 'Name', 'FullName', 'IsActive', 'SalesTaxCodeRef', 'ExternalGUID'];

/** Asking for no more than this keeps pages small, and customers' card numbers and notes in QuickBooks. */
export const CUSTOMER_FIELDS = [
  ...LISTED_FIELDS,
  ...['BillAddress', 'ShipAddress', 'Phone', 'Email', 'TermsRef', 'ItemSalesTaxRef'],
  ...['ParentRef', 'AccountNumber', 'CreditLimit', 'PriceLevelRef'],
];
export const ITEM_FIELDS = [
  ...LISTED_FIELDS,
  ...['BarCodeValue', 'SalesDesc', 'SalesPrice', 'SalesOrPurchase', 'SalesAndPurchase', 'SpecialItemType'],
];
export const SELLABLE_TYPES = [
  'ItemService',
  'ItemNonInventory',
  'ItemOtherCharge',
  'ItemInventory',
  'ItemInventoryAssembly',
];

function listed(node: XmlNode): Listed {
  const [listId, name] = [textAt(node, 'ListID'), textAt(node, 'FullName') || textAt(node, 'Name')];
  if (!/^[\w-]{1,64}$/.test(listId)) throw new BadMessage('A list entry in the response has no usable ListID.');
  return { listId, name: name || listId, active: textAt(node, 'IsActive') !== 'false' };
}

function addressOf(address: XmlNode | undefined): string {
  const region = [textAt(address, 'State'), textAt(address, 'PostalCode')].filter(Boolean).join(' ');
  const town = [textAt(address, 'City'), region].filter(Boolean).join(', ');
  return [...[1, 2, 3, 4, 5].map((n) => textAt(address, `Addr${n}`)), town].filter(Boolean).join('\n');
}

export function readCustomer(node: XmlNode): ListedCustomer {
  return {
    ...listed(node),
    guidId: idInGuid(textAt(node, 'ExternalGUID')),
    parentRef: refAt(node, 'ParentRef'),
    accountNumber: textAt(node, 'AccountNumber'),
    // The truck goes to the shipping address.
    address: addressOf(child(node, 'ShipAddress')) || addressOf(child(node, 'BillAddress')) || null,
    phone: textAt(node, 'Phone') || null,
    email: textAt(node, 'Email') || null,
    termsRef: refAt(node, 'TermsRef'),
    termsName: textAt(node, 'TermsRef', 'FullName'),
    taxCodeRef: refAt(node, 'SalesTaxCodeRef'),
    taxItemRef: refAt(node, 'ItemSalesTaxRef'),
    priceLevelRef: refAt(node, 'PriceLevelRef'),
    creditLimitCents: centsAt(node, 'CreditLimit'),
  };
}

export function readItem(node: XmlNode): ListedItem {
  const oneSided = child(node, 'SalesOrPurchase');
  const sales = child(node, 'SalesAndPurchase') ?? node;
  const price = oneSided ? decimalAt(oneSided, 'Price') : decimalAt(sales, 'SalesPrice');
  const special = textAt(oneSided, 'PricePercent') || textAt(node, 'SpecialItemType');
  return {
    ...listed(node),
    guidId: idInGuid(textAt(node, 'ExternalGUID')),
    description: oneSided ? textAt(oneSided, 'Desc') : textAt(sales, 'SalesDesc'),
    barcode: textAt(node, 'BarCodeValue'),
    price: special || !isUsablePrice(price) ? null : price,
    taxCodeRef: refAt(node, 'SalesTaxCodeRef'),
  };
}

export function isUsablePrice(price: string): boolean {
  return Decimal(price).gte(0) && Decimal(price).lt(1e9);
}

export function readLevel(node: XmlNode): ListedLevel {
  return {
    ...listed(node),
    percent: decimalAt(node, 'PriceLevelFixedPercentage'),
    perItem: children(node, 'PriceLevelPerItemRet').map((row) => ({
      itemRef: refAt(row, 'ItemRef'),
      ...(textAt(row, 'CustomPrice')
        ? { price: decimalAt(row, 'CustomPrice') }
        : { percent: decimalAt(row, 'CustomPricePercent') }),
    })),
  };
}

function readTaxItems(replies: readonly Reply[]): CompanySetup['taxItems'] {
  const items = returned(replies, 'ItemSalesTax').map((node) => ({
    ...listed(node),
    rates: [percentToFraction(decimalAt(node, 'TaxRate'))],
  }));
  const ratesOf = new Map(items.map(({ listId, rates }) => [listId, rates]));
  const groups = returned(replies, 'ItemSalesTaxGroup').map((node) => ({
    ...listed(node),
    rates: children(node, 'ItemSalesTaxRef').flatMap((member) => ratesOf.get(textAt(member, 'ListID')) ?? []),
  }));
  return [...items, ...groups];
}

export function readSetup(replies: readonly Reply[]): CompanySetup {
  const [preferences] = returned(replies, 'Preferences');
  const tax = child(preferences, 'SalesTaxPreferences');
  const taxCodes = returned(replies, 'SalesTaxCode').map((node) => ({
    ...listed(node),
    taxable: textAt(node, 'IsTaxable') === 'true',
  }));
  const codeThatIs = (taxable: boolean): string =>
    taxCodes.find((code) => code.active && code.taxable === taxable)?.listId ?? '';
  const taxItems = readTaxItems(replies);
  // A file keeps its tax items when sales tax is switched off, so only its preferences can say that it is.
  const chargesTax = preferences ? tax !== undefined : taxItems.length > 0;
  const levels = child(preferences, 'SalesAndCustomersPreferences', 'PriceLevels');
  return {
    accounts: returned(replies, 'Account').map((node) => ({
      ...listed(node),
      type:
        textAt(node, 'SpecialAccountType') === 'UndepositedFunds' ? 'UndepositedFunds' : textAt(node, 'AccountType'),
    })),
    paymentMethods: returned(replies, 'PaymentMethod').map((node) => ({
      ...listed(node),
      type: textAt(node, 'PaymentMethodType'),
    })),
    terms: [
      ...returned(replies, 'StandardTerms').map((node) => ({
        ...listed(node),
        days: Number(decimalAt(node, 'StdDueDays')),
      })),
      ...returned(replies, 'DateDrivenTerms').map((node) => ({
        ...listed(node),
        days: Number(decimalAt(node, 'DueNextMonthDays')),
        dueDay: Number(decimalAt(node, 'DayOfMonthDue')),
      })),
    ],
    taxCodes,
    taxItems: chargesTax ? taxItems : [],
    salesTax: chargesTax
      ? {
          itemRef: refAt(tax, 'DefaultItemSalesTaxRef'),
          taxableRef: refAt(tax, 'DefaultTaxableSalesTaxCodeRef') || codeThatIs(true),
          exemptRef: refAt(tax, 'DefaultNonTaxableSalesTaxCodeRef') || codeThatIs(false),
        }
      : null,
    priceLevelsOff: textAt(levels, 'IsUsingPriceLevels') === 'false',
    roundsPricesUp: textAt(levels, 'IsRoundingSalesPriceUp') === 'true',
  };
}
