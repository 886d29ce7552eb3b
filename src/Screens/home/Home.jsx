import { useTranslation } from "react-i18next";
import { getOwnDay, getShopDay } from "../../Api/home";
import { getStockAlerts } from "../../Api/inventory";
import { ErrorState, LocationSwitcher, Notice, Page } from "../../Components";
import { useLocation, useShop, useShopQuery } from "../../Hooks";
import { dismissWaitingAlert, useWaitingAlert } from "../stock/useStockAlerts";
import Balances from "./Balances";
import DayHero from "./DayHero";
import Figures from "./Figures";
import FirstSteps from "./FirstSteps";
import LatestSales from "./LatestSales";
import Shortcuts from "./Shortcuts";
import { useToday } from "./useToday";

const Home = () => {
    const { t } = useTranslation("home");
    const shop = useShop();
    const location = useLocation();
    const today = useToday();
    const office = shop.can("seeReports");
    const known = shop.historyReady && location;
    const day = useShopQuery(known && (office ? getShopDay : getOwnDay), location?.id, today);
    const alerts = useShopQuery(known && getStockAlerts, location?.id);
    const { text: alert } = useWaitingAlert();
    const failed = [day, alerts].find(query => query.error);

    return (
        <Page
            menu
            title={shop.business.name}
            subtitle={shop.locations.length === 1 ? location.name : undefined}
        >
            <LocationSwitcher />
            <Notice hue="orange" text={!location && t("noLocation")} />
            <Notice text={!shop.historyReady && t("stillLoading")} />
            {failed && <ErrorState error={failed.error} onRetry={failed.refetch} />}
            {location && (
                <>
                    <DayHero day={day.data} />
                    <Shortcuts />
                    <Notice
                        hue="orange"
                        text={alert}
                        action={{ title: t("close"), onPress: dismissWaitingAlert }}
                    />
                    <FirstSteps />
                    <Figures day={day.data} alerts={alerts.data} />
                    {office && day.data && <Balances day={day.data} />}
                    {day.data?.latest?.length > 0 && <LatestSales sales={day.data.latest} />}
                </>
            )}
        </Page>
    );
};

export default Home;
