import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card, LabelValue, PagedList } from "../../../Components";
import { useFormat } from "../../../Hooks";
import { lineNamer } from "../../../Paper/entries";
import AgeingBar from "../list/AgeingBar";
import StatementLine from "./StatementLine";

const StatementLines = ({ statement, standing }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const nameOf = useMemo(() => lineNamer(statement), [statement]);
    const newestFirst = useMemo(() => [...statement.lines].reverse(), [statement]);
    const edge = key => {
        const { text, tone } = format.balance(statement[key], standing.kind);
        return <LabelValue label={t(`statement.${key}`)} value={text} tone={tone} />;
    };
    return (
        <PagedList
            items={newestFirst}
            header={
                <>
                    <Card>
                        {edge("opening")}
                        {edge("closing")}
                    </Card>
                    {standing.owed > 0 && (
                        <Card title={t("ageing.today")}>
                            <AgeingBar ageing={standing.ageing} />
                        </Card>
                    )}
                </>
            }
            empty={{ icon: "file-document-outline", title: t("statement.none") }}
            renderItem={line => (
                <StatementLine line={line} name={nameOf(line)} party={standing.kind} />
            )}
        />
    );
};

export default StatementLines;
