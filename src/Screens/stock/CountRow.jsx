import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Beside, Card, QuantityField, Row, scaled, Text } from "../../Components";
import { errorText } from "../../Config/errorText";
import { inPacks } from "../../Config/packText";
import { sizes, space } from "../../Config/theme";
import { useFormat, useShop } from "../../Hooks";
import Difference from "./Difference";
import ExpiryField from "./ExpiryField";
import { readFigure } from "./readFigure";

const CountRow = ({ product, figure, autoFocus, onType, onDate }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const today = useShop().today();
    const { id, name, sku, unit, packs } = product;
    const { counted, error } = figure ? readFigure(figure, format) : {};
    const expected = figure?.expected ?? product.qty;
    const typedPacks = figure?.packs ?? [];

    const unitField = look => (
        <QuantityField
            key={`${id} ${autoFocus}`}
            label={t("count.of", { name })}
            value={figure?.text}
            onChange={text => onType(product, { text })}
            {...look}
        />
    );
    const packField = (pack, n) => (
        <QuantityField
            grow
            hideLabel
            key={`${id} ${pack.id} ${autoFocus}`}
            autoFocus={autoFocus && n === 0}
            label={t("count.ofPack", { name, pack: pack.name })}
            unit={pack.name}
            value={typedPacks.find(typed => typed.id === pack.id)?.text}
            onChange={text => {
                const others = typedPacks.filter(typed => typed.id !== pack.id);
                onType(product, { packs: [...others, { id: pack.id, size: pack.size, text }] });
            }}
        />
    );
    const alone = packs.length === 0 && (
        <View style={{ width: scaled(sizes.photo) }}>
            {unitField({ hideLabel: true, autoFocus, placeholder: t("count.counted") })}
        </View>
    );

    return (
        <Card role="group" aria-label={name} style={styles.card}>
            <Beside figure={alone}>
                <Text variant="strong">{name}</Text>
                <Row wrap gap="xs">
                    <Text variant="caption" tone="muted">
                        {t("count.system", { sku, quantity: inPacks(format, expected, product) })}
                    </Text>
                    {counted !== undefined && <Difference counted={counted} expected={expected} />}
                </Row>
            </Beside>
            {!alone && (
                <Row wrap>
                    {packs.map(packField)}
                    {unitField({
                        grow: true,
                        hideLabel: true,
                        unit: unit ?? t("products:packs.single"),
                    })}
                </Row>
            )}
            {error && (
                <Text role="alert" variant="caption" tone="red">
                    {errorText(error)}
                </Text>
            )}
            {product.tracksExpiry && counted > expected && (
                <ExpiryField
                    label={t("count.foundExpiry")}
                    batches={product.batches}
                    min={today}
                    value={figure.expiry}
                    onChange={onDate}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm, paddingHorizontal: space.ms },
});

export default CountRow;
