import { useEffect, useState } from "react";
import { Notice } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { isStorageKept, onUpdate } from "../../Device/installation";
import { useShopQuery, useSyncStatus } from "../../Hooks";
import { noteFile, useSession } from "../../stores/session";

const t = wordsIn("settings", "device");

const isHoldingUnsent = ({ pending, lastError }) => pending > 0 && Boolean(lastError);

/** What Home says about this device: a repair, a waiting update, and a browser that may clear unsent work. */
const DeviceNotices = () => {
    const name = useSession(session => session.fileName);
    const repair = useSession(({ files }) => files[name]?.repair);
    const { data: isKept } = useShopQuery(useSyncStatus(isHoldingUnsent) && isStorageKept);
    const [update, setUpdate] = useState(null);
    useEffect(() => onUpdate(onPress => setUpdate({ onPress })), []);
    return (
        <>
            {repair && (
                <Notice
                    hue={repair.lost > 0 ? "red" : "orange"}
                    text={[
                        t("repaired"),
                        t("saved", { count: repair.saved }),
                        t("lost", { count: repair.lost }),
                    ]
                        .filter(Boolean)
                        .join(" ")}
                    action={{
                        title: t("understood"),
                        onPress: () => noteFile(name, { repair: null }),
                    }}
                />
            )}
            {isKept === false && <Notice hue="orange" text={t("notKept")} />}
            {update && (
                <Notice
                    icon="update"
                    text={t("update")}
                    action={{ title: t("updateNow"), ...update }}
                />
            )}
        </>
    );
};

export default DeviceNotices;
