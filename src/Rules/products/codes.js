import { barcodeKey } from "./barcodes.js";

export const skuCode = sku => `sku:${sku.trim().toLowerCase()}`;

export const barcodeCode = key => `barcode:${key}`;

/** The keys that no two products of a business may share. */
export const codesOf = ({ sku, barcode }) => [
    { field: "sku", key: skuCode(sku) },
    ...(barcode ? [{ field: "barcode", key: barcodeCode(barcodeKey(barcode)) }] : []),
];
