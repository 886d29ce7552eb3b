import { useTranslation } from "react-i18next";
import {
    AmountField,
    DateField,
    Notice,
    QuantityField,
    Row,
    SwitchField,
    TextField,
} from "../../Components";
import { useLocationName, useShop } from "../../Hooks";
import BarcodeField from "./BarcodeField";
import CategoryField from "./CategoryField";
import PhotoField from "./PhotoField";

/** With `stockAt`, a location's id, it also asks for the stock that the product starts with there. */
const ProductFields = ({ form, field, stockAt }) => {
    const { t } = useTranslation("products");
    const place = useLocationName(stockAt);
    const { name, price, cost, unit, stock, asksPrice, tracksStock, tracksExpiry } = form.values;
    const hasTax = useShop().business.taxRate > 0;
    const asksStock = Boolean(stockAt) && tracksStock;
    return (
        <>
            <TextField required autoFocus={!name} kind="name" {...field("name")} />
            <Row wrap align="flex-start" gap="ms">
                {!asksPrice && <AmountField grow required {...field("price")} />}
                <AmountField grow {...field("cost")} />
            </Row>
            <Notice
                hue="orange"
                text={!asksPrice && price > 0 && price < cost && t("fields.belowCost")}
            />
            {asksStock && (
                <QuantityField
                    unit={unit}
                    hint={place && t("fields.stockAt", { place })}
                    {...field("stock")}
                />
            )}
            <BarcodeField {...field("barcode")} />
            <Row align="flex-start" gap="ms">
                <TextField grow kind="code" hint={t("fields.skuHint")} {...field("sku")} />
                <TextField grow kind="code" hint={t("fields.unitHint")} {...field("unit")} />
            </Row>
            <CategoryField {...form.field("categoryId")} />
            {tracksStock && (
                <QuantityField
                    unit={unit}
                    hint={t("fields.reorderHint")}
                    {...field("reorderLevel")}
                />
            )}
            {hasTax && <SwitchField {...field("taxable")} />}
            {tracksStock && (
                <SwitchField hint={t("fields.expiryHint")} {...field("tracksExpiry")} />
            )}
            {asksStock && tracksExpiry && stock > 0 && <DateField required {...field("expiry")} />}
            <PhotoField owner="product" {...form.field("photoId")} />
        </>
    );
};

export default ProductFields;
