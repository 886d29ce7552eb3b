import { useState } from "react";
import { useTranslation } from "react-i18next";
import manifest from "../../../package.json";
import { staffHere } from "../../Api/counter/staff";
import { ListRow, Page, Text } from "../../Components";
import { worksAlone } from "../../Config/people";
import { useShop, useSyncStatus } from "../../Hooks";
import { confirmSignOut, switchBusiness } from "../../stores/signIn";
import { useSession } from "../../stores/session";
import NameSheet from "../counter/NameSheet";
import ServerSheet from "../signIn/ServerSheet";
import BusinessRows from "./BusinessRows";
import PasswordSheet from "./PasswordSheet";
import RowGroup from "./RowGroup";
import Support from "./Support";
import { useExport } from "./useExport";
import { useScreenRows } from "./useScreenRows";
import { useSyncSummary } from "../sync/useSyncSummary";

const REVIEW = [
    ["Review", "clipboard-text-search-outline", "orange", "sync:review.title", "rows.review"],
];
const BOOKS = [
    ["CloseBooks", "book-lock-outline", "purple", "money:books.title", "money:books.row"],
];
const PIN = [["OwnPin", "dialpad", "purple", "counter:ownPin.title", "counter:ownPin.hint"]];

const Settings = ({ navigation }) => {
    const { t } = useTranslation("settings");
    const shop = useShop();
    const rowsTo = useScreenRows();
    const isOwner = shop.can("manageBusiness");
    const me = shop.people.find(({ id }) => id === shop.userId);
    const [naming, setNaming] = useState(false);
    const email = useSession(session => session.user?.email);
    const { offline, lastError } = useSyncStatus();
    const [moving, setMoving] = useState(false);
    const sync = useSyncSummary();
    const exporting = useExport();
    const [changingPassword, setChangingPassword] = useState(false);
    const exportHint = exporting.busy ? "busy" : offline ? "offline" : "hint";

    return (
        <Page title={t("title")}>
            <BusinessRows />
            <RowGroup title={t("groups.data")}>
                <ListRow
                    icon={sync.icon}
                    hue={sync.hue}
                    title={t("sync.title")}
                    subtitle={sync.title}
                    onPress={() => navigation.navigate("SyncStatus")}
                />
                {!worksAlone(shop) && rowsTo(REVIEW)}
                {rowsTo(BOOKS)}
                {isOwner && (
                    <ListRow
                        icon="folder-download-outline"
                        hue="teal"
                        title={t("export.title")}
                        subtitle={t(`export.${exportHint}`)}
                        disabled={exporting.busy}
                        onPress={exporting.run}
                    />
                )}
                {isOwner && (
                    <ListRow
                        icon="delete-outline"
                        hue="red"
                        title={t("deletion.title")}
                        subtitle={t("rows.deletion")}
                        onPress={() => navigation.navigate("DeleteBusiness")}
                    />
                )}
            </RowGroup>
            <RowGroup title={t("groups.account")}>
                {me && (
                    <ListRow
                        icon="account-outline"
                        hue="green"
                        title={t("counter:ownName.title")}
                        subtitle={me.isNamed ? me.name : t("counter:ownName.hint")}
                        onPress={() => setNaming(true)}
                    />
                )}
                {staffHere(shop).length > 0 && rowsTo(PIN)}
                <ListRow
                    icon="lock-outline"
                    hue="indigo"
                    title={t("password.title")}
                    subtitle={t("rows.password", { email })}
                    onPress={() => setChangingPassword(true)}
                />
                <ListRow
                    icon="swap-horizontal"
                    title={t("menu.switchBusiness")}
                    subtitle={t("rows.switchBusiness")}
                    onPress={switchBusiness}
                />
                {lastError && (
                    <ListRow
                        icon="server-network"
                        hue="teal"
                        title={t("account:server.move")}
                        subtitle={t("account:server.moveHint")}
                        onPress={() => setMoving(true)}
                    />
                )}
                <ListRow
                    icon="logout"
                    hue="red"
                    title={t("signOut")}
                    subtitle={t("rows.signOut")}
                    onPress={confirmSignOut}
                />
            </RowGroup>
            <Support />
            <Text variant="caption" tone="muted" align="center">
                {t("version", { version: manifest.version })}
            </Text>
            {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
            {moving && <ServerSheet onClose={() => setMoving(false)} />}
            {naming && <NameSheet person={me} onClose={() => setNaming(false)} />}
        </Page>
    );
};

export default Settings;
