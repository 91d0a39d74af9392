import { barcodeKeys } from '../barcodes/barcodeKeys';
import { isGtin14 } from '../barcodes/gtin';

/** A retail barcode copied as it is printed, "0 12345 67890 5", as a scanner reads it. Any other code stays as it is. */
export function joinedBarcode(text: string): string {
  const digits = text.replace(/[\s-]/g, '');
  return digits.length >= 12 && isGtin14(digits.padStart(14, '0')) ? digits : text;
}

/** Seven digits may be a UPC-E whose leading zero a spreadsheet dropped, which a scan of the pack must still find. */
export function storedBarcodeKeys(barcode: string): string[] {
  return /^\d{7}$/.test(barcode) ? [barcode, ...barcodeKeys(`0${barcode}`).slice(1)] : barcodeKeys(barcode);
}
