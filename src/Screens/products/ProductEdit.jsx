import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getProduct } from "../../Api/products/products";
import { Button, EmptyState, LoadedPage, Page } from "../../Components";
import { useFormat, useLocation, useShopQuery } from "../../Hooks";
import ProductForm from "./ProductForm";

/** With a screen's name in `addTo`, a new product goes back there as `addProductId`. */
const ProductEdit = ({ navigation, route }) => {
    const { t } = useTranslation("products");
    const format = useFormat();
    const { id, name, barcode, addTo, refusal } = route.params ?? {};
    const query = useShopQuery(id && getProduct, id, useLocation()?.id);
    const [added, setAdded] = useState(null);

    if (id)
        return (
            <LoadedPage query={query} title={t("editProduct")}>
                {product => <ProductForm product={product} refusal={refusal} />}
            </LoadedPage>
        );
    if (!added) {
        const handBack = product =>
            navigation.popTo(addTo, { addProductId: product.id }, { merge: true });
        return <ProductForm product={{ name, barcode }} onAdded={addTo ? handBack : setAdded} />;
    }
    const { tracksStock, qty, unit } = added;
    const isEmpty = tracksStock && qty === 0;
    const stock = tracksStock && t("inStock", { quantity: format.quantity(qty, unit) });
    return (
        <Page form title={t("addProduct")}>
            <EmptyState
                icon="check"
                hue="green"
                title={t("added.title", { name: added.name })}
                hint={isEmpty ? t("added.hint") : stock}
            />
            {isEmpty && (
                <Button
                    icon="tray-arrow-down"
                    title={t("added.receive")}
                    onPress={() => navigation.replace("Receive", { productId: added.id })}
                />
            )}
            <Button
                kind="tint"
                title={t("added.another")}
                onPress={() => navigation.replace("ProductEdit")}
            />
            <Button kind="text" title={t("done")} onPress={navigation.goBack} />
        </Page>
    );
};

export default ProductEdit;
