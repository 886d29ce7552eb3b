import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ListRow } from "../../Components";
import { dotted, stacked } from "../../Config/phrases";
import { colors, space } from "../../Config/theme";
import { useFormat, useShop } from "../../Hooks";

/** The screen that shows the record of each type of movement, where there is one. */
const OPENS = {
    ...{ sale: "Receipt", void: "Receipt", return: "Receipt", return_in: "Receipt" },
    ...{ receive: "Delivery", supplier_return: "Delivery", reversal: "Delivery" },
};

/** One of `listMovements`' items. */
const MovementRow = ({ movement, unit }) => {
    const { t } = useTranslation("stock", { keyPrefix: "product" });
    const { t: reasonOf } = useTranslation("stock", { keyPrefix: "adjust.reasons" });
    const format = useFormat();
    const { allLocations } = useShop();
    const { push } = useNavigation();
    const { type, qty, level, undone, untracked, number, reason, recordId } = movement;

    const locationName = id => allLocations.find(location => location.id === id)?.name;
    const naming = (key, name) => name && t(key, { name });
    const otherEnd = {
        transfer_out: () => naming("to", locationName(movement.toLocationId)),
        transfer_in: () => naming("from", locationName(movement.fromLocationId)),
        convert_out: () => naming("into", movement.targetName),
        convert_in: () => naming("from", movement.sourceName),
        adjust: () => reason && [reasonOf(reason), movement.note].filter(Boolean).join(": "),
        price: () => t("revalued", { amount: format.money(movement.value) }),
    };
    const kind = t(`types.${type === "count" && reason === "opening" ? reason : type}`);
    const caption = () => {
        if (undone && type !== "sale") return t("reversed");
        if (type.startsWith("return") && qty === 0) return t("notRestocked");
        return !untracked && t("level", { quantity: format.quantity(level, unit) });
    };
    const details = [
        undone && type === "sale" && t("voided"),
        otherEnd[type]?.() ?? movement.contactName,
    ];
    return (
        <ListRow
            title={number ? t("number", { type: kind, number }) : kind}
            subtitle={stacked(dotted(...details), format.dateTime(movement.at))}
            value={qty === 0 ? "" : `${qty > 0 ? "+" : "−"}${format.quantity(Math.abs(qty))}`}
            valueTone={undone ? "muted" : qty > 0 ? "green" : "red"}
            valueCaption={caption()}
            onPress={recordId && OPENS[type] && (() => push(OPENS[type], { id: recordId }))}
            style={styles.row}
        />
    );
};

const styles = StyleSheet.create({
    row: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        backgroundColor: colors.surface,
    },
});

export default MovementRow;
