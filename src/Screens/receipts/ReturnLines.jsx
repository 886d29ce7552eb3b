import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Page, PagedList, toast } from "../../Components";
import { useForm } from "../../Hooks";
import { ONE, scale } from "../../Rules/arithmetic";
import { sizeOf } from "../../Rules/products/packs";
import { insist } from "../../Rules/Refusal";
import { remainingQuantities } from "../../Rules/selling/returns";
import RefundSheet from "./RefundSheet";
import ReturnLine from "./ReturnLine";

const unitsOf = ({ line }) => `units${line}`;
const packsOf = ({ line }) => `packs${line}`;

/** A line's two fields, filled in with `qty` as whole packs and the units that are over. */
const fieldsOf = (row, qty) => {
    const packs = row.pack ? Math.floor(qty / row.pack.size) : 0;
    return [
        [packsOf(row), packs * ONE || null],
        [unitsOf(row), qty - packs * sizeOf(row) || null],
    ];
};

/** How much of a line came back, in its product's unit. */
const quantityOf = (row, values) => {
    const [packs, units] = [packsOf(row), unitsOf(row)].map(field => {
        insist(values[field] >= 0, "notNegative", {}, field);
        return values[field] ?? 0;
    });
    const qty = scale(packs, sizeOf(row), ONE) + units;
    insist(qty <= row.left, "returnTooMuch", { name: row.name }, (units ? unitsOf : packsOf)(row));
    return qty;
};

/** The first step of a return: how many of each line came back. */
const ReturnLines = ({ sale }) => {
    const { t } = useTranslation("selling");
    const navigation = useNavigation();
    const [picked, setPicked] = useState(null);
    const [returnId, setReturnId] = useState(null);
    const left = remainingQuantities(
        sale,
        sale.returns.filter(one => !one.partial),
    );
    const all = sale.lines.map((sold, line) => ({ ...sold, line, left: left[line] }));
    const rows = all.filter(row => row.left > 0);
    const each = qtyOf => Object.fromEntries(all.flatMap(row => fieldsOf(row, qtyOf(row))));
    const blank = each(() => 0);

    const form = useForm({
        initial: blank,
        types: Object.fromEntries(Object.keys(blank).map(field => [field, "quantity"])),
        guard: !returnId,
        onSubmit: values => {
            const chosen = rows
                .map(row => ({ line: row.line, qty: quantityOf(row, values) }))
                .filter(row => row.qty > 0);
            if (chosen.length === 0) toast(t("returning.nothing"), { error: true });
            else setPicked(chosen);
            return false;
        },
    });
    useEffect(() => {
        if (returnId) navigation.replace("Receipt", { id: returnId, fresh: true });
    }, [navigation, returnId]);

    return (
        <Page
            title={t("returning.action")}
            subtitle={sale.number}
            scroll={false}
            footer={<Button title={t("returning.next")} onPress={form.submit} />}
        >
            <PagedList
                items={rows}
                keyOf={unitsOf}
                header={
                    <Button
                        small
                        kind="tint"
                        icon="check-all"
                        title={t("returning.all")}
                        onPress={() => form.set(each(row => row.left))}
                    />
                }
                renderItem={row => (
                    <ReturnLine
                        row={row}
                        units={form.field(unitsOf(row))}
                        packs={form.field(packsOf(row))}
                        onAll={() => form.set(Object.fromEntries(fieldsOf(row, row.left)))}
                    />
                )}
            />
            {picked && !returnId && (
                <RefundSheet
                    sale={sale}
                    lines={picked}
                    onDone={setReturnId}
                    onClose={() => setPicked(null)}
                />
            )}
        </Page>
    );
};

export default ReturnLines;
