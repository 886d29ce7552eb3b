import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getProductStock, listMovements } from "../../Api/stock/productHistory";
import {
    Beside,
    Card,
    Chips,
    Divider,
    LoadedPage,
    Notice,
    Page,
    PagedList,
    Pill,
    Text,
} from "../../Components";
import { namedOptions } from "../../Config/options";
import { dotted } from "../../Config/phrases";
import { useFormat, useLocation, usePagedQuery, useShop, useShopQuery } from "../../Hooks";
import MovementRow from "./MovementRow";
import OtherPrices from "./OtherPrices";
import LocationStock from "./LocationStock";

const Product = ({ navigation, route: { params } }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const format = useFormat();
    const { id } = params;
    const [chosenId, setChosenId] = useState(null);
    const locationId = useLocation(chosenId).id;
    const query = useShopQuery(getProductStock, id);
    const movements = usePagedQuery(listMovements, { productId: id, locationId });
    const edit = shop.can("manageProducts") && {
        icon: "pencil-outline",
        label: t("product.edit"),
        onPress: () => navigation.navigate("ProductEdit", { id }),
    };

    const facts = product => {
        const { name, sku, price, archived, tracksStock, stock } = product;
        const { unitCost } = stock.find(there => there.locationId === locationId) ?? {};
        const cost =
            !tracksStock && unitCost > 0 && t("product.cost", { cost: format.money(unitCost) });
        const figure = (
            <>
                <Text variant="amount" tone="blue" align="right">
                    {price > 0 ? format.money(price) : t("product.noPrice")}
                </Text>
                {archived && <Pill text={t("product.archived")} />}
            </>
        );
        return (
            <Card>
                <Beside align="flex-start" figure={figure}>
                    <Text role="heading" aria-level={2} variant="name">
                        {name}
                    </Text>
                    <Text variant="caption" tone="muted">
                        {dotted(sku, !tracksStock && t("product.untracked"), cost)}
                    </Text>
                </Beside>
                <OtherPrices product={product} />
            </Card>
        );
    };
    const header = product => (
        <>
            {facts(product)}
            {!shop.historyReady && <Notice text={t("stillLoading")} />}
            {shop.historyReady &&
                product.tracksStock &&
                product.stock.map(stock => (
                    <LocationStock key={stock.locationId} product={product} stock={stock} />
                ))}
            <Text role="heading" aria-level={2} variant="name">
                {t("product.movements")}
            </Text>
            {shop.locations.length > 1 && (
                <Chips
                    label={t("product.movementsAt")}
                    options={namedOptions(shop.locations)}
                    value={locationId}
                    onChange={setChosenId}
                />
            )}
        </>
    );

    return (
        <LoadedPage query={query} title={t("product.title")}>
            {product => (
                <Page title={t("product.title")} scroll={false} actions={[edit]}>
                    <PagedList
                        query={movements}
                        header={header(product)}
                        separator={Divider}
                        empty={{
                            icon: "swap-vertical",
                            title: t("product.none"),
                            hint: t("product.noneHint"),
                        }}
                        renderItem={movement => (
                            <MovementRow movement={movement} unit={product.unit} />
                        )}
                    />
                </Page>
            )}
        </LoadedPage>
    );
};

export default Product;
