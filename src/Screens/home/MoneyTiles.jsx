import { useNavigation } from "@react-navigation/native";
import { Grid, MetricTile } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useFormat, useLocation } from "../../Hooks";

const t = wordsIn("home");

const MoneyTiles = ({ day }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    const { id: locationId } = useLocation();
    const figure = name => ({
        label: t(name),
        value: day ? format.money(day[name]) : t("waiting"),
    });
    return (
        <Grid>
            <MetricTile
                icon="trending-up"
                hue="green"
                {...figure("grossProfit")}
                onPress={() =>
                    navigate("Reports", { report: "profit", preset: "today", locationId })
                }
            />
            <MetricTile
                icon="wallet-outline"
                hue="blue"
                {...figure("cashPosition")}
                onPress={() => navigate("Money", { tab: "cash", locationId })}
            />
        </Grid>
    );
};

export default MoneyTiles;
