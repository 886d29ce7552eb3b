import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addPhoto } from "../../Api/sync/photos";
import { Button, Column, Icon, Row, Touchable } from "../../Components";
import Field from "../../Components/fields/Field";
import { colors, radii, sizes, strokes } from "../../Config/theme";
import { pickPhoto } from "../../Device/photos";
import { useAction, useShop } from "../../Hooks";
import CameraSheet from "./CameraSheet";
import Photo from "./Photo";
import PhotoViewer from "./PhotoViewer";

/** `owner` is "product", "expense" or "delivery", and `value` is the photo's id. */
const PhotoField = ({ owner, label, value, onChange, error }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    const title = label ?? t("photo.label");
    const keep = useAction(async obtain => {
        const data = await obtain();
        if (!data) return;
        onChange(await addPhoto(shop, { owner, data }));
        close();
    });

    return (
        <Field label={title} error={error}>
            <Row gap="ms" align="flex-start">
                {value ? (
                    <Touchable
                        label={t("photo.enlarge")}
                        onPress={() => setSheet("view")}
                        style={styles.frame}
                    >
                        <Photo id={value} label={title} style={styles.picture} />
                    </Touchable>
                ) : (
                    <View style={[styles.frame, styles.vacant]}>
                        <Icon name="image-outline" size="xl" />
                    </View>
                )}
                <Column grow>
                    <Button
                        small
                        kind="tint"
                        icon="camera-outline"
                        title={t("photo.take")}
                        onPress={() => setSheet("camera")}
                    />
                    <Button
                        small
                        kind="tint"
                        icon="image-multiple-outline"
                        title={t("photo.choose")}
                        busy={keep.busy}
                        onPress={() => keep.run(pickPhoto)}
                    />
                    {Boolean(value) && (
                        <Button
                            small
                            kind="text"
                            hue="red"
                            title={t("photo.remove")}
                            onPress={() => onChange(null)}
                        />
                    )}
                </Column>
            </Row>
            {sheet === "camera" && (
                <CameraSheet busy={keep.busy} onObtain={keep.run} onClose={close} />
            )}
            <PhotoViewer visible={sheet === "view"} id={value} title={title} onClose={close} />
        </Field>
    );
};

const styles = StyleSheet.create({
    frame: {
        width: sizes.photo,
        height: sizes.photo,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radii.md,
        backgroundColor: colors.background,
    },
    vacant: { borderWidth: strokes.medium, borderStyle: "dashed", borderColor: colors.fieldBorder },
    picture: { width: sizes.photo, height: sizes.photo },
});

export default PhotoField;
