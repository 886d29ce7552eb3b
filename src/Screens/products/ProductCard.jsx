import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Amount, Beside, Card, Column, Pill, Row, Text, TintedIcon } from "../../Components";
import { inPacks } from "../../Config/packText";
import { dotted } from "../../Config/phrases";
import { radii, sizes, space } from "../../Config/theme";
import { useFormat, useLocation, useShop } from "../../Hooks";
import { levelLook } from "../stock/levelLook";
import Photo from "./Photo";

const ProductCard = ({ product, onPress }) => {
    const { t } = useTranslation("products");
    const shop = useShop();
    const format = useFormat();
    const location = useLocation();
    const stock = shop.historyReady
        ? {
              hue: levelLook(product).hue,
              text: t("inStock", { quantity: inPacks(format, product.qty, product) }),
          }
        : { hue: "grey", text: t("loading") };
    const facts = dotted(
        product.sku,
        product.cost > 0 && t("costIs", { amount: format.money(product.cost) }),
    );
    return (
        <Card onPress={onPress} style={styles.card}>
            <Row gap="ms">
                <Photo
                    id={product.photoId}
                    label={product.name}
                    style={styles.photo}
                    fallback={<TintedIcon name={product.name} hue="pink" />}
                />
                <Column grow gap="xxs">
                    <Beside
                        align="flex-start"
                        figure={
                            product.price > 0 ? (
                                <Amount value={product.price} variant="strong" tone="green" />
                            ) : (
                                <Text tone="muted">{t("noPrice")}</Text>
                            )
                        }
                    >
                        <Text variant="strong">{product.name}</Text>
                    </Beside>
                    <Row wrap spread gap="xs">
                        <Text variant="caption" tone="muted" style={styles.facts}>
                            {facts}
                        </Text>
                        {location && product.tracksStock && <Pill {...stock} />}
                    </Row>
                </Column>
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm, paddingHorizontal: space.ms },
    photo: { width: sizes.target, height: sizes.target, borderRadius: radii.md },
    facts: { flexShrink: 1 },
});

export default ProductCard;
