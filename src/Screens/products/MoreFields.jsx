import { useTranslation } from "react-i18next";
import { Divider, QuantityField, Row, SwitchField, TextField } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import FurtherBarcodesField from "./FurtherBarcodesField";
import LevelPriceFields from "./LevelPriceFields";
import PacksField from "./PacksField";

/** What only some shops need of a product. */
const MoreFields = ({ form, field, levels }) => {
    const { t } = useTranslation("products");
    const { taxRate } = useShop().business;
    const rate = useFormat().percent(taxRate);
    return (
        <>
            <Divider />
            <LevelPriceFields form={form} levels={levels} />
            <PacksField product={form.values} levels={levels} {...field("packs")} />
            <FurtherBarcodesField {...field("barcodes")} />
            {!taxRate && <SwitchField {...field("taxable")} />}
            <Row align="flex-start" gap="ms">
                {form.values.taxable && (
                    <QuantityField
                        grow
                        unit="%"
                        hint={t("fields.taxRateHint", { rate })}
                        {...field("taxRate")}
                    />
                )}
                <TextField grow kind="code" hint={t("fields.taxCodeHint")} {...field("taxCode")} />
            </Row>
            <SwitchField hint={t("fields.tracksStockHint")} {...field("tracksStock")} />
            <SwitchField hint={t("fields.asksPriceHint")} {...field("asksPrice")} />
        </>
    );
};

export default MoreFields;
