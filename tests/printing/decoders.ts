/**
 * Reads printer bytes back the way that a printer would, and throws on any command that the app should not send.
 * Each gives { rows, images, heights }: the text as it would stand on paper, the bitmaps, and the labels' heights.
 */

const indent = (x) => ' '.repeat(Number(x) / 12);

function expandZplImage(data, bytesPerRow) {
  const rows = [];
  let row = '';
  for (const [, counts, symbol] of data.matchAll(/([G-Yg-z]*)([0-9A-F,:])/g)) {
    const repeats = [...counts].reduce(
      (sum, c) => sum + (c < 'a' ? c.charCodeAt(0) - 70 : (c.charCodeAt(0) - 102) * 20),
      0,
    );
    if (symbol === ':') row = rows.at(-1);
    else row = symbol === ',' ? row.padEnd(bytesPerRow * 2, '0') : row + symbol.repeat(repeats || 1);
    if (row.length === bytesPerRow * 2) {
      rows.push(row);
      row = '';
    }
  }
  return Buffer.from(rows.join(''), 'hex');
}

function decodeZpl(bytes) {
  const paper = { rows: [], images: [], heights: [] };
  let [x, y] = [];
  for (const [, name, argument] of Buffer.from(bytes)
    .toString()
    .matchAll(/([\^~]..)([^\^~]*)/gs)) {
    const values = argument.split(',');
    if (name === '^FO') [x, y] = values;
    else if (name === '^LL') paper.heights.push(Number(argument));
    else if (name === '^FD')
      paper.rows.push(indent(x) + argument.replace(/_(..)/g, (_, hex) => Buffer.from(hex, 'hex')));
    else if (name === '^GF') paper.images.push(expandZplImage(values.slice(4).join(','), Number(values[3])));
    else if (!/^\^(XA|XZ|CI|MN|PO|PW|LH|CF|AD|FH|FS|GB)$/.test(name)) throw new Error(`Unexpected ${name}`);
    if (name === '^FD' && Number(y) + 24 > paper.heights.at(-1)) throw new Error('Text below the end of the label');
  }
  return paper;
}

function decodeCpcl(bytes) {
  const paper = { rows: [], images: [], heights: [] };
  for (const line of Buffer.from(bytes).toString('latin1').split('\r\n').slice(0, -1)) {
    const [, x, y, text] = /^TEXT 7 [01] (\d+) (\d+) ([ -~]+)$/.exec(line) ?? [];
    const [, bytesPerRow, height, hex] = /^EG (\d+) (\d+) \d+ \d+ ([0-9A-F]+)$/.exec(line) ?? [];
    const [, labelHeight] = /^! 0 200 200 (\d+) 1$/.exec(line) ?? [];
    if (text && Number(y) + 24 <= paper.heights.at(-1)) paper.rows.push(indent(x) + text);
    else if (hex?.length === bytesPerRow * height * 2) paper.images.push(Buffer.from(hex, 'hex'));
    else if (labelHeight) paper.heights.push(Number(labelHeight));
    else if (!/^(PAGE-WIDTH \d+|JOURNAL|LINE( \d+){5}|PRINT)$/.test(line)) throw new Error(`Unexpected ${line}`);
  }
  return paper;
}

const CP437_FROM_128 = 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑ';
/** Initialize, single-byte mode, font A, code page 0, alignment and text height. */
const ESC_POS_SETTING = /^(\x1b@|\x1c\.|\x1bM\0|\x1bt\0|\x1ba[\0\x01]|\x1d![\0\x01])/;

function decodeEscPos(bytes) {
  const images = [];
  let printed = '';
  for (let at = 0; at < bytes.length;) {
    const ahead = String.fromCharCode(...bytes.subarray(at, at + 4));
    const setting = ESC_POS_SETTING.exec(ahead);
    if (setting) at += setting[0].length;
    else if (ahead === '\x1dv0\0') {
      const size = (bytes[at + 4] + bytes[at + 5] * 256) * (bytes[at + 6] + bytes[at + 7] * 256);
      images.push(Buffer.from(bytes.subarray(at + 8, at + 8 + size)));
      at += 8 + size;
    } else if (/^[\x00-\x09\x0b-\x1f\x7f]/.test(ahead)) throw new Error(`Unexpected byte ${bytes[at]} at ${at}`);
    else printed += CP437_FROM_128[bytes[at++] - 128] ?? ahead[0];
  }
  return { rows: printed.split('\n').filter((row) => !/^(-{32,})?$/.test(row)), images, heights: [] };
}

export const DECODERS = { zpl: decodeZpl, cpcl: decodeCpcl, escp: decodeEscPos };
