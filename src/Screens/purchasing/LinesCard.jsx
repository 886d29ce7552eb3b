import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider, LabelValue, ListRow } from "../../Components";
import { lineQuantity } from "../../Config/packText";
import { dotted, stacked } from "../../Config/phrases";
import { useFormat } from "../../Hooks";
import { costOfOne, lineAmount, linesTotal } from "../../Rules/purchasing/bill";

/** The lines and total of a delivery, a return or an order. `noteOf(line)` adds to a line's words. */
const LinesCard = ({ record, noteOf, children }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const { lines, products, discount, charges, tax, taxClaimed } = record;
    const wordsOf = line => {
        const { pack, unitCost, free } = line;
        const quantityOf = qty =>
            lineQuantity(format, { qty, pack, unit: products[line.productId]?.unit });
        const paidFor = () =>
            t(unitCost === undefined ? "lines.timesAbout" : "lines.times", {
                quantity: quantityOf(line.qty),
                cost: format.money(unitCost ?? costOfOne(line, line)),
            });
        const goods = dotted(
            line.qty > 0 && paidFor(),
            free && t("lines.freeGoods", { quantity: quantityOf(free) }),
        );
        return stacked(goods, noteOf(line));
    };
    const extras = [
        ["discount", -discount],
        ["charges", charges],
        [taxClaimed && record.kind === "delivery" ? "claimedTax" : "tax", tax],
    ].filter(([, amount]) => amount);
    const sums = extras.length > 0 ? [["lines", linesTotal(lines)], ...extras] : [];
    return (
        <Card title={t("lines.title")}>
            {lines.map((line, index) => (
                <Fragment key={index}>
                    <ListRow
                        title={line.name}
                        subtitle={wordsOf(line)}
                        value={format.money(lineAmount(line))}
                    />
                    <Divider />
                </Fragment>
            ))}
            {sums.map(([name, amount]) => (
                <LabelValue key={name} label={t(`bill.${name}`)} value={format.money(amount)} />
            ))}
            <LabelValue strong label={t("total")} value={format.money(record.total)} />
            {children}
        </Card>
    );
};

export default LinesCard;
