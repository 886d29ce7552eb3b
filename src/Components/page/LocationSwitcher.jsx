import { namedOptions } from "../../Config/options";
import { translate } from "../../Config/i18n";
import { useLocation, useShop } from "../../Hooks/useShop";
import { chooseLocation } from "../../stores/session";
import SelectField from "../fields/SelectField";

/** Changes the location that the whole app works at. A member with only one sees nothing. */
const LocationSwitcher = () => {
    const { locations } = useShop();
    const current = useLocation();
    if (locations.length < 2) return null;
    return (
        <SelectField
            hideLabel
            icon="store-marker-outline"
            label={translate("location")}
            options={namedOptions(locations)}
            value={current.id}
            onChange={chooseLocation}
        />
    );
};

export default LocationSwitcher;
