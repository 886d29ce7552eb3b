import { useTranslation } from "react-i18next";
import { checkExpiry, convertStock } from "../../Api/stock/stock";
import { Button, Page, QuantityField, Text } from "../../Components";
import { useLocationName, useShop } from "../../Hooks";
import { sum } from "../../Rules/arithmetic";
import { sellingOrder, sliceBatches } from "../../Rules/stock/stock";
import ProductField from "../products/ProductField";
import ExpiryField from "./ExpiryField";
import LevelChange from "./LevelChange";
import { useMoveForm, useStockedProduct } from "./useMoveForm";

/** Whether some of what would be used has no expiry date to pass on. */
const usesUndated = ({ batches }, qty, today) => {
    const used = qty > 0 ? qty : 1;
    return sum(sliceBatches(sellingOrder(batches, today), 0, used) ?? [], b => b.qty) < used;
};

const Convert = () => {
    const { t } = useTranslation("stock");
    const today = useShop().today();
    const { form, product, productField } = useMoveForm({
        initial: { targetId: null, targetQty: null, targetExpiry: null },
        types: { targetQty: "quantity" },
        move: (shop, { targetExpiry, ...values }) => {
            if (needsDate) checkExpiry(target, targetExpiry, "targetExpiry");
            return convertStock(shop, needsDate ? { ...values, targetExpiry } : values);
        },
        done: ({ name, targetName }) => t("convert.done", { name, targetName }),
    });
    const { locationId, qty, targetId, targetQty } = form.values;
    const target = useStockedProduct(targetId, locationId);
    const needsDate = Boolean(product && target?.tracksExpiry) && usesUndated(product, qty, today);
    return (
        <Page
            form
            title={t("convert.title")}
            subtitle={useLocationName(locationId)}
            footer={
                <>
                    <LevelChange label={t("convert.from")} product={product} by={-qty} />
                    <LevelChange label={t("convert.into")} product={target} by={targetQty} />
                    <Button title={t("convert.title")} busy={form.busy} onPress={form.submit} />
                </>
            }
        >
            <Text tone="muted">{t("convert.hint")}</Text>
            <ProductField label={t("convert.from")} {...productField} />
            <QuantityField
                required
                autoFocus
                label={t("convert.used")}
                unit={product?.unit}
                {...form.field("qty")}
            />
            <ProductField
                label={t("convert.into")}
                product={target}
                params={productField.params}
                {...form.field("targetId")}
            />
            <QuantityField
                required
                label={t("convert.made")}
                unit={target?.unit}
                {...form.field("targetQty")}
            />
            {needsDate && (
                <ExpiryField batches={target.batches} min={today} {...form.field("targetExpiry")} />
            )}
        </Page>
    );
};

export default Convert;
