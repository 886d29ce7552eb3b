import { useTranslation } from "react-i18next";
import { convertStock } from "../../Api/stock/stock";
import { Button, Page, QuantityField, Text } from "../../Components";
import { useLocationName } from "../../Hooks";
import ProductField from "../products/ProductField";
import LevelChange from "./LevelChange";
import { useMoveForm, useStockedProduct } from "./useMoveForm";

const Convert = () => {
    const { t } = useTranslation("stock");
    const { form, product } = useMoveForm({
        initial: { targetId: null, targetQty: null },
        types: { targetQty: "quantity" },
        move: convertStock,
        done: ({ name, targetName }) => t("convert.done", { name, targetName }),
    });
    const { locationId, qty, targetId, targetQty } = form.values;
    const target = useStockedProduct(targetId, locationId);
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
            <ProductField
                label={t("convert.from")}
                product={product}
                {...form.field("productId")}
            />
            <QuantityField
                required
                autoFocus
                label={t("convert.used")}
                unit={product?.unit}
                {...form.field("qty")}
            />
            <ProductField label={t("convert.into")} product={target} {...form.field("targetId")} />
            <QuantityField
                required
                label={t("convert.made")}
                unit={target?.unit}
                {...form.field("targetQty")}
            />
        </Page>
    );
};

export default Convert;
