import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Notice, Sheet } from "../../Components";
import { colors, radii } from "../../Config/theme";
import PhotoCamera from "../../Device/PhotoCamera";
import { pickPhoto } from "../../Device/photos";

/** Calls `onObtain` with a function that resolves to the picture. */
const CameraSheet = ({ busy, onObtain, onClose }) => {
    const { t } = useTranslation("products");
    const camera = useRef(null);
    const [unavailable, setUnavailable] = useState(false);
    const action = unavailable
        ? { title: t("photo.choose"), onPress: () => onObtain(pickPhoto) }
        : {
              title: t("photo.capture"),
              icon: "camera",
              onPress: () => onObtain(() => camera.current.takePhoto()),
          };
    return (
        <Sheet
            title={t("photo.take")}
            onClose={onClose}
            footer={<Button busy={busy} {...action} />}
        >
            {unavailable ? (
                <Notice hue="orange" text={t("photo.noCamera")} />
            ) : (
                <PhotoCamera
                    ref={camera}
                    onUnavailable={() => setUnavailable(true)}
                    style={styles.view}
                />
            )}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    view: {
        width: "100%",
        aspectRatio: 1,
        overflow: "hidden",
        borderRadius: radii.md,
        backgroundColor: colors.black,
    },
});

export default CameraSheet;
