import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listDeliveries } from "../../Api/purchasing/purchases";
import { Button, Chips, LocationSwitcher, Page, PagedList } from "../../Components";
import { useLocation, usePagedQuery, useShop } from "../../Hooks";
import DeliveryCard from "./DeliveryCard";

const Deliveries = ({ navigation }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const [kind, setKind] = useState("delivery");
    const query = usePagedQuery(listDeliveries, { kind, locationId: useLocation().id });
    const options = ["delivery", "supplierReturn"].map(value => ({
        value,
        label: t(`deliveries.${value}.label`),
    }));
    return (
        <Page
            title={t("deliveries.title")}
            scroll={false}
            top={
                <>
                    <LocationSwitcher />
                    <Chips
                        label={t("stock:filters.label")}
                        options={options}
                        value={kind}
                        onChange={setKind}
                    />
                </>
            }
            footer={
                shop.can("manageStock") && (
                    <Button
                        icon="tray-arrow-down"
                        title={t("receive.title")}
                        onPress={() => navigation.navigate("Receive")}
                    />
                )
            }
        >
            <PagedList
                query={query}
                empty={{
                    icon: "truck-outline",
                    hue: "teal",
                    title: t(`deliveries.${kind}.none`),
                    hint: t(`deliveries.${kind}.hint`),
                }}
                renderItem={doc => (
                    <DeliveryCard
                        doc={doc}
                        onPress={() => navigation.navigate("Delivery", { id: doc.id })}
                    />
                )}
            />
        </Page>
    );
};

export default Deliveries;
