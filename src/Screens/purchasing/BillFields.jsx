import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AmountField, Button, DateField, LabelValue, Notice, Row } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { claimsTax } from "../../Rules/purchasing/bill";
import PhotoField from "../products/PhotoField";

/** How a total stands against the paper's, in words. Nothing if they agree. */
export const paperMismatch = (t, format, total, paperTotal) =>
    paperTotal !== null &&
    paperTotal !== total &&
    t(total > paperTotal ? "bill.over" : "bill.under", {
        total: format.money(total),
        difference: format.money(Math.abs(total - paperTotal)),
    });

/** What a supplier's bill may have beyond its lines. It stays folded away for a plain delivery. */
const BillFields = ({ form, linesTotal, total }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const [open, setOpen] = useState(false);
    if (!open)
        return (
            <Button
                small
                kind="text"
                icon="chevron-down"
                title={t("bill.more")}
                onPress={() => setOpen(true)}
            />
        );
    const { paperTotal, date } = form.values;
    const mismatch = paperMismatch(t, format, total, paperTotal);
    const field = name => ({ label: t(`bill.${name}`), ...form.field(name) });
    return (
        <>
            <DateField
                max={shop.today()}
                {...field("date")}
                value={date === undefined ? shop.today() : date}
            />
            <LabelValue label={t("bill.lines")} value={format.money(linesTotal)} />
            <Row wrap align="flex-start" gap="ms">
                <AmountField grow {...field("discount")} />
                <AmountField grow {...field("charges")} />
            </Row>
            <AmountField
                hint={t(claimsTax(shop.business) ? "bill.taxIsClaimed" : "bill.taxIsCost")}
                {...field("tax")}
            />
            <AmountField
                hint={paperTotal === null ? t("bill.paperHint") : undefined}
                {...field("paperTotal")}
            />
            <Notice
                hue={mismatch ? "orange" : "green"}
                text={paperTotal !== null && (mismatch || t("bill.agrees"))}
            />
            <PhotoField owner="delivery" {...field("photoId")} />
        </>
    );
};

export default BillFields;
