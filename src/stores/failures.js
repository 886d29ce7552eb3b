import { errorText, isStorageFull } from "../Config/errorText";
import i18next from "../Config/i18n";
import { navigationRef } from "./navigation";
import { Refusal } from "../Rules/Refusal";
import { confirm, toast } from "./messages";
import { useSession } from "./session";

const PLAN_CODES = ["productLimit", "locationLimit", "locationReadOnly", "needsPro"];

export const isPlanRefusal = error => PLAN_CODES.includes(error.code);

const promptUpgrade = async reason => {
    const { t } = i18next;
    const title = t("upgrade.title");
    if (!useSession.getState().shop.can("manageBusiness")) {
        await confirm({
            title,
            message: t("upgrade.askOwner", { reason }),
            confirmLabel: t("close"),
            cancelLabel: null,
        });
    } else if (
        await confirm({
            title,
            message: reason,
            confirmLabel: t("upgrade.seePlans"),
            cancelLabel: t("upgrade.notNow"),
        })
    ) {
        navigationRef.navigate("Plan");
    }
};

/** For a screen that has already said what Pro gives, so that the owner is not asked again. */
export const offerUpgrade = reason =>
    useSession.getState().shop.can("manageBusiness")
        ? navigationRef.navigate("Plan")
        : promptUpgrade(reason);

export const showFailure = error => {
    if (!(error instanceof Refusal || isStorageFull(error))) console.error(error);
    if (isPlanRefusal(error)) promptUpgrade(errorText(error));
    else toast(errorText(error), { error: true });
};
