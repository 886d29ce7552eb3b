import { useTranslation } from "react-i18next";
import { searchProducts } from "../../Api/products/products";
import { PickerSheet } from "../../Components";
import { inPacks } from "../../Config/packText";
import { useFormat, useLocation } from "../../Hooks";

/** Takes PickerSheet's props. `params` go to `searchProducts`, such as another `locationId`. */
const ProductPicker = ({ params, ...props }) => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const location = useLocation();
    return (
        <PickerSheet
            title={t("pick")}
            search={searchProducts}
            params={{ locationId: location?.id, ...params }}
            describe={product => ({
                title: product.name,
                subtitle: product.sku,
                value: product.tracksStock && inPacks(format, product.qty, product),
            })}
            addLabel={t("newProduct")}
            empty={{ icon: "tag-outline", title: t("empty.title"), hint: t("empty.hint") }}
            {...props}
        />
    );
};

export default ProductPicker;
