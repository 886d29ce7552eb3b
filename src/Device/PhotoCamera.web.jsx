import { useImperativeHandle } from "react";
import CameraVideo from "./browser/CameraVideo";
import { encodePhoto } from "./browser/encodePhoto";
import { useCameraVideo } from "./browser/useCameraVideo";

const PhotoCamera = ({ ref, onUnavailable, style }) => {
    const videoRef = useCameraVideo(onUnavailable);
    useImperativeHandle(ref, () => ({ takePhoto: () => encodePhoto(videoRef.current) }));
    return <CameraVideo videoRef={videoRef} style={style} />;
};

export default PhotoCamera;
