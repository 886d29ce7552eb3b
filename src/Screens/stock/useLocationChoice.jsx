import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "../../Components";
import { namedOptions } from "../../Config/options";
import { useLocation, useShop } from "../../Hooks";
import { chooseLocation } from "../../stores/session";

/** A header `action` that changes the working location, and the `sheet` that it opens. */
export const useLocationChoice = () => {
    const { t } = useTranslation("reports");
    const { locations } = useShop();
    const current = useLocation();
    const [choosing, setChoosing] = useState(false);
    return {
        action: locations.length > 1 && {
            icon: "store-marker-outline",
            label: t("chooseLocation"),
            onPress: () => setChoosing(true),
        },
        sheet: (
            <OptionSheet
                visible={choosing}
                title={t("location")}
                options={namedOptions(locations)}
                value={current.id}
                onChange={chooseLocation}
                onClose={() => setChoosing(false)}
            />
        ),
    };
};
