import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listDeliveries } from "../../Api/purchasing/purchases";
import { Button, Chips, DateRange, Page, PagedList, SearchBox } from "../../Components";
import { useDateRange, useLocation, useLocationName, usePagedQuery, useShop } from "../../Hooks";
import { useLocationChoice } from "../stock/useLocationChoice";
import DeliveryRow from "./DeliveryRow";

const Deliveries = ({ navigation }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const [kind, setKind] = useState("delivery");
    const [text, setText] = useState("");
    const [range, setRange] = useDateRange("all");
    const { from, to } = range;
    const locationId = useLocation().id;
    const locationChoice = useLocationChoice();
    const query = usePagedQuery(listDeliveries, { kind, locationId, from, to, query: text });
    const isNarrowed = Boolean(text.trim() || from);
    const options = ["delivery", "supplierReturn"].map(value => ({
        value,
        label: t(`deliveries.${value}.label`),
    }));
    return (
        <Page
            title={t("deliveries.title")}
            subtitle={useLocationName(locationId)}
            actions={[locationChoice.action]}
            scroll={false}
            top={
                <>
                    <SearchBox label={t("deliveries.search")} value={text} onChange={setText} />
                    <DateRange allowAll value={range} onChange={setRange} />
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
                    title: t(isNarrowed ? "noMatches" : `deliveries.${kind}.none`),
                    hint: t(isNarrowed ? "deliveries.noMatchesHint" : `deliveries.${kind}.hint`),
                }}
                renderItem={doc => (
                    <DeliveryRow
                        doc={doc}
                        onPress={() => navigation.navigate("Delivery", { id: doc.id })}
                    />
                )}
            />
            {locationChoice.sheet}
        </Page>
    );
};

export default Deliveries;
