import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { listOutbox, retryRefused, syncNow } from "../../Api/sync/outbox";
import { Button, Card, Column, ListRow, Notice, Page, PagedList, Text } from "../../Components";
import { errorText } from "../../Config/errorText";
import { useAction, useFormat, usePagedQuery, useShop, useSyncStatus } from "../../Hooks";
import OutboxCard from "./OutboxCard";
import SyncNotices from "./SyncNotices";
import { useSyncSummary } from "./useSyncSummary";

const SyncStatus = () => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const format = useFormat();
    const { syncing, offline, refused, lastSyncedAt, lastError, access } = useSyncStatus();
    const query = usePagedQuery(listOutbox);
    const { refetch } = query;
    const sync = useAction(() => syncNow(shop));
    const retryAll = useAction(() => retryRefused(shop));
    // A failed try changes no record, so nothing else would refresh its count and its error.
    useEffect(() => {
        if (!syncing) refetch();
    }, [syncing, lastError, refetch]);

    const summary = (
        <Card>
            <ListRow
                {...useSyncSummary()}
                subtitle={
                    lastSyncedAt
                        ? t("sync.last", { when: format.dateTime(lastSyncedAt) })
                        : t("sync.never")
                }
            />
            <Notice
                hue="orange"
                text={lastError && !offline && access === "ok" && errorText(lastError)}
            />
            {refused > 0 && (
                <Text variant="caption" tone="muted">
                    {t("sync.refusedHint")}
                </Text>
            )}
            {refused > 1 && shop.can("useSettings") && (
                <Button small kind="tint" title={t("sync.retryAll")} onPress={retryAll.run} />
            )}
        </Card>
    );

    return (
        <Page
            title={t("sync.title")}
            scroll={false}
            footer={
                <Button icon="sync" title={t("sync.now")} busy={sync.busy} onPress={sync.run} />
            }
        >
            <PagedList
                query={query}
                header={
                    <Column>
                        {summary}
                        <SyncNotices />
                    </Column>
                }
                empty={{ icon: "inbox-outline", title: t("sync.empty"), hint: t("sync.emptyHint") }}
                renderItem={item => <OutboxCard item={item} />}
            />
        </Page>
    );
};

export default SyncStatus;
