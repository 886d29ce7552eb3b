import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

const FORMATS = [
    "ean-13",
    "ean-8",
    "upc-a",
    "upc-e",
    "code-128",
    "code-39",
    "itf",
    "qr-code",
    "data-matrix",
];

/** A camera output that calls `onFrame` with the text of each code in view, or undefined for binary data. */
export const useCodeOutput = onFrame =>
    useBarcodeScannerOutput({
        barcodeFormats: FORMATS,
        onBarcodeScanned: barcodes => onFrame(barcodes.map(barcode => barcode.rawValue)),
        // This is one frame that could not be read; the next is already on its way.
        onError: () => {},
    });
