import { useTranslation } from "react-i18next";
import { Pill, Row, Text } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { daysBetween } from "../../Rules/dates";
import { EXPIRING_DAYS } from "../../Rules/stock/stock";

const BatchRow = ({ batch, unit }) => {
    const { t } = useTranslation("stock");
    const format = useFormat();
    const days = daysBetween(useShop().today(), batch.expiry);
    return (
        <Row spread wrap gap="xs">
            <Text variant="caption" tone="muted">
                {t("batch.line", {
                    quantity: format.quantity(batch.qty, unit),
                    date: format.date(batch.expiry),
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
