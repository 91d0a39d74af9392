import { XMLBuilder, XMLParser } from 'fast-xml-parser';

import { Refused, dollars, many, refTo } from './companyFile';
import { WRITES } from './writes';

const OPTIONS = { ignoreAttributes: false, attributeNamePrefix: '@', suppressBooleanAttributes: false };
export const parser = new XMLParser({ ...OPTIONS, parseTagValue: false, htmlEntities: true, removeNSPrefix: true });
export const builder = new XMLBuilder(OPTIONS);

const QUERIED = { Item: /^Item/, Terms: /Terms$/ };

function retOf(file, record, wanted = []) {
  const { type, total, tax = 0, lines, ...ret } = record;
  if (type === 'Customer') ret.Balance = dollars(file.balanceOf(record));
  if (total !== undefined) {
    const open = dollars(file.openCents(record));
    const linked = file.links.filter(({ from }) => from === record);
    const applied = linked.map(({ to, cents, DiscountAmount }) => ({
      TxnID: to.TxnID,
      Amount: dollars(cents),
      DiscountAmount,
    }));
    const TotalAmount = dollars(total);
    const byType = {
      Invoice: { Subtotal: dollars(total - tax), SalesTaxTotal: dollars(tax), BalanceRemaining: open },
      CreditMemo: { TotalAmount, CreditRemaining: open, LinkedTxn: applied },
      ReceivePayment: { TotalAmount, UnusedPayment: open, AppliedToTxnRet: applied },
      Check: { Amount: TotalAmount },
      SalesOrder: { TotalAmount, SalesOrderLineRet: lines },
    };
    Object.assign(ret, byType[type]);
  }
  return wanted.length ? Object.fromEntries(wanted.map((field) => [field, ret[field]])) : ret;
}

function preferencesOf(file) {
  const has = (feature) => !file.lacks.includes(feature);
  return {
    SalesAndCustomersPreferences: { PriceLevels: { IsUsingPriceLevels: has('PriceLevel') } },
    SalesTaxPreferences: has('SalesTax') ? { DefaultItemSalesTaxRef: refTo(file.find('State tax')) } : undefined,
  };
}

function query(file, type, request, iterators) {
  if (type === 'Host') return { HostRet: { ProductName: 'QuickBooks stand-in' } };
  if (type === 'Preferences') return { PreferencesRet: preferencesOf(file) };
  file.require(type);
  if (type.endsWith('Deleted')) {
    const field = type.replace('Deleted', 'DelType');
    many(request[field]).forEach(file.require);
    const gone = file.deleted.filter((record) => many(request[field]).includes(record.type));
    return {
      [`${type}Ret`]: gone.map(({ type, ListID, TxnID, TimeCreated, RefNumber }) => ({
        [field]: type,
        ListID,
        TxnID,
        TimeCreated,
        RefNumber,
      })),
    };
  }
  const since = (request.ModifiedDateRangeFilter ?? request).FromModifiedDate ?? '';
  const matches = (record) =>
    (QUERIED[type]?.test(record.type) ?? record.type === type) &&
    record.TimeModified >= since &&
    (!request.TxnID || many(request.TxnID).includes(record.TxnID)) &&
    (request.ActiveStatus === 'All' || record.IsActive !== 'false') &&
    (request.PaidStatus !== 'NotPaidOnly' || file.openCents(record) > 0);
  const iteratorId = request['@iteratorID'] ?? `{${crypto.randomUUID()}}`;
  if (!request['@iteratorID'])
    iterators.set(iteratorId, [...file.lists.values(), ...file.txns.values()].filter(matches));
  const left = iterators.get(iteratorId);
  if (!left) throw new Refused(3391, 'The iteratorID is not valid.');
  const page = left.splice(
    0,
    Math.min(request.MaxReturned ?? Infinity, (request['@iterator'] && file.pageSize) || Infinity),
  );
  const body = request['@iterator'] ? { '@iteratorRemainingCount': left.length, '@iteratorID': iteratorId } : {};
  for (const record of page)
    (body[`${record.type}Ret`] ??= []).push(retOf(file, record, many(request.IncludeRetElement)));
  if (request.TxnID && page.length < many(request.TxnID).length)
    return { '@statusCode': 500, '@statusSeverity': 'Warn', ...body };
  return page.length ? body : { '@statusCode': 1, ...body };
}

function respond(file, name, request, iterators) {
  const status = { '@requestID': request['@requestID'], '@statusCode': 0, '@statusSeverity': 'Info' };
  try {
    file.intercept?.(name, request[name] ?? request);
    if (name.endsWith('Query')) return { ...status, ...query(file, name.slice(0, -5), request, iterators) };
    const record = WRITES[name](file, request[name] ?? request);
    return { ...status, ...(record && { [`${record.type}Ret`]: retOf(file, record) }) };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return { ...status, '@statusCode': error.code, '@statusSeverity': 'Error', '@statusMessage': error.message };
  }
}

/**
 * One session's request processor; its iterators end with it. It ignores message set ids, so the link has to avoid
 * duplicates without that help. `file.intercept(name, request)` may throw `Refused`; `file.pageSize` shortens pages.
 */
export function requestProcessor(file) {
  const iterators = new Map();
  return (xml) => {
    const requests = Object.entries(parser.parse(xml).QBXML.QBXMLMsgsRq).filter(([name]) => name.endsWith('Rq'));
    const replies = requests.map(([tag, body]) => [
      `${tag.slice(0, -2)}Rs`,
      many(body).map((request) => respond(file, tag.slice(0, -2), request, iterators)),
    ]);
    return `<?xml version="1.0" ?>${builder.build({ QBXML: { QBXMLMsgsRs: Object.fromEntries(replies) } })}`;
  };
}
