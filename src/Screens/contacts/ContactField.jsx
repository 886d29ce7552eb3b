import { useState } from "react";
import { getContact } from "../../Api/contacts/contacts";
import { PickerField } from "../../Components";
import { useFormat, useShop, useShopQuery } from "../../Hooks";
import ContactPicker from "./ContactPicker";
import { balanceOf } from "./describeContact";

const ContactField = ({ kind, value, onChange, ...field }) => {
    const shop = useShop();
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const { data: contact } = useShopQuery(value && getContact, value);
    return (
        <>
            <PickerField
                icon={kind === "supplier" ? "truck-outline" : "account-outline"}
                text={contact?.name}
                detail={contact && balanceOf(shop, format, contact).text}
                onPress={() => setOpen(true)}
                onClear={field.required ? undefined : () => onChange(null)}
                {...field}
            />
            <ContactPicker
                visible={open}
                kind={kind}
                selectedId={value}
                onPick={picked => onChange(picked.id)}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default ContactField;
