import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PAGE } from "../../../Api/paging";
import { Button, Card, CheckRow, Text } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useFormat, useShop } from "../../../Hooks";
import { entryName, invoiceText } from "../../../Paper/entries";

const BillTicks = ({ bills, ticked, onChange }) => {
    const { t } = useTranslation("contacts");
    const today = useShop().today();
    const format = useFormat();
    const [shown, setShown] = useState(PAGE);
    if (bills.length === 0) return null;
    return (
        <Card title={t("payment.bills")}>
            <Text variant="caption" tone="muted">
                {t("payment.billsHint")}
            </Text>
            {bills.slice(0, shown).map(bill => (
                <CheckRow
                    key={bill.id}
                    title={`${entryName(bill, bill.party)} · ${format.money(bill.open)}`}
                    subtitle={dotted(
                        format.date(bill.date),
                        invoiceText(bill.invoiceNumber),
                        bill.open < bill.amount &&
                            t("payment.of", { amount: format.money(bill.amount) }),
                        bill.due < today
                            ? t("overdue")
                            : t("dueOn", { date: format.date(bill.due) }),
                    )}
                    value={ticked.includes(bill.id)}
                    onChange={on =>
                        onChange(on ? [...ticked, bill.id] : ticked.filter(id => id !== bill.id))
                    }
                />
            ))}
            {bills.length > shown && (
                <Button
                    small
                    kind="text"
                    title={t("showMore")}
                    onPress={() => setShown(shown + PAGE)}
                />
            )}
        </Card>
    );
};

export default BillTicks;
