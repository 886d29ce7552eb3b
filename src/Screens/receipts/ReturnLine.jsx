import { useTranslation } from "react-i18next";
import { Button, Card, QuantityField, Text } from "../../Components";
import { inPacks } from "../../Config/packText";
import { useFormat } from "../../Hooks";

/** One line of a sale, and how much of it came back. One sold in packs takes packs and loose units. */
const ReturnLine = ({ row, units, packs, onAll }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const { name, unit, pack } = row;
    const all = (
        <Button
            small
            kind="text"
            title={t("all")}
            label={t("returning.allOf", { name })}
            onPress={onAll}
        />
    );
    return (
        <Card>
            <Text variant="name">{name}</Text>
            {pack && (
                <QuantityField
                    hideLabel
                    label={t("returning.packsOf", { name, pack: pack.name })}
                    placeholder="0"
                    unit={pack.name}
                    right={all}
                    {...packs}
                />
            )}
            <QuantityField
                hideLabel
                label={t("returning.quantityOf", { name })}
                placeholder="0"
                unit={unit ?? (pack && t("returning.loose"))}
                hint={t(pack ? "returning.leftInPacks" : "returning.left", {
                    qty: inPacks(format, row.left, { unit, packs: pack && [pack] }),
                    price: format.money(row.unitPrice),
                    pack: pack?.name,
                })}
                right={!pack && all}
                {...units}
            />
        </Card>
    );
};

export default ReturnLine;
