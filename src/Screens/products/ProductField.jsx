import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PickerField } from "../../Components";
import { useFormat } from "../../Hooks";
import ProductPicker from "./ProductPicker";

/** `value` is the id, and `product` is that product with its level once it has been read. */
const ProductField = ({ value, product, onChange, ...field }) => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const detail =
        product && t("inStock", { quantity: format.quantity(product.qty, product.unit) });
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
                selectedId={value}
                onPick={picked => onChange(picked.id)}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default ProductField;
