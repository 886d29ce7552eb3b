import { useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { Camera, CommonResolutions, usePhotoOutput } from "react-native-vision-camera";
import { encodePhoto } from "./phone/encodePhoto";
import { useBackCamera } from "./phone/useBackCamera";

/** A live preview. `await ref.current.takePhoto()` gives a base64 JPEG; no file is written. */
const PhotoCamera = ({ ref, onUnavailable, style }) => {
    const camera = useBackCamera(onUnavailable);
    const output = usePhotoOutput({
        targetResolution: CommonResolutions.FHD_4_3,
        containerFormat: "jpeg",
    });

    useImperativeHandle(ref, () => ({
        takePhoto: async () => {
            const photo = await output.capturePhoto({}, {});
            try {
                return await encodePhoto(await photo.toImageAsync());
            } finally {
                photo.dispose();
            }
        },
    }));

    return (
        <View style={style}>
            {camera && <Camera {...camera} outputs={[output]} style={StyleSheet.absoluteFill} />}
        </View>
    );
};

export default PhotoCamera;
