import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { getPhoto } from "../../Api/sync/photos";
import { Text } from "../../Components";
import { space } from "../../Config/theme";
import { useShop } from "../../Hooks";

/**
 * A stored photo, or `fallback` until it has reached this device. A `whole` one takes all the width
 * that there is, and the height that goes with it.
 */
const Photo = ({ id, label, fallback, whole, style }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const { data } = useQuery({
        queryKey: ["photo", id],
        queryFn: () => getPhoto(shop, id),
        // A photo never changes, so only one that has not arrived is asked for again.
        enabled: query => Boolean(id) && !query.state.data,
    });
    const uri = data && `data:image/jpeg;base64,${data}`;
    const [aspectRatio, setAspectRatio] = useState(1);
    useEffect(() => {
        if (whole && uri) Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }, [whole, uri]);

    if (uri) {
        return (
            <Image
                source={{ uri }}
                accessibilityLabel={label}
                style={whole ? { width: "100%", aspectRatio } : style}
            />
        );
    }
    return (
        fallback ?? (
            <Text variant="caption" tone="muted" align="center" style={styles.waiting}>
                {t("photo.waiting")}
            </Text>
        )
    );
};

const styles = StyleSheet.create({ waiting: { padding: space.sm } });

export default Photo;
