import { View } from "react-native";

const CameraVideo = ({ videoRef, style }) => (
    <View style={style}>
        <video ref={videoRef} autoPlay muted playsInline aria-hidden style={cover} />
    </View>
);

export default CameraVideo;

const cover = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };
