import { useTranslation } from "react-i18next";
import { adjustStock } from "../../Api/stock/stock";
import { Button, ChoiceField, Page, QuantityField, TextField } from "../../Components";
import { useLocationName } from "../../Hooks";
import { ADJUST_REASONS } from "../../Rules/stock/stock";
import ProductField from "../products/ProductField";
import BatchChips from "./BatchChips";
import ExpiryField from "./ExpiryField";
import LevelChange from "./LevelChange";
import { useMoveForm } from "./useMoveForm";

// A typed minus takes stock off whichever way is chosen, and is never cancelled by it.
const signed = ({ way, qty }) => (way === "off" && qty > 0 ? -qty : qty);

const Adjust = () => {
    const { t } = useTranslation("stock");
    const { form, product, productField } = useMoveForm({
        initial: { way: "off", reason: null, note: "", addedExpiry: null },
        taken: values => -signed(values),
        move: (shop, values) => {
            const qty = signed(values);
            const expiry = qty > 0 ? values.addedExpiry : values.expiry;
            return adjustStock(shop, { ...values, qty, expiry });
        },
        aliases: { expiryNeeded: "addedExpiry" },
        done: ({ name }) => t("adjust.done", { name }),
    });
    const by = signed(form.values);
    const adds = form.values.way === "on" && !(by < 0);
    const optionsOf = (group, values) =>
        values.map(value => ({ value, label: t(`adjust.${group}.${value}`) }));
    return (
        <Page
            form
            title={t("adjust.title")}
            subtitle={useLocationName(form.values.locationId)}
            footer={
                <>
                    <LevelChange label={t("level.fine")} product={product} by={by} />
                    <Button title={t("adjust.title")} busy={form.busy} onPress={form.submit} />
                </>
            }
        >
            <ProductField {...productField} />
            <ChoiceField
                label={t("adjust.way")}
                options={optionsOf("ways", ["off", "on"])}
                {...form.field("way")}
            />
            <QuantityField
                required
                autoFocus
                label={t("quantity")}
                unit={product?.unit}
                {...form.field("qty")}
            />
            {!adds && <BatchChips batches={product?.batches} {...form.field("expiry")} />}
            {adds && Boolean(product?.tracksExpiry) && (
                <ExpiryField batches={product.batches} {...form.field("addedExpiry")} />
            )}
            <ChoiceField
                required
                label={t("reason")}
                options={optionsOf("reasons", ADJUST_REASONS)}
                {...form.field("reason")}
            />
            <TextField label={t("note")} {...form.field("note")} />
        </Page>
    );
};

export default Adjust;
