import { StyleSheet, View } from "react-native";
import { Camera } from "react-native-vision-camera";
import { useBackCamera } from "./phone/useBackCamera";
import { useCodeOutput } from "./phone/useCodeOutput";

const BarcodeCamera = ({ onCodes, onUnavailable, style }) => {
    const camera = useBackCamera(onUnavailable);
    const scanner = useCodeOutput(codes => {
        const texts = codes.filter(Boolean);
        if (texts.length > 0) onCodes(texts);
    });

    return (
        <View style={style}>
            {camera && <Camera {...camera} outputs={[scanner]} style={StyleSheet.absoluteFill} />}
        </View>
    );
};

export default BarcodeCamera;
