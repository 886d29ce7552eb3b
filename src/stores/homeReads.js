import { getFirstSteps, getOwnDay, getShopDay } from "../Api/home/home";
import { countForReview, countWithOwner } from "../Api/sync/review";
import { readAhead } from "./readAhead";
import { useSession, workplaceOf } from "./session";

/** The query for the day's figures, once they can be known. */
export const dayReadOf = (shop, location) =>
    shop.historyReady && location && (shop.can("seeReports") ? getShopDay : getOwnDay);

/** Lets Home be drawn once, with its figures. Its stock alerts take long in a large shop, and follow. */
export const readHomeAhead = async shop => {
    if (!shop.ready || !shop.member || shop.counter.isLocked) return;
    const location = workplaceOf(shop, useSession.getState().locationId);
    const reads = [
        [dayReadOf(shop, location), location?.id, shop.today()],
        [shop.historyReady && getFirstSteps],
        [shop.can("manageBusiness") ? countForReview : countWithOwner],
    ].filter(([read]) => read);
    await readAhead(shop, reads);
};
