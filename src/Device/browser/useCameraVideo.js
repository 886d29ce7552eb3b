import { useEffect, useEffectEvent, useRef } from "react";

const CONSTRAINTS = { video: { facingMode: "environment", width: { ideal: 1280 } } };

/** Plays the back camera, while mounted, in the <video> that is given the returned ref. */
export const useCameraVideo = onUnavailable => {
    const videoRef = useRef(null);
    const report = useEffectEvent(error =>
        onUnavailable(error.name === "NotAllowedError" ? "denied" : "missing"),
    );

    useEffect(() => {
        let mounted = true;
        const play = async () => {
            const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
            if (mounted) videoRef.current.srcObject = stream;
            return stream;
        };
        const playing = play().catch(error => void (mounted && report(error)));
        return () => {
            mounted = false;
            playing.then(stream => stream?.getTracks().forEach(track => track.stop()));
        };
    }, []);

    return videoRef;
};
