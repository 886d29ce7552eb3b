import { isScannedCode, useObjectOutput } from "react-native-vision-camera";

// iOS reads codes by itself, and reports UPC-A as EAN-13. The scanner that Android uses has no
// build for the simulator on Apple silicon.
const TYPES = [
    "ean-13",
    "ean-8",
    "upc-e",
    "code-128",
    "code-39",
    "interleaved-2-of-5",
    "itf-14",
    "qr",
    "data-matrix",
];

export const useCodeOutput = onFrame =>
    useObjectOutput({
        types: TYPES,
        onObjectsScanned: objects => onFrame(objects.filter(isScannedCode).map(code => code.value)),
    });
