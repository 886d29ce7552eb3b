import { useTranslation } from "react-i18next";
import { Card, Column, Divider, LabelValue, Text } from "../../Components";
import { useFormat, useShop } from "../../Hooks";

const figures = rows => rows.map(row => <LabelValue key={row.label} {...row} />);

/** The receipt on the screen. `ref` is the view that is shared as an image. */
const Slip = ({ receipt, ref }) => {
    const { name, address, phone, taxNumber, receiptFooter } = useShop().business;
    const { t } = useTranslation("paper");
    const format = useFormat();
    const details = [
        address,
        format.phone(phone),
        taxNumber && t("taxNumber", { number: taxNumber }),
    ]
        .filter(Boolean)
        .join("\n");
    return (
        <Card ref={ref} collapsable={false}>
            <Column gap="xxs">
                <Text variant="heading" align="center">
                    {name}
                </Text>
                {Boolean(details) && (
                    <Text variant="caption" tone="muted" align="center">
                        {details}
                    </Text>
                )}
                {Boolean(receipt.mark) && (
                    <Text variant="strong" tone="red" align="center">
                        {receipt.mark}
                    </Text>
                )}
            </Column>
            <Column gap="xxs">{figures(receipt.facts)}</Column>
            <Divider />
            {receipt.lines.map((line, index) => (
                <Column key={index} gap="xxs">
                    <Text variant="strong">{line.name}</Text>
                    <LabelValue label={`${line.qty} × ${line.price}`} value={line.amount} />
                    {Boolean(line.note) && (
                        <Text variant="caption" tone="green">
                            {line.note}
                        </Text>
                    )}
                </Column>
            ))}
            <Divider />
            <Column gap="xs">{figures(receipt.totals)}</Column>
            {Boolean(receiptFooter) && (
                <Text tone="muted" align="center">
                    {receiptFooter}
                </Text>
            )}
        </Card>
    );
};

export default Slip;
