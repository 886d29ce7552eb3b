import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
    AmountField,
    Button,
    Chips,
    Column,
    IconButton,
    ListRow,
    Sheet,
    Text,
    TextField,
} from "../../../Components";
import { useForm, useFormat } from "../../../Hooks";
import { cashLine } from "../../../Rules/counter/close";
import { parse } from "../../../Rules/fields";

const LineSheet = ({ list, onAdd, onClose }) => {
    const { t } = useTranslation("counter");
    const isSigned = list === "elsewhere";
    const form = useForm({
        initial: { name: "", amount: null, direction: "out" },
        types: { amount: "amount" },
        guard: false,
        onSubmit: ({ direction, ...typed }) => {
            const { name, amount } = parse(cashLine, typed);
            onAdd({ name, amount: isSigned && direction === "out" ? -amount : amount });
            onClose();
        },
    });
    const direction = form.field("direction");
    return (
        <Sheet
            title={t(`closing.${list}.title`)}
            onClose={onClose}
            footer={<Button title={t("add")} onPress={form.submit} />}
        >
            <Text tone="muted">{t(`closing.${list}.about`)}</Text>
            <TextField
                required
                autoFocus
                label={t(`closing.${list}.name`)}
                {...form.field("name")}
            />
            <AmountField required label={t("closing.amount")} {...form.field("amount")} />
            {isSigned && (
                <Chips
                    wrap
                    label={t("closing.direction.label")}
                    options={["out", "in"].map(value => ({
                        value,
                        label: t(`closing.direction.${value}`),
                    }))}
                    value={direction.value}
                    onChange={direction.onChange}
                />
            )}
        </Sheet>
    );
};

/** Edits one of a close's lists of `{ name, amount }`: "payOuts" or "elsewhere". */
const CashLines = ({ list, value: lines, onChange }) => {
    const { t } = useTranslation("counter", { keyPrefix: "closing" });
    const format = useFormat();
    const [adding, setAdding] = useState(false);
    return (
        <Column gap="xs">
            {lines.length > 0 && <Text variant="label">{t(`${list}.title`)}</Text>}
            {lines.map((line, n) => (
                <ListRow
                    key={n}
                    title={line.name}
                    value={format.money(line.amount)}
                    right={
                        <IconButton
                            icon="close"
                            label={t("removeLine", { name: line.name })}
                            onPress={() => onChange(lines.filter(other => other !== line))}
                        />
                    }
                />
            ))}
            <Button
                small
                kind="tint"
                icon="plus"
                title={t(`${list}.add`)}
                onPress={() => setAdding(true)}
            />
            {adding && (
                <LineSheet
                    list={list}
                    onAdd={line => onChange([...lines, line])}
                    onClose={() => setAdding(false)}
                />
            )}
        </Column>
    );
};

export default CashLines;
