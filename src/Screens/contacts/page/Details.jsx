import { useTranslation } from "react-i18next";
import { Card, LabelValue, ListRow, Text } from "../../../Components";
import { useFormat } from "../../../Hooks";
import { DEFAULT_TERMS_DAYS } from "../../../Rules/contacts/ledger";
import { call } from "./reach";

const Details = ({ account }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const { email, address, taxNumber, creditLimit, notes } = account;
    const facts = {
        email,
        address,
        taxNumber,
        creditLimit: Number.isInteger(creditLimit) && format.money(creditLimit),
        termsDays: t("page.terms", { count: account.termsDays ?? DEFAULT_TERMS_DAYS }),
    };
    return (
        <Card title={t("page.details")}>
            {["phone", "phone2"]
                .filter(name => account[name])
                .map(name => (
                    <ListRow
                        key={name}
                        icon="phone-outline"
                        hue="green"
                        title={format.phone(account[name])}
                        subtitle={t(`fields.${name}`)}
                        onPress={() => call(account[name])}
                    />
                ))}
            {Object.entries(facts)
                .filter(([, value]) => value)
                .map(([name, value]) => (
                    <LabelValue key={name} label={t(`fields.${name}`)} value={value} />
                ))}
            {Boolean(notes) && <Text>{notes}</Text>}
        </Card>
    );
};

export default Details;
