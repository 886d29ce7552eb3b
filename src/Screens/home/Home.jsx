import { ErrorState, LocationSwitcher, Notice, Page } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { dotted } from "../../Config/phrases";
import { useFormat, useLocation, usePatience, useShop, useShopQuery } from "../../Hooks";
import { flowPairs } from "../../Paper/close";
import { dayReadOf } from "../../stores/homeReads";
import SectionCard from "../counter/closing/SectionCard";
import DeviceNotices from "../settings/DeviceNotices";
import SyncNotices from "../sync/SyncNotices";
import Balances from "./Balances";
import DayHero from "./DayHero";
import FirstSteps from "./FirstSteps";
import LatestSales from "./LatestSales";
import MoneyTiles from "./MoneyTiles";
import Shortages from "./Shortages";
import Shortcuts from "./Shortcuts";
import StockTiles from "./StockTiles";
import { useToday } from "./useToday";
import WaitingAlerts from "./WaitingAlerts";

const t = wordsIn("home");

const Home = () => {
    const shop = useShop();
    const format = useFormat();
    const location = useLocation();
    const today = useToday();
    const office = shop.can("seeReports");
    const day = useShopQuery(dayReadOf(shop, location), location?.id, today);
    if (usePatience(day.isLoading)) return null;

    return (
        <Page
            menu
            title={shop.business.name}
            subtitle={dotted(
                shop.member.staffId && shop.nameOf(shop.member),
                shop.locations.length === 1 && location.name,
            )}
        >
            <DeviceNotices />
            <SyncNotices />
            <LocationSwitcher />
            <Notice hue="orange" text={!location && t("noLocation")} />
            <Notice text={!shop.historyReady && t("stillLoading")} />
            {day.error && <ErrorState error={day.error} onRetry={day.refetch} />}
            {location && (
                <>
                    <DayHero day={day.data} />
                    <Shortcuts />
                    {day.data?.shortages?.length > 0 && <Shortages closes={day.data.shortages} />}
                    <WaitingAlerts />
                    <FirstSteps />
                    {office && <MoneyTiles day={day.data} />}
                    {day.data?.flows?.length > 0 && (
                        <SectionCard
                            title={t("byMethod")}
                            pairs={flowPairs(format, day.data.flows)}
                        />
                    )}
                    <StockTiles today={today} />

                    {office && day.data && <Balances day={day.data} />}
                    {day.data?.latest?.length > 0 && <LatestSales sales={day.data.latest} />}
                </>
            )}
        </Page>
    );
};

export default Home;
