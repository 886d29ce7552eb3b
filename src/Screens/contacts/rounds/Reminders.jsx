import { useState } from "react";
import { useTranslation } from "react-i18next";
import { nextToRemind } from "../../../Api/contacts/rounds";
import { Button, EmptyState, Loaded, Page } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useShop, useShopQuery } from "../../../Hooks";
import ContactCard from "../list/ContactCard";
import Reminder from "./Reminder";

/** Goes down the overdue list. Sending one reminder brings up the next customer. */
const Reminders = ({ navigation, route }) => {
    const { area } = route.params ?? {};
    const { t } = useTranslation("contacts");
    const { historyReady } = useShop();
    const [skipped, setSkipped] = useState([]);
    const query = useShopQuery(historyReady && nextToRemind, { area, skipped });
    const { next, left } = query.data ?? {};
    const footer = next ? (
        <Button
            kind="outline"
            title={t("reminder.skip")}
            onPress={() => setSkipped([...skipped, next.id])}
        />
    ) : (
        <Button title={t("done")} onPress={navigation.goBack} />
    );
    return (
        <Page
            form
            title={t("reminder.all")}
            subtitle={dotted(area, next && t("reminder.left", { count: left }))}
            footer={query.data && footer}
        >
            <Loaded query={query}>
                {() =>
                    next ? (
                        <>
                            <ContactCard contact={next} />
                            <Reminder key={next.id} debt={next} />
                        </>
                    ) : (
                        <EmptyState
                            icon="check-circle-outline"
                            hue="green"
                            title={t("reminder.finished")}
                            hint={t("reminder.finishedHint")}
                        />
                    )
                }
            </Loaded>
        </Page>
    );
};

export default Reminders;
