import { memo } from "react";
import { Hero, Notice } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useFormat, useShop } from "../../../Hooks";

const t = wordsIn("contacts");

const OwedHero = ({ kind, area, totals }) => {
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
