import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

/** An element's children by name, with its attributes under "@name". */
export interface XmlNode {
  [name: string]: string | XmlNode | (string | XmlNode)[] | undefined;
}

/** The caller sent something that cannot be used. It becomes a SOAP fault, and nothing changes. */
export class BadMessage extends Error {}

const NAMED: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
// QuickBooks numbers characters 128 to 159 as Windows does, not as Unicode does.
const WINDOWS_1252 = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';
const REFERENCE = /&(?:(amp|lt|gt|quot|apos)|#(\d{1,7})|#x([\da-fA-F]{1,6}));/g;

function characterOf(code: number): string {
  const storable = code > 0 && code <= 0x10ffff && (code < 0xd800 || code > 0xdfff);
  return WINDOWS_1252[code - 128] ?? (storable ? String.fromCodePoint(code) : ' ');
}

/** The parser's own decoding drops the Windows numbers. */
export function unescapeXml(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(REFERENCE, (_, name?: string, decimal?: string, hex?: string) => {
    return name ? (NAMED[name] ?? '') : characterOf(decimal ? Number(decimal) : parseInt(hex ?? '', 16));
  });
}

/** `rawNodes` are left escaped and unparsed, which is far cheaper for long text. */
export function xmlReader(what: string, rawNodes: string[] = []): (xml: string) => XmlNode {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    removeNSPrefix: true,
    // Barcodes keep their leading zeros, and amounts never become floats.
    parseTagValue: false,
    processEntities: false,
    stopNodes: rawNodes,
  });
  return (xml) => {
    if (/<!DOCTYPE|<!ENTITY/i.test(xml)) throw new BadMessage(`The ${what} has a DOCTYPE, which is not allowed.`);
    const verdict = xml.includes('\0') ? { err: { msg: 'It holds a NUL.' } } : XMLValidator.validate(xml);
    if (verdict !== true) throw new BadMessage(`The ${what} is not well-formed XML. ${verdict.err.msg.slice(0, 200)}`);
    try {
      return parser.parse(xml);
    } catch (error) {
      throw new BadMessage(`The ${what} cannot be read. ${(error as Error).message.slice(0, 200)}`);
    }
  };
}

function valuesOf(node: XmlNode | undefined, name: string): (string | XmlNode)[] {
  const value = node?.[name] ?? [];
  return Array.isArray(value) ? value : [value];
}

export function children(node: XmlNode | undefined, name: string): XmlNode[] {
  return valuesOf(node, name).map((value) => (typeof value === 'string' ? { '#text': value } : value));
}

export function child(node: XmlNode | undefined, ...path: string[]): XmlNode | undefined {
  return path.reduce((parent, name) => children(parent, name)[0], node);
}

export function rawTextAt(node: XmlNode | undefined, ...path: string[]): string {
  const text = child(node, ...path)?.['#text'];
  return typeof text === 'string' ? text : '';
}

/** Empty when the element is absent. */
export function textAt(node: XmlNode | undefined, ...path: string[]): string {
  return unescapeXml(rawTextAt(node, ...path));
}

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', suppressBooleanAttributes: false });

/** Writes elements in the order of their keys, leaving out those that are undefined, as pure ASCII. */
export function writeXml(elements: object): string {
  return builder.build(elements).replace(/[^ -~]/gu, (character) => `&#${character.codePointAt(0)};`);
}
