import { useTranslation } from "react-i18next";
import {
    AmountField,
    Beside,
    Card,
    DateField,
    IconButton,
    LabelValue,
    QuantityField,
    Row,
    Text,
} from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { costOfOne, lineAmount } from "../../Rules/purchasing/bill";
import { isExpired } from "../../Rules/stock/stock";
import PackChips from "../products/PackChips";
import BatchChips from "../stock/BatchChips";
import { lineSoFar } from "./typedLines";

/** One typed line of a `kind` of form: see LinesEditor. */
const LineCard = ({ kind, line, errors, autoFocus, onChange, onRemove }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const today = useShop().today();
    const read = lineSoFar(format, line);
    const amount = read && lineAmount(read);
    const price = line.amount === undefined ? line.price : read;
    const unit = line.pack?.name ?? line.unit;
    const isDelivery = kind === "delivery";
    const field = name => ({
        label: t(`lines.${name}`),
        value: line[name],
        error: errors[name],
        onChange: value => onChange({ [name]: value }),
    });
    const buttons = (
        <Row gap="xxs">
            {!line.detailed && (
                <IconButton
                    icon="dots-horizontal"
                    label={t(isDelivery ? "lines.moreWithFree" : "lines.more", {
                        name: line.name,
                    })}
                    onPress={() => onChange({ detailed: true })}
                />
            )}
            <IconButton
                icon="delete-outline"
                tone="red"
                label={t("lines.remove", { name: line.name })}
                onPress={onRemove}
            />
        </Row>
    );
    return (
        <Card role="group" aria-label={line.name}>
            <Beside figure={buttons}>
                <Text variant="name">{line.name}</Text>
                {Boolean(line.note) && (
                    <Text variant="caption" tone="muted">
                        {line.note}
                    </Text>
                )}
                {isDelivery && Boolean(line.archived) && (
                    <Text variant="caption" tone="orange">
                        {t("lines.archived")}
                    </Text>
                )}
            </Beside>
            <PackChips product={line} value={line.pack} onChange={pack => onChange({ pack })} />
            {kind === "sendBack" && (
                <BatchChips
                    batches={line.batches}
                    value={line.expiry}
                    onChange={expiry => onChange({ expiry })}
                />
            )}
            <Row wrap align="flex-start" gap="ms">
                <QuantityField grow autoFocus={autoFocus} unit={unit} {...field("qty")} />
                <AmountField
                    grow
                    {...field("unitCost")}
                    label={t(line.pack ? "lines.packCost" : "lines.unitCost", { pack: unit })}
                    value={
                        line.unitCost ??
                        format.amountText(price?.qty ? costOfOne(line, price) : null)
                    }
                    onChange={unitCost => onChange({ unitCost, amount: undefined })}
                />
            </Row>
            {Boolean(line.detailed) && (
                <Row wrap align="flex-start" gap="ms">
                    {isDelivery && <QuantityField grow unit={unit} {...field("free")} />}
                    <AmountField
                        grow
                        {...field("amount")}
                        value={line.amount ?? format.amountText(amount)}
                        onChange={typed => onChange({ amount: typed, unitCost: undefined })}
                    />
                </Row>
            )}
            {isDelivery && Boolean(line.tracksExpiry || errors.expiry || line.expiry) && (
                <DateField
                    required
                    hint={line.expiry && isExpired(line, today) ? t("lines.pastExpiry") : undefined}
                    {...field("expiry")}
                />
            )}
            {!line.detailed && amount > 0 && (
                <LabelValue label={t("lines.amount")} tone="blue" value={format.money(amount)} />
            )}
        </Card>
    );
};

export default LineCard;
