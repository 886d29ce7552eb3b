import { getFirstSteps, getOwnDay, getShopDay } from "../../Api/home/home";
import { countForReview, countWithOwner } from "../../Api/sync/review";

/** The query for the day's figures, once they can be known. */
export const dayReadOf = (shop, location) =>
    shop.historyReady && location && (shop.can("seeReports") ? getShopDay : getOwnDay);

/** What Home reads as it opens, but for the stock alerts, which take long in a large shop. */
export const homeReads = (shop, location) =>
    [
        [dayReadOf(shop, location), location?.id, shop.today()],
        [shop.historyReady && getFirstSteps],
        [shop.can("manageBusiness") ? countForReview : countWithOwner],
    ].filter(([read]) => read);
