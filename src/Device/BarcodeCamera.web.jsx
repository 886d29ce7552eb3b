import { useEffect, useEffectEvent } from "react";
import CameraVideo from "./browser/CameraVideo";
import { openCodeReader } from "./browser/codeReader";
import { useCameraVideo } from "./browser/useCameraVideo";

const PAUSE_MS = 80;

const BarcodeCamera = ({ onCodes, onUnavailable, style }) => {
    const videoRef = useCameraVideo(onUnavailable);
    const reportCodes = useEffectEvent(texts => onCodes(texts));
    const reportFailure = useEffectEvent(() => onUnavailable("missing"));

    useEffect(() => {
        const video = videoRef.current;
        let mounted = true;
        const scan = async () => {
            const readCodes = await openCodeReader();
            while (mounted) {
                const hasFrame = video.readyState >= video.HAVE_CURRENT_DATA;
                const codes = hasFrame ? await readCodes(video) : [];
                if (mounted && codes.length > 0) reportCodes(codes);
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
