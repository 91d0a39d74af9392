import { Decimal, toCents } from '@route-sales/core';

import { BadMessage, type XmlNode, child, children, textAt, writeXml, xmlReader } from './xml';

export const QBXML_VERSION = 13;

/** Requests by element name. QuickBooks is strict about the order of elements, which is the order of the keys. */
export type Requests = Record<string, object | object[]>;

export interface Reply {
  /** The element's name without "Rs". */
  name: string;
  code: number;
  failed: boolean;
  message: string;
  node: XmlNode;
}

/** With `add`, QuickBooks remembers its answer, and repeats it instead of acting twice. `clear` lets it forget one. */
export interface MessageSetIds {
  add?: string;
  clear?: string;
}

export function writeRequests(requests: Requests): string {
  return Object.entries(requests)
    .flatMap(([name, bodies]) => [bodies].flat().map((body) => ({ name, body })))
    .map(({ name, body }, n) => writeXml({ [name]: { '@requestID': n + 1, ...body } }))
    .join('');
}

export function writeMessage(requests: Requests, { add, clear }: MessageSetIds = {}): string {
  const ids = `${clear ? ` oldMessageSetID="${clear}"` : ''}${add ? ` newMessageSetID="${add}"` : ''}`;
  const messages = `<QBXMLMsgsRq onError="continueOnError"${ids}>${writeRequests(requests)}</QBXMLMsgsRq>`;
  return `<?xml version="1.0" encoding="utf-8"?><?qbxml version="${QBXML_VERSION}.0"?><QBXML>${messages}</QBXML>`;
}

const readDocument = xmlReader('qbXML response');

export function readReplies(xml: string): Reply[] {
  const messages = child(readDocument(xml), 'QBXML', 'QBXMLMsgsRs');
  if (!messages) throw new BadMessage('The response is not qbXML.');
  return Object.keys(messages)
    .filter((name) => name.endsWith('Rs'))
    .flatMap((name) =>
      children(messages, name).map((node) => {
        const code = Number(textAt(node, '@statusCode'));
        // Codes below 1000 are notices and warnings, such as a filter that matched nothing.
        const failed = !(code < 1_000) || textAt(node, '@statusSeverity') === 'Error';
        return { name: name.slice(0, -2), code, failed, message: textAt(node, '@statusMessage').slice(0, 500), node };
      }),
    );
}

/** The records of one type in a set of replies: `returned(replies, 'Invoice')` gives each InvoiceRet. */
export function returned(replies: readonly Reply[], type: string): XmlNode[] {
  return replies.flatMap(({ node }) => children(node, `${type}Ret`));
}

/** The ListID in a reference such as CustomerRef. */
export function refAt(node: XmlNode | undefined, name: string): string {
  return textAt(node, name, 'ListID');
}

export function ref(listId: string | null | undefined): { ListID: string } | undefined {
  return listId ? { ListID: listId } : undefined;
}

/** "0" when the element is absent. */
export function decimalAt(node: XmlNode | undefined, ...path: string[]): string {
  const text = textAt(node, ...path).replace(/^\+/, '') || '0';
  if (!/^-?\d{1,13}(\.\d{1,15})?$/.test(text)) throw new BadMessage(`${path.join('/')} is not a number.`);
  return Decimal(text).toFixed();
}

export function centsAt(node: XmlNode | undefined, ...path: string[]): number {
  return toCents(decimalAt(node, ...path));
}
