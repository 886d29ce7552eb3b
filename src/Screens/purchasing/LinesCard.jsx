import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider, LabelValue, ListRow } from "../../Components";
import { useFormat } from "../../Hooks";
import { lineCost } from "../../Rules/selling/pricing";

/** The lines and total of a delivery, a return or an order. `noteOf(line)` adds to a line's words. */
const LinesCard = ({ record, noteOf, children }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const wordsOf = line => {
        const quantity = format.quantity(line.qty, record.products[line.productId]?.unit);
        return [t("lines.times", { quantity, cost: format.money(line.unitCost) }), noteOf(line)]
            .filter(Boolean)
            .join("\n");
    };
    return (
        <Card title={t("lines.title")}>
            {record.lines.map((line, index) => (
                <Fragment key={index}>
                    <ListRow
                        title={line.name}
                        subtitle={wordsOf(line)}
                        value={format.money(lineCost(line))}
                    />
                    <Divider />
                </Fragment>
            ))}
            <LabelValue strong label={t("total")} value={format.money(record.total)} />
            {children}
        </Card>
    );
};

export default LinesCard;
