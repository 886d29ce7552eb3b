import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_GROUPS, listActivity } from "../../Api/reports/activity";
import { Chips, Notice, offerUpgrade, Page, PagedList } from "../../Components";
import { useDateRange, usePagedQuery, useShop } from "../../Hooks";
import { FREE_LIMITS, isPro } from "../../Rules/business/plans";
import PersonFilter from "../counter/PersonFilter";
import PeriodRow from "../reports/PeriodRow";
import ActivityCard from "./ActivityCard";

const Activity = () => {
    const { t } = useTranslation("activity");
    const shop = useShop();
    const [group, setGroup] = useState("all");
    const [range, setRange] = useDateRange("all");
    const [personId, setPersonId] = useState(null);
    const query = usePagedQuery(listActivity, { group, personId, from: range.from, to: range.to });
    const limit = !isPro(shop.business) && t("freeLimit", { days: FREE_LIMITS.activityDays });
    const options = ["all", ...Object.keys(ACTIVITY_GROUPS)].map(value => ({
        value,
        label: t(`groups.${value}`),
    }));
    return (
        <Page
            title={t("menu.activity.label")}
            scroll={false}
            top={
                <Chips
                    label={t("groups.label")}
                    options={options}
                    value={group}
                    onChange={setGroup}
                />
            }
        >
            <PagedList
                key={group}
                query={query}
                header={
                    <PeriodRow allowAll value={range} onChange={setRange}>
                        <PersonFilter value={personId} onChange={setPersonId} />
                    </PeriodRow>
                }
                renderItem={doc => <ActivityCard doc={doc} />}
                empty={{ icon: "history", title: t("empty"), hint: t("emptyHint") }}
                footer={
                    limit && (
                        <Notice
                            text={limit}
                            action={{
                                title: t("upgrade.title"),
                                onPress: () => offerUpgrade(limit),
                            }}
                        />
                    )
                }
            />
        </Page>
    );
};

export default Activity;
