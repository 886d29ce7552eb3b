import { useState } from "react";
import { useTranslation } from "react-i18next";
import { countDifferences, discardCount, keepFigure } from "../../Api/stock/counting";
import { searchProducts } from "../../Api/products/products";
import {
    Button,
    confirm,
    LocationSwitcher,
    Page,
    PagedList,
    SearchBox,
    showFailure,
    Text,
    toast,
} from "../../Components";
import { useAction, useFormat, usePagedQuery, useShop } from "../../Hooks";
import CategoryChips, { ALL } from "../products/CategoryChips";
import CountReview from "./CountReview";
import CountRow from "./CountRow";
import { readFigure } from "./readFigure";

/** The count at one location, starting from the figures `kept` from before. */
const CountSheet = ({ locationId, kept }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const format = useFormat();
    const [figures, setFigures] = useState(kept);
    const [text, setText] = useState("");
    const [category, setCategory] = useState(ALL);
    const [review, setReview] = useState(null);
    const query = usePagedQuery(searchProducts, {
        locationId,
        query: text,
        categoryId: category === ALL ? null : category,
    });
    const count = Object.keys(figures).length;

    const type = ({ id, name, qty }, typed) => {
        const figure = { productId: id, name, text: typed, expected: qty, at: shop.now() };
        setFigures(({ [id]: _, ...others }) =>
            typed.trim() ? { ...others, [id]: figure } : others,
        );
        keepFigure(shop, locationId, figure).catch(showFailure);
    };
    const check = useAction(async () => {
        const lines = Object.values(figures).map(figure => ({
            ...figure,
            ...readFigure(figure.text, format),
        }));
        const faulty = lines.find(line => line.error);
        if (faulty) {
            setCategory(ALL);
            setText(faulty.name);
            toast(t("count.unreadable", { name: faulty.name }), { error: true });
        } else {
            setReview({ lines, differences: await countDifferences(shop, locationId, lines) });
        }
    });
    const discard = useAction(async () => {
        if (
            !(await confirm({
                title: t("count.discardTitle"),
                message: t("count.discardMessage", { count }),
                confirmLabel: t("count.discard"),
                danger: true,
            }))
        )
            return;
        await discardCount(shop, locationId);
        setFigures({});
    });

    return (
        <Page
            title={t("count.title")}
            scroll={false}
            actions={[
                count > 0 && {
                    icon: "delete-outline",
                    label: t("count.discard"),
                    onPress: discard.run,
                },
            ]}
            top={<SearchBox label={t("products:searchLabel")} value={text} onChange={setText} />}
            footer={
                <Button
                    title={count > 0 ? t("count.reviewSome", { count }) : t("count.review")}
                    disabled={count === 0}
                    busy={check.busy}
                    onPress={check.run}
                />
            }
        >
            <PagedList
                query={query}
                extraData={figures}
                empty={
                    !text && {
                        icon: "tag-outline",
                        title: t("products:noneHere.title"),
                        hint: t("products:noneHere.hint"),
                    }
                }
                header={
                    <>
                        <LocationSwitcher />
                        <CategoryChips value={category} onChange={setCategory} />
                        <Text variant="caption" tone="muted">
                            {t("count.hint")}
                        </Text>
                    </>
                }
                renderItem={product => (
                    <CountRow product={product} figure={figures[product.id]} onType={type} />
                )}
            />
            {review && (
                <CountReview locationId={locationId} {...review} onClose={() => setReview(null)} />
            )}
        </Page>
    );
};

export default CountSheet;
