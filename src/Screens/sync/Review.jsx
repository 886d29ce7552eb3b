import { useTranslation } from "react-i18next";
import { acceptAllHeld, countForReview, listForReview } from "../../Api/sync/review";
import { Button, confirm, Page, PagedList, Text, toast } from "../../Components";
import { useAction, usePagedQuery, useShop, useShopQuery } from "../../Hooks";
import ReviewCard from "./ReviewCard";

const Review = () => {
    const { t } = useTranslation("sync");
    const shop = useShop();
    const query = usePagedQuery(listForReview);
    const { data: count } = useShopQuery(countForReview);
    const acceptAll = useAction(async () => {
        const isSure = await confirm({
            title: t("review.acceptAllTitle", { count }),
            message: t("review.acceptAllMessage"),
            confirmLabel: t("review.accept"),
        });
        if (!isSure) return;
        await acceptAllHeld(shop);
        toast(t("review.accepted"));
    });
    // A clash, or an amount in another currency, deserves a look of its own.
    const offersAll =
        count > 1 && query.items.every(held => held.why !== "currency" && !held.clash);

    return (
        <Page
            title={t("review.title")}
            scroll={false}
            footer={
                offersAll && (
                    <Button
                        title={t("review.acceptAll", { count })}
                        busy={acceptAll.busy}
                        onPress={acceptAll.run}
                    />
                )
            }
        >
            <PagedList
                query={query}
                header={count > 0 && <Text tone="muted">{t("review.hint")}</Text>}
                empty={{
                    icon: "check-circle-outline",
                    title: t("review.empty"),
                    hint: t("review.emptyHint"),
                }}
                renderItem={held => <ReviewCard held={held} />}
            />
        </Page>
    );
};

export default Review;
