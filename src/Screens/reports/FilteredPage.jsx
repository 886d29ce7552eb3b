import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Loading, OptionSheet, Page } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useShop } from "../../Hooks";
import { reaches } from "../../Rules/business/roles";
import PeriodRow from "./PeriodRow";

const EVERYWHERE = "all";

/** A page of figures under the period and location of `useBookFilter`. It waits for the history. */
const FilteredPage = ({ filter, allowAll, top, beside, action, children, ...page }) => {
    const { t } = useTranslation("reports");
    const shop = useShop();
    const [choosing, setChoosing] = useState(false);
    // A closed location's figures can still be looked up.
    const locations = shop.allLocations.filter(({ id }) => reaches(shop.member, id));
    const several = locations.length > 1;
    const options = [
        {
            value: EVERYWHERE,
            label: t(
                locations.length < shop.allLocations.length ? "yourLocations" : "allLocations",
            ),
        },
        ...namedOptions(locations),
    ];
    const chosen = filter.locationId ?? EVERYWHERE;
    return (
        <Page
            {...page}
            subtitle={several ? options.find(option => option.value === chosen)?.label : undefined}
            actions={[
                several && {
                    icon: "store-marker-outline",
                    label: t("chooseLocation"),
                    onPress: () => setChoosing(true),
                },
                action,
            ]}
            top={
                <>
                    {top}
                    <PeriodRow value={filter.range} onChange={filter.setRange} allowAll={allowAll}>
                        {beside}
                    </PeriodRow>
                </>
            }
        >
            {shop.historyReady ? children : <Loading text={t("stillLoading")} />}
            <OptionSheet
                visible={choosing}
                title={t("location")}
                options={options}
                value={chosen}
                onChange={id => filter.setLocationId(id === EVERYWHERE ? undefined : id)}
                onClose={() => setChoosing(false)}
            />
        </Page>
    );
};

export default FilteredPage;
