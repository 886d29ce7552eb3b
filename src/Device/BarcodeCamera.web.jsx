import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { useEffect, useEffectEvent } from "react";
import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm?url";
import CameraVideo from "./browser/CameraVideo";
import { useCameraVideo } from "./browser/useCameraVideo";

// The library would otherwise fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const FORMATS = [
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
const PAUSE_MS = 80;

const BarcodeCamera = ({ onCodes, onUnavailable, style }) => {
    const videoRef = useCameraVideo(onUnavailable);
    const reportCodes = useEffectEvent(texts => onCodes(texts));
    const reportFailure = useEffectEvent(() => onUnavailable("missing"));

    useEffect(() => {
        const detector = new BarcodeDetector({ formats: FORMATS });
        const video = videoRef.current;
        let mounted = true;
        const scan = async () => {
            while (mounted) {
                const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
                const codes = hasFrame ? await detector.detect(video) : [];
                if (mounted && codes.length > 0) reportCodes(codes.map(code => code.rawValue));
                await new Promise(resolve => setTimeout(resolve, PAUSE_MS));
            }
        };
        scan().catch(() => mounted && reportFailure());
        return () => {
            mounted = false;
        };
    }, [videoRef]);

    return <CameraVideo videoRef={videoRef} style={style} />;
};

export default BarcodeCamera;
