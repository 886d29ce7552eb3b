import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listLocations } from "../../Api/business/business";
import { Button, Notice, Page, PagedList, showFailure, TransactionCard } from "../../Components";
import { useLocation, useShop, useShopQuery } from "../../Hooks";
import { isPro } from "../../Rules/business/plans";
import { Refusal } from "../../Rules/Refusal";
import LocationSheet from "./LocationSheet";

const Locations = ({ navigation }) => {
    const { t } = useTranslation("team");
    const shop = useShop();
    const here = useLocation();
    const query = useShopQuery(listLocations);
    const [editing, setEditing] = useState(null);
    const locations = query.data ?? [];
    const add = () =>
        isPro(shop.business) ? setEditing({}) : showFailure(new Refusal("locationLimit"));

    return (
        <Page
            title={t("locations.title")}
            scroll={false}
            footer={<Button icon="plus" title={t("locations.add")} onPress={add} />}
        >
            <PagedList
                query={query}
                items={locations}
                header={
                    locations.some(location => location.readOnly) && (
                        <Notice
                            hue="orange"
                            text={t("locations.readOnlyNotice")}
                            action={{
                                title: t("upgrade.seePlans"),
                                onPress: () => navigation.navigate("Plan"),
                            }}
                        />
                    )
                }
                renderItem={location => (
                    <TransactionCard
                        icon="store-marker-outline"
                        hue={location.archived ? "grey" : "teal"}
                        title={location.name}
                        pills={[
                            location.id === here?.id && {
                                text: t("locations.current"),
                                hue: "green",
                            },
                            location.readOnly && { text: t("locations.readOnly"), hue: "orange" },
                            location.archived && { text: t("locations.archived") },
                        ]}
                        onPress={() => setEditing(location)}
                    />
                )}
            />
            {editing && <LocationSheet location={editing} onClose={() => setEditing(null)} />}
        </Page>
    );
};

export default Locations;
