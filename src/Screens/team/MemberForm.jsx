import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { changeMember, inviteMember, removeMember } from "../../Api/business/team";
import { nameMember } from "../../Api/counter/staff";
import { Button, ChoiceField, confirm, Notice, Page, TextField, toast } from "../../Components";
import { useForm, useLocation, useShop } from "../../Hooks";
import { invitation, STAFF_ROLES } from "../../Protocol/signIn";
import { parse } from "../../Rules/fields";
import NeedsConnection from "../settings/NeedsConnection";
import LocationsField from "./LocationsField";

const MemberForm = ({ member, onInvited }) => {
    const { t } = useTranslation("team");
    const shop = useShop();
    const navigation = useNavigation();
    const here = useLocation();
    const {
        id,
        email = "",
        role = "cashier",
        locationIds = here ? [here.id] : [],
        status,
    } = member ?? {};
    const removal = key =>
        t(`removal.${status === "invited" ? status : "active"}.${key}`, { email });

    const saveName = memberId =>
        "name" in form.changed && nameMember(shop, { id: memberId, name: form.changed.name });

    const actions = {
        async invite(values) {
            const invite = parse(invitation, values);
            const sent = await inviteMember(shop, invite);
            await saveName(sent.id);
            onInvited({ ...sent, email: invite.email });
        },
        async save(values) {
            await saveName(id);
            if (form.changed.role || form.changed.locationIds) {
                await changeMember(shop, {
                    id,
                    role: values.role,
                    locationIds: values.locationIds,
                });
            }
            toast(t("saved"));
            navigation.goBack();
        },
        async remove() {
            const sure = await confirm({
                title: removal("title"),
                message: removal("message"),
                confirmLabel: removal("action"),
                danger: true,
            });
            if (!sure) return false;
            await removeMember(shop, id);
            toast(removal("done"));
            return navigation.goBack();
        },
    };
    const form = useForm({
        initial: { name: member?.name ?? "", email, role, locationIds },
        onSubmit: (values, action) => actions[action](values),
    });

    return (
        <Page
            form
            title={t(member ? "member" : "invite.title")}
            footer={
                <Button
                    title={t(member ? "save" : "invite.send")}
                    busy={form.busy}
                    onPress={() => form.submit(member ? "save" : "invite")}
                />
            }
        >
            <NeedsConnection text={t("needsConnection")} />
            <Notice
                hue={member?.expired ? "orange" : undefined}
                text={
                    status === "invited" && t(member.expired ? "invite.expired" : "invite.waiting")
                }
                action={{ title: t("invite.renew"), onPress: () => form.submit("invite") }}
            />
            <TextField
                kind="email"
                required={!member}
                autoFocus={!member}
                disabled={Boolean(member)}
                label={t("email")}
                {...form.field("email")}
            />
            <TextField kind="name" label={t("name")} hint={t("nameHint")} {...form.field("name")} />
            <ChoiceField
                label={t("role")}
                hint={t(`roleHints.${form.values.role}`)}
                options={STAFF_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
                {...form.field("role")}
            />
            <LocationsField label={t("worksAt")} {...form.field("locationIds")} />
            {member && (
                <Button
                    kind="outline"
                    hue="red"
                    icon="account-remove-outline"
                    title={removal("action")}
                    onPress={() => form.submit("remove")}
                />
            )}
        </Page>
    );
};

export default MemberForm;
