import { useTranslation } from "react-i18next";
import { Card, LabelValue, ListRow, Text } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useFormat, useShop } from "../../../Hooks";
import { DEFAULT_TERMS_DAYS } from "../../../Rules/contacts/ledger";
import { call, email } from "./reach";

const Details = ({ account, merged }) => {
    const { t } = useTranslation("contacts");
    const format = useFormat();
    const { business } = useShop();
    const { person, address, taxNumber, creditLimit, remindedAt, notes } = account;
    const facts = {
        person,
        address,
        taxNumber,
        levelId: business.priceLevels?.find(level => level.id === account.levelId)?.name,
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
            {Boolean(account.email) && (
                <ListRow
                    icon="email-outline"
                    hue="purple"
                    title={account.email}
                    subtitle={t("fields.email")}
                    onPress={() => email(account.email)}
                />
            )}
            {Object.entries(facts)
                .filter(([, value]) => value)
                .map(([name, value]) => (
                    <LabelValue key={name} label={t(`fields.${name}`)} value={value} />
                ))}
            {merged.map(({ id, name, phone }) => (
                <LabelValue
                    key={id}
                    label={t("page.alsoKnown")}
                    value={dotted(name, format.phone(phone))}
                />
            ))}
            {Boolean(remindedAt) && (
                <LabelValue label={t("page.reminded")} value={format.dateTime(remindedAt)} />
            )}
            {Boolean(notes) && <Text>{notes}</Text>}
        </Card>
    );
};

export default Details;
