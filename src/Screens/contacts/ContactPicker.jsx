import { useState } from "react";
import { useTranslation } from "react-i18next";
import { searchContacts } from "../../Api/contacts/contacts";
import { PickerSheet } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { describeContact, mayAdd } from "./describeContact";
import QuickAdd from "./editing/QuickAdd";

const ContactPicker = ({ visible, kind, selectedId, title, canAdd = true, onPick, onClose }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const [typed, setTyped] = useState(null);
    const pickNew = contact => {
        setTyped(null);
        onClose();
        onPick(contact);
    };
    return (
        <PickerSheet
            visible={visible}
            title={title ?? t(`${kind}.choose`)}
            search={searchContacts}
            params={{ kind }}
            describe={contact => describeContact(shop, format, contact)}
            selectedId={selectedId}
            onPick={onPick}
            onClose={onClose}
            onAdd={canAdd && mayAdd(shop, kind) ? setTyped : undefined}
            addLabel={t(`${kind}.add`)}
            empty={{ icon: "account-group-outline", title: t(`${kind}.none`) }}
        >
            {typed !== null && (
                <QuickAdd
                    kind={kind}
                    typed={typed}
                    onDone={pickNew}
                    onClose={() => setTyped(null)}
                />
            )}
        </PickerSheet>
    );
};

export default ContactPicker;
