import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getStockAlerts, searchInventory } from "../../Api/stock/inventory";
import { Button, Chips, Loading, Page, PagedList, Row, SearchBox } from "../../Components";
import {
    useFormat,
    useLocation,
    useLocationName,
    usePagedQuery,
    useShop,
    useShopQuery,
} from "../../Hooks";
import { useEmptyCatalogue } from "../products/useEmptyCatalogue";
import InventoryCard from "./InventoryCard";
import { useLocationChoice } from "./useLocationChoice";

const Inventory = ({ navigation, route }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const format = useFormat();
    const locationId = useLocation().id;
    const [filter, setFilter] = useState(route.params?.filter ?? "all");
    const [text, setText] = useState("");
    const locationChoice = useLocationChoice();
    const query = usePagedQuery(searchInventory, { filter, locationId, query: text });
    const counts = useShopQuery(shop.historyReady && getStockAlerts, locationId).data;
    const noProducts = useEmptyCatalogue();
    const mayMove = shop.can("manageStock");
    const open = screen => () => navigation.navigate(screen);

    const options = ["all", "low", "expiring"].map(value => ({
        value,
        label: counts?.[value]
            ? t("filters.counted", {
                  label: t(`filters.${value}`),
                  number: format.count(counts[value]),
              })
            : t(`filters.${value}`),
    }));
    const allWell = {
        icon: "check",
        hue: "green",
        title: t(`none.${filter}`),
        hint: t(`none.${filter}Hint`),
    };

    return (
        <Page
            title={t("title")}
            subtitle={useLocationName(locationId)}
            scroll={false}
            actions={[
                locationChoice.action,
                shop.can("seeSuppliers") && {
                    icon: "truck-check-outline",
                    label: t("purchasing:deliveries.title"),
                    onPress: open("Deliveries"),
                },
            ]}
            top={
                <>
                    <SearchBox label={t("products:searchLabel")} value={text} onChange={setText} />
                    <Chips
                        label={t("filters.label")}
                        options={options}
                        value={filter}
                        onChange={setFilter}
                    />
                </>
            }
            footer={
                mayMove &&
                counts?.products > 0 && (
                    <Row>
                        <Button
                            grow
                            small
                            kind="tint"
                            icon="counter"
                            title={t("count.title")}
                            onPress={open("StockCount")}
                        />
                        <Button
                            grow
                            small
                            kind="tint"
                            icon="cart-arrow-down"
                            title={t("purchasing:restock.title")}
                            onPress={open("Restock")}
                        />
                    </Row>
                )
            }
        >
            {shop.historyReady ? (
                <PagedList
                    key={filter}
                    query={query}
                    empty={!text && (filter === "all" ? noProducts : allWell)}
                    renderItem={product => <InventoryCard product={product} />}
                />
            ) : (
                <Loading text={t("stillLoading")} />
            )}
            {locationChoice.sheet}
        </Page>
    );
};

export default Inventory;
