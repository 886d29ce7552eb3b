import { useTranslation } from "react-i18next";
import { saveLocation } from "../../Api/business/business";
import { insistFixed } from "../../Api/sync/fixing";
import { Button, confirm, FieldSheet, Row } from "../../Components";
import { useForm, useLocation, useShop } from "../../Hooks";
import { chooseLocation } from "../../stores/session";

/** Adds a location, or renames, archives, restores or switches to the given one. */
const LocationSheet = ({ location: { id, name = "", archived }, onClose }) => {
    const { t } = useTranslation("team");
    const shop = useShop();
    const here = useLocation();
    const mayArchive = () =>
        confirm({
            title: t("locations.archiveTitle", { name }),
            message: t("locations.archiveMessage"),
            confirmLabel: t("locations.archive"),
            danger: true,
        });
    const form = useForm({
        initial: { name },
        guard: false,
        onSubmit: async (values, { workHere, ...changes } = {}) => {
            if (changes.archived && !(await mayArchive())) return false;
            const saved = await saveLocation(shop, { id, ...values, ...changes });
            await insistFixed(shop, "location", saved.id);
            if (workHere) await chooseLocation(id);
            return onClose();
        },
    });

    return (
        <FieldSheet
            form={form}
            title={id ? name : t("locations.add")}
            field={{ required: true, autoFocus: !id, label: t("locations.name") }}
            onClose={onClose}
        >
            <Row>
                {Boolean(id) && !archived && id !== here?.id && (
                    <Button
                        grow
                        small
                        kind="tint"
                        icon="map-marker-check-outline"
                        title={t("locations.workHere")}
                        onPress={() => form.submit({ workHere: true })}
                    />
                )}
                {Boolean(id) && (archived || shop.locations.length > 1) && (
                    <Button
                        grow
                        small
                        kind="tint"
                        hue={archived ? "blue" : "red"}
                        icon={archived ? "restore" : "archive-outline"}
                        title={t(archived ? "locations.restore" : "locations.archive")}
                        onPress={() => form.submit({ archived: !archived })}
                    />
                )}
            </Row>
        </FieldSheet>
    );
};

export default LocationSheet;
