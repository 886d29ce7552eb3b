import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { saveBusiness } from "../../Api/business/business";
import { ListRow, SwitchField } from "../../Components";
import { useAction, useShop } from "../../Hooks";
import RowGroup from "./RowGroup";

const BusinessRows = () => {
    const { t } = useTranslation("settings");
    const navigation = useNavigation();
    const shop = useShop();
    const { plan, cashiersKeepBook } = shop.business;
    const setBook = useAction(on => saveBusiness(shop, { cashiersKeepBook: on }));
    const opening = screen => () => navigation.navigate(screen);
    return (
        <RowGroup title={t("groups.business")}>
            <ListRow
                icon="store-outline"
                title={t("details.title")}
                subtitle={t("rows.details")}
                onPress={opening("BusinessDetails")}
            />
            <ListRow
                icon="store-marker-outline"
                hue="teal"
                title={t("team:locations.title")}
                subtitle={t("rows.locations", { count: shop.locations.length })}
                onPress={opening("Locations")}
            />
            <ListRow
                icon="star-outline"
                hue="orange"
                title={t("plan.title")}
                subtitle={t(`plan.names.${plan}`)}
                onPress={opening("Plan")}
            />
            <ListRow
                icon="account-key-outline"
                hue="purple"
                title={t("team:title")}
                subtitle={t("rows.team")}
                onPress={opening("Team")}
            />
            <SwitchField
                label={t("book.label")}
                hint={t("book.hint")}
                value={cashiersKeepBook}
                onChange={setBook.run}
            />
        </RowGroup>
    );
};

export default BusinessRows;
