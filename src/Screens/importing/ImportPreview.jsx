import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Chips, PagedList, Text } from "../../Components";
import { useFormat } from "../../Hooks";
import ContactRow from "./ContactRow";
import ImportColumns from "./ImportColumns";
import ImportSummary from "./ImportSummary";
import ProductRow from "./ProductRow";

const HUES = { check: "orange", new: "green", changed: "blue", noRoom: "orange", faulty: "red" };

const isNoted = row => Boolean(row.write) && row.status !== "check" && row.notes.length > 0;

const ImportPreview = ({ preview, onRevise }) => {
    const { t } = useTranslation("importing");
    const format = useFormat();
    const [chosenTab, setTab] = useState(null);
    const [mapping, setMapping] = useState(false);
    const noted = useMemo(() => preview.rows.filter(isNoted), [preview]);
    const tabs = Object.entries({ ...preview.counts, noted: noted.length })
        .filter(([, count]) => count > 0)
        .map(([value, count]) => ({
            value,
            label: t("tab", { label: t(`tabs.${value}`), rows: format.count(count) }),
        }));
    const tab = (tabs.find(({ value }) => value === chosenTab) ?? tabs[0])?.value;
    const rows = useMemo(
        () => (tab === "noted" ? noted : preview.rows.filter(row => row.status === tab)),
        [preview, noted, tab],
    );
    const Details = preview.kind === "product" ? ProductRow : ContactRow;

    const drawRow = row => (
        <Card stripe={HUES[row.status] ?? "grey"}>
            <Details row={row} preview={preview} />
            {row.notes.map(({ message }, n) => (
                <Text key={n} variant="caption" tone={row.status === "faulty" ? "red" : "orange"}>
                    {message}
                </Text>
            ))}
            {row.picks && (
                <Chips
                    wrap
                    label={t("pickFor", { name: row.name })}
                    options={row.picks.map(value => ({ value, label: t(`picks.${value}`) }))}
                    value={row.pick}
                    onChange={pick => onRevise({ picks: { [row.line]: pick } })}
                />
            )}
        </Card>
    );
    return (
        <>
            <PagedList
                items={rows}
                keyOf={row => `${tab} ${row.line}`}
                header={
                    <>
                        <ImportSummary
                            preview={preview}
                            noted={noted}
                            onRevise={onRevise}
                            onColumns={() => setMapping(true)}
                        />
                        {tabs.length > 0 && (
                            <Chips
                                wrap
                                label={t("rows")}
                                options={tabs}
                                value={tab}
                                onChange={setTab}
                            />
                        )}
                    </>
                }
                empty={{ title: t("noRows"), hint: t("noRowsHint") }}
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
