import { StyleSheet, View } from "react-native";
import { Camera } from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";
import { useBackCamera } from "./phone/useBackCamera";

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

const BarcodeCamera = ({ onCodes, onUnavailable, style }) => {
    const camera = useBackCamera(onUnavailable);
    const scanner = useBarcodeScannerOutput({
        barcodeFormats: FORMATS,
        onBarcodeScanned: barcodes => {
            // A code that holds binary data has no text.
            const texts = barcodes.map(barcode => barcode.rawValue).filter(Boolean);
            if (texts.length > 0) onCodes(texts);
        },
        // This is one frame that could not be read; the next is already on its way.
        onError: () => {},
    });

    return (
        <View style={style}>
            {camera && <Camera {...camera} outputs={[scanner]} style={StyleSheet.absoluteFill} />}
        </View>
    );
};

export default BarcodeCamera;
