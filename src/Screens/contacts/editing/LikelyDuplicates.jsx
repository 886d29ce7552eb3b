import { useTranslation } from "react-i18next";
import { findLookalikes } from "../../../Api/contacts/duplicates";
import { ListRow, Notice } from "../../../Components";
import { useFormat, useShop, useSteadyQuery } from "../../../Hooks";
import { describeContact } from "../describeContact";

const LikelyDuplicates = ({ id, kind, values: { name, phone, phone2 }, onPick }) => {
    const { t } = useTranslation("contacts");
    const shop = useShop();
    const format = useFormat();
    const { data } = useSteadyQuery(findLookalikes, { id, kind, name, phone, phone2 });
    if (!data?.length) return null;
    return (
        <>
            <Notice hue="orange" text={t(`${kind}.lookalike`)} />
            {data.map(contact => (
                <ListRow
                    key={contact.id}
                    {...describeContact(shop, format, contact)}
                    onPress={() => onPick(contact)}
                />
            ))}
        </>
    );
};

export default LikelyDuplicates;
