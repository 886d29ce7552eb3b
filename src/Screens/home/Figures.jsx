import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Column, Grid, MetricTile } from "../../Components";
import { useFormat, useLocation, useShop } from "../../Hooks";

// A longer amount would break across lines in half of a small phone's width.
const HALF_WIDTH_CHARACTERS = 14;

const Figures = ({ day, alerts }) => {
    const { t } = useTranslation("home");
    const { navigate } = useNavigation();
    const format = useFormat();
    const office = useShop().can("seeReports");
    const { id: locationId } = useLocation();
    const [profit, cash] = ["grossProfit", "cashPosition"].map(name =>
        office && day ? format.money(day[name]) : t("waiting"),
    );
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
        <Column>
            {office && (
                <Grid
                    columns={Math.max(profit.length, cash.length) > HALF_WIDTH_CHARACTERS ? 1 : 2}
                >
                    <MetricTile
                        icon="trending-up"
                        hue="green"
                        label={t("grossProfit")}
                        value={profit}
                        onPress={() =>
                            navigate("Reports", { report: "profit", preset: "today", locationId })
                        }
                    />
                    <MetricTile
                        icon="wallet-outline"
                        hue="blue"
                        label={t("cashPosition")}
                        value={cash}
                        onPress={() => navigate("Money", { tab: "cash", locationId })}
                    />
                </Grid>
            )}
            <Grid>
                {stockTile("low", "package-variant", "orange")}
                {stockTile("expiring", "calendar-alert", "red")}
            </Grid>
        </Column>
    );
};

export default Figures;
