import { anItem, sellingPhone } from '@tests/phone';
import bwipjs from 'bwip-js/node';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { beforeAll, expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { saveMaster } from '@/features/records/data/masterRecords';
import { lookUpCode } from '@/features/scanning/data/findItems';

import { outsideRows } from './outsideData';

const codes = outsideRows('barcodes/us-grocery.csv').map((row) => row.barcode);
const eightDigits = codes.filter((code) => code.length === 8);

/** The UPC-A of each valid UPC-E code, from an encoder and a decoder that share no code with this project. */
const upcAOf = new Map();

async function decodedAsUpcE(code) {
  const picture = await bwipjs.toBuffer({
    bcid: 'upce',
    text: code,
    padding: 12,
    height: 4,
    backgroundcolor: 'FFFFFF',
  });
  const [read] = await readBarcodes(picture, { formats: ['UPCE'] });
  return read.text.slice(-12);
}

beforeAll(async () => {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  for (const code of eightDigits) {
    // The encoder refuses what is not UPC-E.
    const upcA = await decodedAsUpcE(code).catch(() => null);
    if (upcA) upcAOf.set(code, upcA);
  }
});

function gtinForms(code) {
  const gtin = code.padStart(14, '0');
  const lengths = [12, 13, 14].filter((length) => /^0*$/.test(gtin.slice(0, 14 - length)));
  return [...lengths.map((length) => gtin.slice(-length)), `]E0${gtin.slice(1)}`, `]I1${gtin}`];
}

function gs1Forms(code) {
  const gtin = code.padStart(14, '0');
  return [`01${gtin}`, `]C101${gtin}`, `]C101${gtin}10LOT7\x1d17270131`, `(01)${gtin}`];
}

function formsOf(code) {
  const upcA = upcAOf.get(code);
  if (upcA) return [code, `]E0${code}`, ...gtinForms(upcA), ...gs1Forms(upcA), code.slice(0, 7), code.slice(1, 7)];
  if (code.length === 8) return [code, `]E4${code}`, ...gtinForms(code)];
  return [`${code}\r\n`, ...gtinForms(code), ...gs1Forms(code)];
}

async function lookUpAmong(stored) {
  const phone = await sellingPhone();
  const items = stored.map((barcode) => anItem({ barcode, code: `item ${barcode}` }));
  await phone.database.write((tx) => saveMaster(tx, 'items', items));
  return async (form) => (await lookUpCode(phone, form)).map((item) => item.barcode);
}

test('the data is as described', () => {
  expect([codes.length, eightDigits.length, upcAOf.size]).toEqual([1520, 193, 159]);
});

test('each barcode finds its item, and no other product, in every form that a scanner may report', async () => {
  const find = await lookUpAmong(codes);
  const product = (code) => (upcAOf.get(code) ?? code).padStart(14, '0');
  const wrong = [];
  for (const code of codes) {
    for (const form of formsOf(code)) {
      const found = await find(form);
      const onlyThisProduct = found.every((other) => product(other) === product(code));
      if (!found.includes(code) || !onlyThisProduct) wrong.push({ code, form, found });
    }
  }
  expect(wrong).toEqual([]);
});

test('a UPC-E scan finds an item filed under its UPC-A', async () => {
  const find = await lookUpAmong([...upcAOf.values()]);
  for (const [upcE, upcA] of upcAOf) expect(await find(upcE)).toEqual([upcA]);
});
