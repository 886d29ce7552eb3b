import { useTranslation } from "react-i18next";
import {
    AmountField,
    Card,
    Column,
    DateField,
    IconButton,
    LabelValue,
    QuantityField,
    Row,
    Text,
} from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { isExpired } from "../../Rules/stock/stock";
import { amountSoFar } from "./useLines";

const LineCard = ({ line, errors, dated, autoFocus, onChange, onRemove }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const today = useShop().today();
    const amount = amountSoFar(format, line);
    const field = name => ({
        label: t(`lines.${name}`),
        value: line[name],
        error: errors[name],
        onChange: value => onChange({ [name]: value }),
    });
    return (
        <Card role="group" aria-label={line.name}>
            <Row>
                <Column grow gap="xxs">
                    <Text variant="name">{line.name}</Text>
                    {Boolean(line.note) && (
                        <Text variant="caption" tone="muted">
                            {line.note}
                        </Text>
                    )}
                </Column>
                <IconButton
                    icon="delete-outline"
                    tone="red"
                    label={t("lines.remove", { name: line.name })}
                    onPress={onRemove}
                />
            </Row>
            <Row wrap align="flex-start" gap="ms">
                <QuantityField grow autoFocus={autoFocus} unit={line.unit} {...field("qty")} />
                <AmountField grow {...field("unitCost")} />
            </Row>
            {dated && Boolean(line.tracksExpiry || errors.expiry || line.expiry) && (
                <DateField
                    required
                    hint={isExpired(line, today) ? t("lines.pastExpiry") : undefined}
                    {...field("expiry")}
                />
            )}
            {amount > 0 && (
                <LabelValue label={t("lines.amount")} tone="blue" value={format.money(amount)} />
            )}
        </Card>
    );
};

export default LineCard;
