import { useTranslation } from "react-i18next";
import { acceptHeld, rejectHeld } from "../../Api/sync/review";
import { askReason, Button, Notice, Row, toast, TransactionCard } from "../../Components";
import { formatFor } from "../../Config/format";
import { dotted } from "../../Config/phrases";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { describe } from "../activity/describe";

const ReviewCard = ({ held }) => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const format = useFormat();
    const { id, why, item, summary, documents, clash } = held;
    const doc = documents[0] ?? clash?.doc;
    const { currency = shop.business.currency } = item.payload;
    const isForeign = currency !== shop.business.currency;
    const asMade = isForeign ? formatFor({ ...shop.business, currency }) : format;
    const hasAmount = summary.amount !== undefined;
    const { title, details, icon, hue } = doc
        ? describe(doc, { shop, format: asMade })
        : { title: t("review.unnamed"), details: [summary.name, item.payload.reason] };
    const locationName = useLocationName(doc?.locationId);
    const name = shop.nameOf(held);

    const { run, busy } = useAction(async isAccepted => {
        const reason =
            !isAccepted &&
            (await askReason({
                title: t("review.rejectTitle"),
                message: t("review.rejectMessage", { what: title }),
                confirmLabel: t("review.reject"),
                danger: true,
            }));
        if (reason === null) return;
        await (isAccepted ? acceptHeld(shop, id) : rejectHeld(shop, id, reason));
        toast(t(isAccepted ? "review.accepted" : "review.rejected"));
    });
    const shared = { grow: true, small: true, kind: "tint", disabled: busy };

    return (
        <TransactionCard
            icon={icon}
            hue={hue}
            title={title}
            subtitle={[dotted(format.dateTime(item.payload.at), locationName), ...details]
                .filter(Boolean)
                .join("\n")}
            value={hasAmount ? asMade.money(summary.amount) : undefined}
            pills={[
                name && { text: t("review.by", { name }) },
                { text: t(`review.why.${why}`, { currency }), hue: "orange" },
            ]}
        >
            <Notice
                hue="orange"
                text={
                    isForeign &&
                    t("review.currency", {
                        currency: shop.business.currency,
                        ...(hasAmount && {
                            context: "amount",
                            amount: format.money(summary.amount),
                        }),
                    })
                }
            />
            <Notice
                hue="orange"
                text={
                    clash &&
                    t("review.clash", {
                        context: clash.payOut === 0 ? undefined : clash.payOut > 0 ? "out" : "in",
                        amount: format.money(Math.abs(clash.payOut)),
                    })
                }
            />
            <Row>
                <Button
                    {...shared}
                    hue="red"
                    title={t("review.reject")}
                    onPress={() => run(false)}
                />
                <Button
                    {...shared}
                    hue="green"
                    title={t("review.accept")}
                    onPress={() => run(true)}
                />
            </Row>
        </TransactionCard>
    );
};

export default ReviewCard;
