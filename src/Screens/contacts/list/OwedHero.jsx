import { memo } from "react";
import { useTranslation } from "react-i18next";
import { getOwed } from "../../../Api/contacts/ledger";
import { Hero, Notice } from "../../../Components";
import { useFormat, useShop, useShopQuery } from "../../../Hooks";

const OwedHero = ({ kind }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const { data: totals } = useShopQuery(getOwed, kind);
    if (!useShop().historyReady) return <Notice text={t("stillLoading")} />;
    const figure = (label, amount) => ({ label, value: totals ? format.money(amount) : "…" });
    return (
        <Hero
            figures={[
                figure(t(`${kind}.owed`), totals?.owed),
                figure(t("overdue"), totals?.overdue),
            ]}
        />
    );
};

export default memo(OwedHero);
