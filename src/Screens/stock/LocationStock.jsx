import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Beside, Card, Pill, Text } from "../../Components";
import { inPacks } from "../../Config/packText";
import { space } from "../../Config/theme";
import { useFormat, useLocation } from "../../Hooks";
import BatchRow from "./BatchRow";
import { levelLook } from "./levelLook";
import MoveButtons from "./MoveButtons";

/** A product's `stock` at one location: its level, cost and batches. */
const LocationStock = ({ product, stock }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const { locationId, locationName, qty, batches, unitCost, value } = stock;
    const isHere = useLocation().id === locationId;
    const { key, hue } = levelLook({ ...product, qty });
    const level = (
        <>
            <Text variant="amount" tone={qty < 0 ? "red" : "text"} align="right">
                {inPacks(format, qty, product)}
            </Text>
            <Pill hue={hue} solid={qty < 0} text={t(`level.${key}`)} />
        </>
    );
    const costs = value !== undefined && {
        cost: format.money(unitCost),
        value: format.money(value),
    };
    return (
        <Card role="group" aria-label={locationName}>
            <Beside align="flex-start" figure={level}>
                <Text variant="name">{locationName}</Text>
                {costs && (
                    <Text variant="caption" tone="muted">
                        {t(qty > 0 ? "product.costAndValue" : "product.cost", costs)}
                    </Text>
                )}
            </Beside>
            {batches.some(batch => batch.expiry) &&
                batches.map(batch => (
                    <BatchRow key={String(batch.expiry)} batch={batch} product={product} />
                ))}
            {isHere && !product.archived && <MoveButtons product={product} style={styles.foot} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    foot: { marginHorizontal: -space.md, marginBottom: -space.md },
});

export default LocationStock;
