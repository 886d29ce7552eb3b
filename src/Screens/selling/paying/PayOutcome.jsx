import { useTranslation } from "react-i18next";
import { Row, Text } from "../../../Components";
import { useFormat } from "../../../Hooks";
import { takingsDifference } from "../../../Rules/selling/pricing";

/** The change or the credit, and for a correction only the difference to take or hand back. */
const PayOutcome = ({ plan, correcting }) => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const moved = correcting
        ? Object.entries(takingsDifference(plan, correcting)).map(([method, amount]) => ({
              label: t(amount > 0 ? "correcting.take" : "correcting.handBack", {
                  method: format.method(method),
              }),
              amount: Math.abs(amount),
              tone: amount > 0 ? "blue" : "green",
          }))
        : [{ label: t("change"), amount: plan.change, tone: "green" }];
    const rows = [...moved, { label: t("pay.onAccount"), amount: plan.credit, tone: "red" }];
    return (
        <>
            {moved.length === 0 && (
                <Text role="status" tone="muted" align="center">
                    {t("correcting.noDifference")}
                </Text>
            )}
            {rows
                .filter(({ amount }) => amount > 0)
                .map(({ label, amount, tone }) => (
                    <Row key={label} spread wrap role="status">
                        <Text variant="name" tone={tone}>
                            {label}
                        </Text>
                        <Text figure variant={correcting ? "title" : "display"} tone={tone}>
                            {format.money(amount)}
                        </Text>
                    </Row>
                ))}
        </>
    );
};

export default PayOutcome;
