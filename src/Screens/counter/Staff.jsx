import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, ListRow, Notice, Page } from "../../Components";
import { useShop } from "../../Hooks";
import StaffSheet from "./StaffSheet";

const Staff = () => {
    const { t } = useTranslation("counter", { keyPrefix: "staff" });
    const [editing, setEditing] = useState(null);
    const staff = useShop()
        .people.filter(person => person.isStaff)
        .sort((a, b) => a.gone - b.gone);
    return (
        <Page
            title={t("title")}
            footer={<Button icon="plus" title={t("add")} onPress={() => setEditing({})} />}
        >
            {staff.length === 0 ? (
                <EmptyState icon="dialpad" title={t("empty")} hint={t("emptyHint")} />
            ) : (
                <Notice icon="lock-outline" text={t("howTo")} />
            )}
            {staff.map(person => (
                <Card key={person.id} onPress={() => setEditing(person)}>
                    <ListRow
                        avatar
                        chevron
                        hue={person.gone ? "grey" : "blue"}
                        title={person.name}
                        subtitle={person.gone && t("removed")}
                    />
                </Card>
            ))}
            {editing && <StaffSheet person={editing} onClose={() => setEditing(null)} />}
        </Page>
    );
};

export default Staff;
