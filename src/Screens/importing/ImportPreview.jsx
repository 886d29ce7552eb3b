import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
    Card,
    Chips,
    ChoiceField,
    LabelValue,
    ListRow,
    Notice,
    PagedList,
    SelectField,
    Text,
} from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat } from "../../Hooks";
import ImportColumns from "./ImportColumns";

const HUES = { new: "green", existing: "grey", faulty: "red" };

const ImportPreview = ({ preview, onRevise }) => {
    const { kind, sheets, columns, questions, blocker, counts, balances } = preview;
    const { t } = useTranslation("contacts", { keyPrefix: "import" });
    const format = useFormat();
    const [status, setStatus] = useState(Object.keys(HUES).find(one => counts[one] > 0) ?? "new");
    const [mapping, setMapping] = useState(false);
    const rows = useMemo(
        () => preview.rows.filter(row => row.status === status),
        [preview, status],
    );
    const used = columns.filter(column => column.field).length;
    const statuses = Object.keys(HUES).map(value => ({
        value,
        label: t("tab", { label: t(value), rows: format.count(counts[value]) }),
    }));

    const header = (
        <>
            {sheets.length > 1 && (
                <SelectField
                    label={t("sheet")}
                    options={sheets.map((label, value) => ({ label, value }))}
                    value={preview.sheet}
                    onChange={sheet => onRevise({ sheet })}
                />
            )}
            {questions.map(({ key, message, options, answer }) => (
                <ChoiceField
                    key={key}
                    label={message}
                    options={options}
                    value={answer}
                    onChange={value => onRevise({ [key]: value })}
                />
            ))}
            <Notice
                hue="orange"
                text={!questions.some(({ code }) => code === blocker?.code) && blocker?.message}
            />
            <Card>
                {columns.length > 0 && (
                    <ListRow
                        icon="table-column"
                        title={t("columns")}
                        subtitle={t("columnsUsed", { used, count: columns.length })}
                        onPress={() => setMapping(true)}
                    />
                )}
                <LabelValue label={t("owed")} value={format.money(balances.owed)} />
                {balances.inCredit !== 0 && (
                    <LabelValue
                        label={t("inCredit")}
                        value={format.money(Math.abs(balances.inCredit))}
                    />
                )}
            </Card>
            <Chips wrap label={t("rows")} options={statuses} value={status} onChange={setStatus} />
        </>
    );
    const drawRow = ({ line, name, contact, reason }) => {
        const opening =
            status === "new" && contact.opening ? format.balance(contact.opening, kind) : null;
        return (
            <Card stripe={HUES[status]}>
                <ListRow
                    title={name || t("line", { line })}
                    subtitle={dotted(name && t("line", { line }), format.phone(contact?.phone))}
                    value={opening?.amount}
                    valueTone={opening?.tone}
                    valueCaption={opening?.words}
                />
                {reason && (
                    <Text variant="caption" tone={status === "faulty" ? "red" : "orange"}>
                        {reason.message}
                    </Text>
                )}
            </Card>
        );
    };
    return (
        <>
            <PagedList
                items={rows}
                keyOf={(_, n) => `${status} ${n}`}
                header={header}
                empty={{ title: t("noRows") }}
                renderItem={drawRow}
            />
            {mapping && (
                <ImportColumns
                    preview={preview}
                    onApply={onRevise}
                    onClose={() => setMapping(false)}
                />
            )}
        </>
    );
};

export default ImportPreview;
