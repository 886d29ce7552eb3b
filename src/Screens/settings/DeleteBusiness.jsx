import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestDeletion } from "../../Api/business/business";
import { Button, Card, confirm, Notice, Page, Text, TextField } from "../../Components";
import { useAction, useShop } from "../../Hooks";
import { fold } from "../../Rules/search";
import { leaveDeletedBusiness } from "../../stores/signIn";
import NeedsConnection from "./NeedsConnection";
import { useExport } from "./useExport";

const DeleteBusiness = () => {
    const { t } = useTranslation("settings");
    const shop = useShop();
    const { name } = shop.business;
    const exporting = useExport();
    const [typed, setTyped] = useState("");
    const deleting = useAction(async () => {
        const sure = await confirm({
            title: t("deletion.sure", { name }),
            message: t("deletion.sureMessage"),
            confirmLabel: t("deletion.action"),
            danger: true,
        });
        if (!sure) return;
        await requestDeletion(shop);
        await leaveDeletedBusiness();
    });

    return (
        <Page title={t("deletion.title")}>
            <NeedsConnection text={t("deletion.needsConnection")} />
            <Notice
                hue="red"
                title={t("deletion.warningTitle")}
                text={t("deletion.warning", { name })}
            />
            <Card title={t("deletion.exportTitle")}>
                <Text tone="muted">{t("deletion.exportHint")}</Text>
                <Button
                    kind="tint"
                    icon="folder-download-outline"
                    title={t("export.title")}
                    busy={exporting.busy}
                    onPress={exporting.run}
                />
            </Card>
            <Card title={t("deletion.confirmTitle")}>
                <TextField
                    kind="name"
                    label={t("deletion.typeName")}
                    hint={name}
                    value={typed}
                    onChange={setTyped}
                />
                <Button
                    hue="red"
                    title={t("deletion.title")}
                    disabled={exporting.busy || fold(typed.trim()) !== fold(name)}
                    busy={deleting.busy}
                    onPress={deleting.run}
                />
            </Card>
        </Page>
    );
};

export default DeleteBusiness;
