/** The kinds of barcode that the camera reads, by the names of the browser's BarcodeDetector. */
export const CODE_FORMATS = [
    "ean_13",
    "ean_8",
    "upc_a",
    "upc_e",
    "code_128",
    "code_39",
    "itf",
    "qr_code",
    "data_matrix",
];
