import { useTranslation } from "react-i18next";
import { Notice, Text, TransactionCard } from "../../Components";
import { errorText } from "../../Config/errorText";
import { useFormat, useShop } from "../../Hooks";
import { describe } from "../activity/describe";
import DoubledQuestion from "./DoubledQuestion";
import OutboxActions from "./OutboxActions";

const STATE_HUES = { pending: "orange", waiting: "purple", refused: "red", doubled: "orange" };

const OutboxCard = ({ item }) => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const format = useFormat();
    const { state, attempts, error, document, payload } = item;
    // The server's copy may have replaced this device's, in a form that this member cannot read.
    const { title, details, amount, icon, hue } = document
        ? describe(document, { shop, format })
        : { title: t("sync.unnamed"), details: [] };
    const isFlagged = state === "waiting" || state === "refused";
    return (
        <TransactionCard
            icon={icon}
            hue={hue}
            title={title}
            subtitle={[format.dateTime(payload.at), ...details].join("\n")}
            value={amount}
            pills={[
                { text: t(`sync.states.${state}`), hue: STATE_HUES[state] },
                attempts > 0 && { text: t("sync.attempts", { count: attempts }) },
            ]}
        >
            {isFlagged && <Notice hue={STATE_HUES[state]} text={errorText(error)} />}
            {isFlagged && shop.can("useSettings") && (
                <OutboxActions key={item.seq} item={item} title={title} />
            )}
            {state === "doubled" && <DoubledQuestion key={item.seq} item={item} />}
            {!isFlagged && Boolean(error) && (
                <Text variant="caption" tone="muted">
                    {t("sync.lastError", { error: errorText(error) })}
                </Text>
            )}
        </TransactionCard>
    );
};

export default OutboxCard;
