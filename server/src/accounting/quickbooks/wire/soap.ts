import { BadMessage, type XmlNode, child, rawTextAt, unescapeXml, writeXml, xmlReader } from './xml';

export interface SoapCall {
  method: string;
  argument(name: string): string;
}

export type SoapResult = string | number | string[];

const readEnvelope = xmlReader('SOAP message', ['*.response', '*.strHCPResponse']);

export function readCall(xml: string): SoapCall {
  const body: XmlNode | undefined = child(readEnvelope(xml), 'Envelope', 'Body');
  const method = Object.keys(body ?? {}).find((name) => /^\w/.test(name));
  if (!method) throw new BadMessage('The message is not a SOAP envelope with a method in its body.');
  return {
    method,
    argument(name) {
      const text = rawTextAt(body, method, name).trim();
      return text.startsWith('<![CDATA[') ? text.slice('<![CDATA['.length, -']]>'.length) : unescapeXml(text);
    },
  };
}

function envelope(body: object): string {
  const soap = { '@xmlns:soap': 'http://schemas.xmlsoap.org/soap/envelope/', 'soap:Body': body };
  return `<?xml version="1.0" encoding="utf-8"?>${writeXml({ 'soap:Envelope': soap })}`;
}

export function writeResult(method: string, result: SoapResult): string {
  return envelope({
    [`${method}Response`]: {
      '@xmlns': 'http://developer.intuit.com/',
      [`${method}Result`]: Array.isArray(result) ? { string: result } : result,
    },
  });
}

export function writeFault(blame: 'Client' | 'Server', message: string): string {
  return envelope({ 'soap:Fault': { faultcode: `soap:${blame}`, faultstring: message.replace(/\p{Cc}/gu, ' ') } });
}
