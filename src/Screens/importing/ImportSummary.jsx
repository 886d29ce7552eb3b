import { useTranslation } from "react-i18next";
import {
    Card,
    ChoiceField,
    LabelValue,
    ListRow,
    Notice,
    offerUpgrade,
    SelectField,
} from "../../Components";
import { useFormat } from "../../Hooks";
import { FREE_LIMITS } from "../../Rules/business/plans";

/** How many of the rows have a note of each kind. */
const tallyNotes = rows => {
    const counts = {};
    for (const { notes } of rows) {
        for (const code of new Set(notes.map(note => note.code)))
            counts[code] = (counts[code] ?? 0) + 1;
    }
    return Object.entries(counts);
};

/** What the preview asks, and what it says of the file as a whole. */
const ImportSummary = ({ preview, noted, onRevise, onColumns }) => {
    const { sheets, columns, questions, blocker, counts, balances, stockValue, room } = preview;
    const { t } = useTranslation("importing");
    const format = useFormat();
    const used = columns.filter(column => column.field).length;
    const noRoom =
        counts.noRoom > 0 &&
        t("noRoom", {
            limit: FREE_LIMITS.products,
            fit: format.count(Math.max(room, 0)),
            rest: format.count(counts.noRoom),
        });
    const notes = tallyNotes(noted).map(([code, count]) =>
        t(`notes.${code}`, { rows: format.count(count) }),
    );
    return (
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
                    options={options.map(({ value, label, word }) => ({
                        value,
                        label: label ?? t(`answers.${word}`),
                    }))}
                    value={answer}
                    onChange={value => onRevise({ [key]: value })}
                />
            ))}
            <Notice
                hue="orange"
                text={!questions.some(({ code }) => code === blocker?.code) && blocker?.message}
            />
            <Notice
                hue="orange"
                text={noRoom}
                action={{ title: t("upgrade.seePlans"), onPress: () => offerUpgrade(noRoom) }}
            />
            <Card>
                <ListRow
                    icon="table-column"
                    title={t("columns")}
                    subtitle={t("columnsUsed", { used, count: columns.length })}
                    onPress={onColumns}
                />
                {balances && <LabelValue label={t("owed")} value={format.money(balances.owed)} />}
                {balances?.inCredit > 0 && (
                    <LabelValue label={t("inCredit")} value={format.money(balances.inCredit)} />
                )}
                {stockValue > 0 && (
                    <LabelValue label={t("stockValue")} value={format.money(stockValue)} />
                )}
            </Card>
            <Notice text={notes.join("\n")} />
        </>
    );
};

export default ImportSummary;
