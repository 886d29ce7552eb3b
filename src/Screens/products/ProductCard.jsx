import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Amount, Card, Column, Pill, Row, Text, TintedIcon } from "../../Components";
import { radii, sizes } from "../../Config/theme";
import { useFormat, useShop } from "../../Hooks";
import { levelLook } from "../stock/levelLook";
import Photo from "./Photo";

const ProductCard = ({ product, onPress }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const format = useFormat();
    const stock = shop.historyReady
        ? {
              hue: levelLook(product).hue,
              text: t("inStock", { quantity: format.quantity(product.qty, product.unit) }),
          }
        : { hue: "grey", text: t("loading") };
    return (
        <Card onPress={onPress}>
            <Row gap="ms" align="flex-start">
                <Photo
                    id={product.photoId}
                    label={product.name}
                    style={styles.photo}
                    fallback={<TintedIcon name={product.name} hue="pink" />}
                />
                <Column grow gap="xs">
                    <Text variant="strong" lines={2}>
                        {product.name}
                    </Text>
                    <Row wrap gap="xs">
                        <Text variant="caption" tone="muted">
                            {product.sku}
                        </Text>
                        <Pill {...stock} />
                    </Row>
                </Column>
                <Column gap="xs" align="flex-end" style={styles.figures}>
                    <Amount value={product.price} variant="strong" tone="green" align="right" />
                    {shop.can("seeCosts") && (
                        <Text variant="caption" tone="muted" align="right">
                            {t("costIs", { amount: format.money(product.cost) })}
                        </Text>
                    )}
                </Column>
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    photo: { width: sizes.target, height: sizes.target, borderRadius: radii.md },
    figures: { maxWidth: "42%" },
});

export default ProductCard;
