import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
    AmountField,
    IconButton,
    Notice,
    QuantityField,
    Row,
    SwitchField,
    TextField,
} from "../../Components";
import CategoryField from "./CategoryField";
import PhotoField from "./PhotoField";
import ScanSheet from "./ScanSheet";

const ProductFields = ({ form }) => {
    const { t } = useTranslation("products");
    const [scanning, setScanning] = useState(false);
    const { price, cost } = form.values;
    const field = name => ({ label: t(`fields.${name}`), ...form.field(name) });
    return (
        <>
            <TextField required autoFocus={!form.values.name} kind="name" {...field("name")} />
            <Row wrap align="flex-start" gap="ms">
                <AmountField grow required {...field("price")} />
                <AmountField grow {...field("cost")} />
            </Row>
            <Notice hue="orange" text={price !== null && price < cost && t("fields.belowCost")} />
            <TextField
                kind="code"
                right={
                    <IconButton
                        icon="barcode-scan"
                        tone="blue"
                        label={t("scan")}
                        onPress={() => setScanning(true)}
                    />
                }
                {...field("barcode")}
            />
            <Row align="flex-start" gap="ms">
                <TextField grow kind="code" hint={t("fields.skuHint")} {...field("sku")} />
                <TextField grow kind="code" hint={t("fields.unitHint")} {...field("unit")} />
            </Row>
            <CategoryField {...form.field("categoryId")} />
            <QuantityField
                unit={form.values.unit}
                hint={t("fields.reorderHint")}
                {...field("reorderLevel")}
            />
            <SwitchField {...field("taxable")} />
            <SwitchField hint={t("fields.expiryHint")} {...field("tracksExpiry")} />
            <PhotoField owner="product" {...form.field("photoId")} />
            {scanning && (
                <ScanSheet
                    onScan={barcode => form.set({ barcode })}
                    onClose={() => setScanning(false)}
                />
            )}
        </>
    );
};

export default ProductFields;
