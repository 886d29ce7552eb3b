import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Beside, Card, Text, Touchable } from "../../Components";
import { inPacks } from "../../Config/packText";
import { sizes, space } from "../../Config/theme";
import { useFormat, useShop } from "../../Hooks";
import { addDays } from "../../Rules/dates";
import { EXPIRING_DAYS } from "../../Rules/stock/stock";
import BatchRow from "./BatchRow";
import { levelLook } from "./levelLook";
import MoveButtons from "./MoveButtons";

/** It lists only the batches that need attention. The product's page has them all. */
const InventoryCard = ({ product }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const { navigate } = useNavigation();
    const soon = addDays(useShop().today(), EXPIRING_DAYS);
    const { id, name, sku, qty, reorderLevel, batches } = product;
    const { key, hue } = levelLook(product);
    const level = (
        <>
            <Text variant="strong" tone={qty < 0 ? "red" : "text"} align="right">
                {inPacks(format, qty, product)}
            </Text>
            <Text variant="tag" tone={hue} align="right">
                {t(`level.${key}`)}
            </Text>
        </>
    );
    return (
        <Card role="group" aria-label={name} stripe={hue} style={styles.card}>
            <Touchable onPress={() => navigate("Product", { id })} style={styles.facts}>
                <Beside align="flex-start" figure={level}>
                    <Text variant="strong">{name}</Text>
                    <Text variant="caption" tone="muted">
                        {reorderLevel > 0
                            ? t("skuAndLevel", { sku, quantity: format.quantity(reorderLevel) })
                            : sku}
                    </Text>
                </Beside>
                {batches
                    .filter(batch => batch.expiry && batch.expiry <= soon)
                    .map(batch => (
                        <BatchRow key={batch.expiry} batch={batch} product={product} />
                    ))}
            </Touchable>
            <MoveButtons product={product} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0, borderWidth: 0 },
    facts: {
        minHeight: sizes.target,
        gap: space.xs,
        paddingHorizontal: space.ms,
        paddingVertical: space.xs,
    },
});

export default InventoryCard;
