import { useTranslation } from "react-i18next";
import { Pill, Row, Text } from "../../Components";
import { inPacks } from "../../Config/packText";
import { useFormat, useShop } from "../../Hooks";
import { daysBetween } from "../../Rules/dates";
import { EXPIRING_DAYS } from "../../Rules/stock/stock";

const BatchRow = ({ batch: { expiry, qty }, product }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const today = useShop().today();
    const days = expiry ? daysBetween(today, expiry) : Infinity;
    return (
        <Row spread wrap gap="xs">
            <Text variant="caption" tone="muted">
                {t(expiry ? "batch.line" : "batch.undatedLine", {
                    quantity: inPacks(format, qty, product),
                    date: format.date(expiry),
                })}
            </Text>
            {days < 0 && <Pill hue="red" text={t("batch.expired")} />}
            {days >= 0 && days <= EXPIRING_DAYS && (
                <Pill hue="orange" text={t("batch.expiresIn", { count: days })} />
            )}
        </Row>
    );
};

export default BatchRow;
