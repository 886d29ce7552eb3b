import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PickerField } from "../../Components";
import { inPacks } from "../../Config/packText";
import { useFormat } from "../../Hooks";
import ProductPicker from "./ProductPicker";

/** `value` is the id, and `product` is that product with its level once it has been read. */
const ProductField = ({ value, product, params, onChange, ...field }) => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const detail =
        product?.tracksStock && t("inStock", { quantity: inPacks(format, product.qty, product) });
    return (
        <>
            <PickerField
                required
                icon="tag-outline"
                label={t("product")}
                text={product?.name}
                detail={detail}
                onPress={() => setOpen(true)}
                {...field}
            />
            <ProductPicker
                visible={open}
                params={params}
                selectedId={value}
                onPick={picked => onChange(picked.id)}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default ProductField;
