import { useTranslation } from "react-i18next";
import { transferStock } from "../../Api/stock/stock";
import { Button, Page, QuantityField, SelectField } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useLocation, useShop } from "../../Hooks";
import { sellingOrder } from "../../Rules/stock/stock";
import ProductField from "../products/ProductField";
import BatchChips from "./BatchChips";
import LevelChange from "./LevelChange";
import { useMoveForm, useStockedProduct } from "./useMoveForm";

const Transfer = () => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const here = useLocation();
    const active = shop.allLocations.filter(location => !location.archived);
    const others = active.filter(location => location.id !== here.id);
    const nameOf = id => active.find(location => location.id === id)?.name;
    const { form, product, productField } = useMoveForm({
        initial: { toLocationId: others.length === 1 ? others[0].id : null },
        move: transferStock,
        done: ({ name, toLocationId }) =>
            t("transfer.done", { name, location: nameOf(toLocationId) }),
    });
    const { productId, locationId, toLocationId, qty } = form.values;
    // A member holds the levels of their own locations only.
    const known =
        toLocationId !== locationId && shop.locations.some(({ id }) => id === toLocationId);
    const there = useStockedProduct(known && productId, toLocationId);

    return (
        <Page
            form
            title={t("transfer.title")}
            footer={
                <>
                    <LevelChange label={nameOf(locationId)} product={product} by={-qty} />
                    <LevelChange label={nameOf(toLocationId)} product={there} by={qty} />
                    <Button title={t("transfer.title")} busy={form.busy} onPress={form.submit} />
                </>
            }
        >
            <ProductField {...productField} />
            <SelectField
                required
                label={t("transfer.from")}
                options={namedOptions(shop.locations)}
                {...form.field("locationId")}
            />
            <SelectField
                required
                label={t("transfer.to")}
                options={namedOptions(active)}
                {...form.field("toLocationId")}
            />
            <QuantityField
                required
                autoFocus
                label={t("quantity")}
                unit={product?.unit}
                {...form.field("qty")}
            />
            <BatchChips
                batches={product && sellingOrder(product.batches, shop.today())}
                {...form.field("expiry")}
            />
        </Page>
    );
};

export default Transfer;
