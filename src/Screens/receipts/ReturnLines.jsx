import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Page, PagedList, QuantityField, Text, toast } from "../../Components";
import { useForm, useFormat } from "../../Hooks";
import { insist } from "../../Rules/Refusal";
import { remainingQuantities } from "../../Rules/selling/returns";
import RefundSheet from "./RefundSheet";

const nameOf = ({ line }) => `line${line}`;

/** The first step of a return: how many of each line came back. */
const ReturnLines = ({ sale }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const navigation = useNavigation();
    const [picked, setPicked] = useState(null);
    const [returnId, setReturnId] = useState(null);
    const left = remainingQuantities(
        sale,
        sale.returns.filter(one => !one.partial),
    );
    const all = sale.lines.map((sold, line) => ({ ...sold, line, left: left[line] }));
    const rows = all.filter(row => row.left > 0);
    const each = valueOf => Object.fromEntries(all.map(row => [nameOf(row), valueOf(row)]));

    const form = useForm({
        initial: each(() => null),
        types: each(() => "quantity"),
        guard: !returnId,
        onSubmit: values => {
            const chosen = rows
                .map(row => ({ ...row, qty: values[nameOf(row)] }))
                .filter(row => row.qty);
            for (const row of chosen) {
                insist(row.qty > 0, "notNegative", {}, nameOf(row));
                insist(row.qty <= row.left, "returnTooMuch", { name: row.name }, nameOf(row));
            }
            if (chosen.length === 0) toast(t("returning.nothing"), { error: true });
            else setPicked(chosen.map(({ line, qty }) => ({ line, qty })));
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
                keyOf={nameOf}
                header={
                    <Button
                        small
                        kind="tint"
                        icon="check-all"
                        title={t("returning.all")}
                        onPress={() => form.set(each(row => row.left || null))}
                    />
                }
                renderItem={row => (
                    <Card>
                        <Text variant="name">{row.name}</Text>
                        <QuantityField
                            hideLabel
                            label={t("returning.quantityOf", { name: row.name })}
                            placeholder="0"
                            hint={t("returning.left", {
                                qty: format.quantity(row.left),
                                price: format.money(row.unitPrice),
                            })}
                            right={
                                <Button
                                    small
                                    kind="text"
                                    title={t("all")}
                                    label={t("returning.allOf", { name: row.name })}
                                    onPress={() => form.set({ [nameOf(row)]: row.left })}
                                />
                            }
                            {...form.field(nameOf(row))}
                        />
                    </Card>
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
