import { useState } from "react";
import { useTranslation } from "react-i18next";
import { draftRestockOrder, getRestock } from "../../Api/purchasing/restock";
import { Notice, Page, PagedList } from "../../Components";
import { useAction, useLocation, useLocationName, useShop, useShopQuery } from "../../Hooks";
import ContactPicker from "../contacts/ContactPicker";
import RestockCard from "./RestockCard";

const Restock = ({ navigation }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const locationId = useLocation().id;
    const query = useShopQuery(shop.historyReady && getRestock, locationId);
    const { groups = [], covered = 0 } = query.data ?? {};
    const [unassigned, setUnassigned] = useState(null);
    const order = useAction(async (supplier, products) => {
        const { id } = await draftRestockOrder(shop, {
            locationId,
            supplierId: supplier.id,
            products,
        });
        navigation.navigate("Order", { id });
    });
    const summary = [
        groups.length > 0 && t("restock.hint"),
        covered > 0 && t("restock.covered", { count: covered }),
    ]
        .filter(Boolean)
        .join(" ");
    return (
        <Page title={t("restock.title")} subtitle={useLocationName(locationId)} scroll={false}>
            <PagedList
                query={query}
                items={groups}
                extraData={order.busy}
                keyOf={group => group.supplier?.id ?? "none"}
                header={<Notice text={summary} />}
                empty={{
                    icon: "check",
                    hue: "green",
                    title: t("restock.none"),
                    hint: t("stock:none.lowHint"),
                }}
                renderItem={({ supplier, products }) => (
                    <RestockCard
                        supplier={supplier}
                        products={products}
                        busy={order.busy}
                        onOrder={() =>
                            supplier ? order.run(supplier, products) : setUnassigned(products)
                        }
                    />
                )}
            />
            <ContactPicker
                kind="supplier"
                visible={Boolean(unassigned)}
                onPick={supplier => order.run(supplier, unassigned)}
                onClose={() => setUnassigned(null)}
            />
        </Page>
    );
};

export default Restock;
