import { useTranslation } from "react-i18next";
import { listMembers } from "../../Api/business/team";
import { Button, Page, PagedList, Text, TransactionCard } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useShop, useShopQuery } from "../../Hooks";
import NeedsConnection from "../settings/NeedsConnection";

const ROLE_HUES = { owner: "blue", manager: "purple", cashier: "green", accountant: "teal" };

const Team = ({ navigation }) => {
    const { t } = useTranslation("team");
    const shop = useShop();
    const query = useShopQuery(listMembers);

    const renderMember = ({ id, name, email, role, status, expired, locationIds }) => {
        const isOwner = role === "owner";
        const places = shop.locations.filter(location => locationIds.includes(location.id));
        const roleName = t(`roles.${role}`);
        return (
            <TransactionCard
                avatar
                icon={null}
                hue={ROLE_HUES[role]}
                title={name ?? email}
                subtitle={dotted(
                    name && email,
                    shop.allLocations.length > 1 &&
                        (isOwner ? t("everywhere") : places.map(place => place.name).join(", ")),
                )}
                pills={[
                    {
                        text: isOwner ? t("you", { role: roleName }) : roleName,
                        hue: ROLE_HUES[role],
                    },
                    status === "invited" &&
                        (expired
                            ? { text: t("inviteExpired"), hue: "red" }
                            : { text: t("invited"), hue: "orange" }),
                    !isOwner && places.length === 0 && { text: t("nowhere"), hue: "red" },
                ]}
                onPress={isOwner ? undefined : () => navigation.navigate("MemberEdit", { id })}
            />
        );
    };

    return (
        <Page
            title={t("title")}
            scroll={false}
            footer={
                <Button
                    icon="account-plus-outline"
                    title={t("invite.title")}
                    onPress={() => navigation.navigate("MemberEdit")}
                />
            }
        >
            <PagedList
                query={query}
                items={query.data ?? []}
                renderItem={renderMember}
                header={
                    <TransactionCard
                        icon="dialpad"
                        hue="teal"
                        title={t("staff")}
                        subtitle={t("staffHint")}
                        onPress={() => navigation.navigate("Staff")}
                    />
                }
                footer={
                    <>
                        <NeedsConnection text={t("needsConnection")} />
                        {query.data?.length === 1 && (
                            <Text tone="muted" align="center">
                                {t("alone")}
                            </Text>
                        )}
                    </>
                }
            />
        </Page>
    );
};

export default Team;
