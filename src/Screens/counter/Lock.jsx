import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { staffHere } from "../../Api/counter/staff";
import { checkServer } from "../../Api/signIn/users";
import { Button, Card, confirm, ListRow, Page, Sheet, Text } from "../../Components";
import { useAction, useShop } from "../../Hooks";
import { dismissToast } from "../../stores/messages";
import { signOut } from "../../stores/signIn";
import PinPad from "./PinPad";

const PinSheet = ({ person: { staffId, name }, onClose }) => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const forgot = useAction(async () => {
        const title = t("lock.forgot");
        if (staffId) return confirm({ title, message: t("lock.askOwner"), cancelLabel: null });
        const question = { title, message: t("lock.signInAgain"), confirmLabel: t("signOut") };
        if (!(await confirm({ ...question, danger: true }))) return false;
        // Signing out with no connection would leave nobody able to sell.
        await checkServer(shop.client);
        return signOut();
    });
    return (
        <Sheet title={t("lock.pinOf", { name })} onClose={onClose}>
            <PinPad onEnter={pin => shop.counter.unlock({ staffId, pin })} />
            <Button
                small
                kind="text"
                title={t("lock.forgot")}
                busy={forgot.busy}
                onPress={forgot.run}
            />
        </Sheet>
    );
};

/** The only screen of a locked shop. */
const Lock = () => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const [chosen, setChosen] = useState(null);
    useEffect(() => void dismissToast(), []);
    const people = [
        ...staffHere(shop).map(({ id, name }) => ({ staffId: id, name })),
        { staffId: null, name: shop.nameOf({ userId: shop.userId }) ?? t("lock.member") },
    ];
    return (
        <Page bare title={shop.business.name}>
            <Text role="heading" aria-level={2} variant="title" align="center">
                {t("lock.title")}
            </Text>
            {people.map(person => (
                <Card key={person.staffId} label={person.name} onPress={() => setChosen(person)}>
                    <ListRow
                        chevron
                        icon={person.staffId ? "account-outline" : "account-key-outline"}
                        hue={person.staffId ? "blue" : "purple"}
                        title={person.name}
                    />
                </Card>
            ))}
            {chosen && <PinSheet person={chosen} onClose={() => setChosen(null)} />}
        </Page>
    );
};

export default Lock;
