import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, Field } from "../../Components";
import { useShop } from "../../Hooks";

/**
 * An archived location is listed only for someone who already has it, since they see its past. With
 * nothing to choose between, it draws nothing.
 */
const LocationsField = ({ value, onChange, ...field }) => {
    const { t } = useTranslation("team");
    const { allLocations } = useShop();
    const [held] = useState(value);
    const choices = allLocations.filter(({ id, archived }) => !archived || held.includes(id));
    if (choices.length === 1 && held.includes(choices[0].id) && !field.error) return null;
    return (
        <Field {...field}>
            {choices.map(({ id, name, archived }) => (
                <CheckRow
                    key={id}
                    title={name}
                    subtitle={archived && t("locations.archived")}
                    value={value.includes(id)}
                    onChange={on => onChange(on ? [...value, id] : value.filter(one => one !== id))}
                />
            ))}
        </Field>
    );
};

export default LocationsField;
