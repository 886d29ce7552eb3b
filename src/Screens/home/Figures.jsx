import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Grid, MetricTile } from "../../Components";
import { useFormat, useLocation, useShop } from "../../Hooks";

const Figures = ({ day, alerts }) => {
    const { t } = useTranslation("home");
    const { navigate } = useNavigation();
    const format = useFormat();
    const office = useShop().can("seeReports");
    const { id: locationId } = useLocation();
    const money = name => (day ? format.money(day[name]) : t("waiting"));
    const stockTile = (filter, icon, hue) => (
        <MetricTile
            icon={icon}
            hue={hue}
            label={t(filter)}
            value={alerts ? format.count(alerts[filter]) : t("waiting")}
            onPress={() => navigate("Inventory", { filter })}
        />
    );
    return (
        <Grid>
            {office && (
                <MetricTile
                    icon="trending-up"
                    hue="green"
                    label={t("grossProfit")}
                    value={money("grossProfit")}
                    onPress={() =>
                        navigate("Reports", { report: "profit", preset: "today", locationId })
                    }
                />
            )}
            {office && (
                <MetricTile
                    icon="wallet-outline"
                    hue="blue"
                    label={t("cashPosition")}
                    value={money("cashPosition")}
                    onPress={() => navigate("Money", { tab: "cash", locationId })}
                />
            )}
            {stockTile("low", "package-variant", "orange")}
            {stockTile("expiring", "calendar-alert", "red")}
        </Grid>
    );
};

export default Figures;
