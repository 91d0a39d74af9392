/** A phone decodes barcodes natively. */
export function prepareDecoder(): void {}
