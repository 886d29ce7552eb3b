import { useTranslation } from "react-i18next";
import { nameMember } from "../../Api/counter/staff";
import { FieldSheet } from "../../Components";
import { useForm, useShop } from "../../Hooks";

/** A member names themselves. `person` is their entry in `shop.people`. */
const NameSheet = ({ person: { rowId, name, isNamed }, onClose }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const form = useForm({
        initial: { name: isNamed ? name : "" },
        guard: false,
        onSubmit: values => nameMember(shop, { id: rowId, ...values }).then(onClose),
    });
    return (
        <FieldSheet
            form={form}
            title={t("ownName.title")}
            field={{ label: t("staff.name"), hint: t("ownName.hint") }}
            onClose={onClose}
        />
    );
};

export default NameSheet;
