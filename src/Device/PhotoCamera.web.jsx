import pTimeout from "p-timeout";
import { useImperativeHandle } from "react";
import CameraVideo from "./browser/CameraVideo";
import { encodePhoto } from "./browser/encodePhoto";
import { useCameraVideo } from "./browser/useCameraVideo";

const FRAME_WAIT_MS = 1000;

/** A camera that has just started says that it is ready before it has a frame to give. */
const photoOf = async video => {
    const frame = new Promise(resolve => video.requestVideoFrameCallback?.(resolve));
    await pTimeout(frame, { milliseconds: FRAME_WAIT_MS, message: false });
    return encodePhoto(video);
};

const PhotoCamera = ({ ref, onUnavailable, style }) => {
    const videoRef = useCameraVideo(onUnavailable);
    useImperativeHandle(ref, () => ({ takePhoto: () => photoOf(videoRef.current) }));
    return <CameraVideo videoRef={videoRef} style={style} />;
};

export default PhotoCamera;
