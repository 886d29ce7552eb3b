import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AmountField, Chips, Column, QuantityField } from "../../../Components";

/**
 * A form's `discount` field, which is an amount or a percent. The typed figure stays when the kind
 * changes. `read(value)` gives the `discount` and `percent` that the cart takes.
 */
export const useDiscount = ({ discount, percent }) => {
    const { t } = useTranslation("selling");
    const [kind, setKind] = useState(percent ? "rate" : "amount");
    const isPercent = kind === "rate";
    return {
        initial: percent || discount || null,
        type: kind,
        read: value => ({
            discount: (!isPercent && value) || 0,
            percent: isPercent ? value : null,
        }),
        draw: field => (
            <Column gap="xs">
                {isPercent ? <QuantityField unit="%" {...field} /> : <AmountField {...field} />}
                <Chips
                    wrap
                    label={t("line.by")}
                    value={kind}
                    onChange={next => {
                        setKind(next);
                        // An error about the other kind no longer holds.
                        field.onChange(field.value);
                    }}
                    options={["amount", "rate"].map(value => ({
                        value,
                        label: t(`line.by_${value}`),
                    }))}
                />
            </Column>
        ),
    };
};
