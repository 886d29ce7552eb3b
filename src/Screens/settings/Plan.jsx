import { useTranslation } from "react-i18next";
import { getPlanUsage } from "../../Api/business/business";
import { Button, confirm, Notice, Page, ProgressBar, Text, toast } from "../../Components";
import { useAction, useFormat, useShop, useShopQuery } from "../../Hooks";
import { FREE_LIMITS } from "../../Rules/business/plans";
import { chooseLocation } from "../../stores/session";
import NeedsConnection from "./NeedsConnection";
import PlanCard from "./PlanCard";
import Support from "./Support";
import { useBilling } from "./useBilling";

const Plan = () => {
    const { t } = useTranslation("settings");
    const shop = useShop();
    const format = useFormat();
    const { billing, plan } = useBilling();
    const used = useShopQuery(getPlanUsage).data?.products ?? 0;
    const usage = { used: format.count(used), limit: FREE_LIMITS.products };

    const mayDowngrade = async () => {
        const { products, locations } = await getPlanUsage(shop);
        const names = locations.filter(one => one.readOnly).map(one => one.name);
        const effects = [
            t("plan.downgrade.kept", { days: FREE_LIMITS.activityDays }),
            products >= FREE_LIMITS.products && t("plan.downgrade.products", usage),
            names.length > 0 &&
                t("plan.downgrade.locations", { count: names.length, names: names.join(", ") }),
        ];
        return confirm({
            title: t("plan.downgrade.title"),
            message: effects.filter(Boolean).join("\n\n"),
            confirmLabel: t("plan.choose.free"),
            danger: true,
        });
    };
    const choose = useAction(async next => {
        if (next === "free" && !(await mayDowngrade())) return;
        toast(t(`plan.now.${await billing.purchase(next)}`));
        // The oldest location is the one that stays writable.
        if (next === "free") await chooseLocation(shop.locations[0].id);
    });
    const restore = useAction(async () => toast(t(`plan.now.${await billing.restore()}`)));
    const choice = next => ({
        title: t(`plan.choose.${next}`),
        busy: choose.busy,
        onPress: () => choose.run(next),
    });

    return (
        <Page
            title={t("plan.title")}
            footer={plan === "free" && <Button icon="star" {...choice("pro")} />}
        >
            <NeedsConnection text={t("plan.needsConnection")} />
            <Notice text={!billing.takesPayment && t("plan.noPayment")} />
            <PlanCard plan="pro" isCurrent={plan === "pro"} />
            <PlanCard plan="free" isCurrent={plan === "free"}>
                {plan === "free" ? (
                    <>
                        <ProgressBar
                            label={t("plan.usage", usage)}
                            value={Math.min(1, used / FREE_LIMITS.products)}
                            hue={used < FREE_LIMITS.products ? "blue" : "orange"}
                        />
                        <Text variant="caption">{t("plan.usage", usage)}</Text>
                    </>
                ) : (
                    <Button kind="outline" {...choice("free")} />
                )}
            </PlanCard>
            <Support />
            <Button
                small
                kind="text"
                title={t("plan.restore")}
                busy={restore.busy}
                onPress={restore.run}
            />
        </Page>
    );
};

export default Plan;
