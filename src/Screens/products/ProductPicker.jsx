import { useTranslation } from "react-i18next";
import { searchProducts } from "../../Api/products/products";
import { PickerSheet } from "../../Components";
import { useFormat, useLocation } from "../../Hooks";

/** Takes PickerSheet's `visible`, `selectedId`, `onPick`, `onClose` and `onAdd`. */
const ProductPicker = props => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const location = useLocation();
    return (
        <PickerSheet
            title={t("pick")}
            search={searchProducts}
            params={{ locationId: location?.id }}
            describe={product => ({
                title: product.name,
                subtitle: product.sku,
                value: format.quantity(product.qty, product.unit),
            })}
            addLabel={t("newProduct")}
            empty={{ icon: "tag-outline", title: t("empty.title"), hint: t("empty.hint") }}
            {...props}
        />
    );
};

export default ProductPicker;
