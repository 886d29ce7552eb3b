import { useTranslation } from "react-i18next";
import { listAreas } from "../../../Api/contacts/rounds";
import { Chips, Column, TextField } from "../../../Components";
import { useShopQuery } from "../../../Hooks";
import { areaKey } from "../../../Rules/contacts/searchText";

const MOST_SUGGESTED = 6;

/** Suggests the areas in use, so that one round is not split by a second spelling. */
const AreaField = ({ kind, ...field }) => {
    const { t } = useTranslation("contacts");
    const { data: areas = [] } = useShopQuery(listAreas, kind);
    const typed = areaKey(field.value) ?? "";
    const suggested = areas
        .filter(area => areaKey(area).includes(typed) && areaKey(area) !== typed)
        .slice(0, MOST_SUGGESTED);
    return (
        <Column gap="xs">
            <TextField kind="name" label={t("fields.area")} {...field} />
            {suggested.length > 0 && (
                <Chips
                    wrap
                    label={t("form.areas")}
                    options={suggested.map(area => ({ value: area, label: area }))}
                    onChange={field.onChange}
                />
            )}
        </Column>
    );
};

export default AreaField;
