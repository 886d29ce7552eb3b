import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { getStockAlerts } from "../../Api/stock/inventory";
import { ErrorState, Grid, MetricTile } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useFormat, useLocation, useShop, useShopQuery } from "../../Hooks";

const t = wordsIn("home");

const StockTiles = ({ today }) => {
    const { navigate } = useNavigation();
    const format = useFormat();
    const { historyReady } = useShop();
    const { data, error, refetch } = useShopQuery(
        historyReady && getStockAlerts,
        useLocation().id,
        today,
    );
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    const tile = filter => ({
        label: t(filter),
        value: data ? format.count(data[filter]) : t("waiting"),
        onPress: () => navigate("Inventory", { filter }),
    });
    return (
        <Grid>
            <MetricTile icon="package-variant" hue="orange" {...tile("low")} />
            <MetricTile icon="calendar-alert" hue="red" {...tile("expiring")} />
        </Grid>
    );
};

export default memo(StockTiles);
