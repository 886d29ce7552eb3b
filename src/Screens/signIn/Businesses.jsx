import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { acceptInvite } from "../../Api/signIn/users";
import { Button, Card, Column, ErrorState, ListRow, Loading } from "../../Components";
import { useAction } from "../../Hooks";
import { confirmSignOut, joinBusiness, openBusiness, refreshAccount } from "../../stores/signIn";
import { isFileOf, isLockedFor, useSession } from "../../stores/session";
import AccountFrame from "./AccountFrame";
import CreateBusiness from "./CreateBusiness";
import LockedShop from "./LockedShop";
import PasteLink from "./PasteLink";
import ProveAddress from "./ProveAddress";
import SessionNotices from "./SessionNotices";

const Choices = ({ invites = [], businesses }) => {
    const { t } = useTranslation("account");
    const accept = useAction(inviteId =>
        joinBusiness(client => acceptInvite(client, { inviteId })),
    );
    return (
        <>
            {invites.map(({ id, businessName, role }) => (
                <Card key={id} selected>
                    <ListRow
                        gradient
                        icon="email-open-outline"
                        title={businessName}
                        subtitle={t("businesses.invited", { role: t(`roles.${role}`) })}
                    />
                    <Button
                        title={t("businesses.accept")}
                        busy={accept.busy}
                        onPress={() => accept.run(id)}
                    />
                </Card>
            ))}
            {businesses.map(({ id, name, role }) => (
                <Card key={id} onPress={() => openBusiness(id)}>
                    <ListRow chevron title={name} subtitle={t(`roles.${role}`)} />
                </Card>
            ))}
        </>
    );
};

/** Where a signed-in user with no shop open chooses one, accepts an invite or creates a business. */
const Businesses = () => {
    const { t } = useTranslation("account");
    const { user, account, files } = useSession();
    const { error, refetch } = useQuery({
        queryKey: ["account", user.id],
        queryFn: refreshAccount,
    });
    const [wantsNew, setWantsNew] = useState(false);
    const isInvited = Boolean(account?.hasUnprovenInvite);
    // A business on this device opens with no answer from the server, and also if the server has lost it.
    const known = account?.businesses ?? [];
    const here = Object.values(files).filter(file => file.name && !file.removed);
    const locked = here.filter(file => isLockedFor(user, file));
    const onlyHere = here
        .filter(file => isFileOf(user, file))
        .filter(file => !known.some(({ id }) => id === file.businessId))
        .map(file => ({ ...file, id: file.businessId }));
    const businesses = [...known, ...onlyHere];
    const hasChoices =
        isInvited || businesses.length + locked.length > 0 || account?.invites.length > 0;
    const creating = wantsNew || (Boolean(account) && !hasChoices);

    return (
        <AccountFrame
            title={t(
                creating ? "create.title" : isInvited ? "link.inviteTitle" : "businesses.title",
            )}
            hint={t("signedInAs", { email: user.email })}
        >
            <SessionNotices />
            {!account &&
                (error ? (
                    <ErrorState error={error} onRetry={refetch} />
                ) : (
                    !hasChoices && <Loading />
                ))}
            {isInvited && !creating && <ProveAddress email={user.email} />}
            {creating ? (
                <CreateBusiness />
            ) : (
                <Choices invites={account?.invites} businesses={businesses} />
            )}
            {!creating && locked.map(file => <LockedShop key={file.businessId} file={file} />)}
            <Column gap="xxs">
                {hasChoices && (
                    <Button
                        pill
                        kind="outline"
                        title={t(wantsNew ? "back" : "businesses.create")}
                        onPress={() => setWantsNew(!wantsNew)}
                    />
                )}
                {!isInvited && <PasteLink title={t("create.invited")} />}
                <Button
                    small
                    kind="text"
                    hue="grey"
                    title={t("signOut")}
                    onPress={confirmSignOut}
                />
            </Column>
        </AccountFrame>
    );
};

export default Businesses;
