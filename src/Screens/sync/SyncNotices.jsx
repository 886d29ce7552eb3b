import { useState } from "react";
import { dismissWentBack } from "../../Api/sync/outbox";
import { countWithOwner } from "../../Api/sync/review";
import { Notice } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useAction, useShop, useShopQuery, useSyncStatus } from "../../Hooks";
import MoveSheet from "./MoveSheet";
import ReplacedNotice from "./ReplacedNotice";
import ReviewNotice from "./ReviewNotice";

const t = wordsIn("sync");

const factsOf = ({ access, wentBack }) => ({ access, wentBack });

/** What sync has to tell, on Home and in Sync status. It usually draws nothing. */
const SyncNotices = () => {
    const shop = useShop();
    const { access, wentBack } = useSyncStatus(factsOf);
    const isOwner = shop.can("manageBusiness");
    const { data: count } = useShopQuery(!isOwner && countWithOwner);
    const [isMoving, setMoving] = useState(false);
    const dismiss = useAction(() => dismissWentBack(shop));
    const context = isOwner ? undefined : "member";
    return (
        <>
            {access === "replaced" && <ReplacedNotice />}
            {access === "unknown" && (
                <Notice
                    hue="orange"
                    title={t("unknown.title", { context })}
                    text={t("unknown.text", { context })}
                    action={isOwner && { title: t("move.title"), onPress: () => setMoving(true) }}
                />
            )}
            {wentBack && (
                <Notice
                    hue="orange"
                    text={t("sync.wentBack")}
                    action={{ title: t("close"), onPress: dismiss.run }}
                />
            )}
            {isOwner ? (
                <ReviewNotice />
            ) : (
                <Notice text={count > 0 && t("sync.withOwner", { count })} />
            )}
            {isMoving && <MoveSheet onClose={() => setMoving(false)} />}
        </>
    );
};

export default SyncNotices;
