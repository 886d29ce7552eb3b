import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Hero, Notice } from "../../../Components";
import { useFormat, useShop } from "../../../Hooks";

const OwedHero = ({ kind, area, totals }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    if (!useShop().historyReady) return <Notice text={t("stillLoading")} />;
    const figure = (label, amount) => ({ label, value: totals ? format.money(amount) : "…" });
    return (
        <Hero
            figures={[
                figure(t(`${kind}.${area ? "owedIn" : "owed"}`, { area }), totals?.owed),
                figure(t("overdue"), totals?.overdue),
            ]}
        />
    );
};

export default memo(OwedHero);
