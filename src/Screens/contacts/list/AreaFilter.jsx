import { useState } from "react";
import { listAreas } from "../../../Api/contacts/rounds";
import { Button, OptionSheet } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { useShopQuery } from "../../../Hooks";

const t = wordsIn("contacts");

/** Chooses one of the areas in use, or null for all. A shop that uses none does not see it. */
const AreaFilter = ({ kind, value, onChange }) => {
    const [open, setOpen] = useState(false);
    const { data: areas = [] } = useShopQuery(listAreas, kind);
    if (areas.length === 0 && !value) return null;
    return (
        <>
            <Button
                small
                kind={value ? "solid" : "tint"}
                title={t("fields.area")}
                onPress={() => setOpen(true)}
            />
            <OptionSheet
                visible={open}
                title={t("fields.area")}
                options={[
                    { value: null, label: t("list.allAreas") },
                    ...areas.map(area => ({ value: area, label: area })),
                ]}
                value={value}
                onChange={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default AreaFilter;
