import { useTranslation } from "react-i18next";
import { Notice } from "../../Components";
import { useSession, useWaitingFiles } from "../../stores/session";

/** Why the user is out of their shop, and what still waits to be sent from this device. */
const SessionNotices = () => {
    const { t } = useTranslation("account");
    const notice = useSession(session => session.notice);
    const files = useWaitingFiles();
    return (
        <>
            <Notice text={notice && t(`notices.${notice}`)} />
            {files.map(({ userId, businessId, email, waiting, removed }) => (
                <Notice
                    key={userId + businessId}
                    hue="orange"
                    icon="cloud-upload-outline"
                    text={t("waiting", {
                        count: waiting,
                        email,
                        context: removed ? "removed" : undefined,
                    })}
                />
            ))}
        </>
    );
};

export default SessionNotices;
