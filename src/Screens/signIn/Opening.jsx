import { useTranslation } from "react-i18next";
import { Button, Loading, Notice, ProgressBar } from "../../Components";
import { useAction, useElapsed } from "../../Hooks";
import { openBusiness, switchBusiness } from "../../stores/signIn";
import { useSession } from "../../stores/session";
import { restoreSession } from "../../stores/startUp";
import AccountFrame from "./AccountFrame";

const LONG_OPENING_MS = 4000;

const Failure = ({ failure, started, businessId }) => {
    const { t } = useTranslation("account");
    const retry = useAction(() => (started ? openBusiness(businessId) : restoreSession()));
    const otherTab = failure.code === "otherTab";
    return (
        <AccountFrame
            icon={otherTab ? "tab" : "alert-circle-outline"}
            hue="orange"
            title={t(otherTab ? "opening.otherTab" : "opening.failed")}
            hint={otherTab ? t("opening.otherTabHint") : failure.message}
        >
            <Button pill title={t("retry")} busy={retry.busy} onPress={retry.run} />
            {started && !otherTab && (
                <Button small kind="text" title={t("back")} onPress={switchBusiness} />
            )}
        </AccountFrame>
    );
};

const FirstSync = ({ shop, status }) => {
    const { t } = useTranslation("account");
    const trouble = status.offline
        ? t("opening.offline")
        : (status.lastError?.message ?? status.lastError);
    return (
        <AccountFrame
            icon="cloud-download-outline"
            title={t("opening.title")}
            hint={t("opening.hint")}
        >
            <ProgressBar label={t("opening.title")} value={status.progress ?? 0} />
            <Notice
                hue="orange"
                text={trouble}
                action={{ title: t("retry"), busy: status.syncing, onPress: () => shop.sync.run() }}
            />
            <Button small kind="text" hue="grey" title={t("cancel")} onPress={switchBusiness} />
        </AccountFrame>
    );
};

/** Stands between choosing a business and its Home. */
const Opening = () => {
    const { t } = useTranslation("account");
    const session = useSession(session => (session.failure || session.shop) && session);
    const isLong = useElapsed(LONG_OPENING_MS, !session);
    if (session?.failure) return <Failure {...session} />;
    if (session) return <FirstSync {...session} />;
    return (
        <AccountFrame title={t("appName")} hint={isLong ? t("opening.long") : undefined}>
            <Loading />
        </AccountFrame>
    );
};

export default Opening;
