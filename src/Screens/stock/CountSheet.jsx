import { useState } from "react";
import { useTranslation } from "react-i18next";
import { countDifferences, discardCount, isBlank, keepFigure } from "../../Api/stock/counting";
import { findByScan, getProduct } from "../../Api/products/products";
import { searchInventory } from "../../Api/stock/inventory";
import {
    Button,
    confirm,
    IconButton,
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
import ScanSheet from "../products/ScanSheet";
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
    const [scanning, setScanning] = useState(false);
    // One product that is shown alone, since it was scanned or its figure needs mending.
    const [singled, setSingled] = useState(null);
    const query = usePagedQuery(searchInventory, {
        locationId,
        query: text,
        categoryId: category === ALL ? null : category,
    });
    const count = Object.keys(figures).length;

    const search = typed => {
        setText(typed);
        setSingled(null);
    };
    const singleOut = async id => {
        const product = await getProduct(shop, id, locationId);
        setText(product.name);
        setSingled(product);
    };
    const scan = useAction(async code => {
        const product = await findByScan(shop, code);
        if (product?.tracksStock && !product.archived) return singleOut(product.id);
        const key = product ? "count.notCounted" : "count.unknownCode";
        return toast(t(key, { code, name: product?.name }), { error: true });
    });

    const keep = figure => {
        const { productId: id } = figure;
        setFigures(({ [id]: _, ...others }) =>
            isBlank(figure) ? others : { ...others, [id]: figure },
        );
        keepFigure(shop, locationId, figure).catch(showFailure);
    };
    const type = ({ id, name, qty }, typed) =>
        keep({ ...figures[id], ...typed, productId: id, name, expected: qty, at: shop.now() });
    const askToMend = async (key, { productId, name }) => {
        await singleOut(productId);
        toast(t(key, { name }), { error: true });
    };
    const check = useAction(async () => {
        const lines = Object.values(figures).map(one => ({ ...one, ...readFigure(one, format) }));
        const faulty = lines.find(line => line.error);
        if (faulty) return askToMend("count.unreadable", faulty);
        const differences = await countDifferences(shop, locationId, lines);
        const undated = differences.find(line => line.needsDate);
        if (!undated) return setReview({ lines, differences });
        keep({ ...figures[undated.productId], expected: undated.expected });
        return askToMend("count.undated", undated);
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
            top={
                <SearchBox
                    label={t("products:searchLabel")}
                    value={text}
                    onChange={search}
                    right={
                        <IconButton
                            icon="barcode-scan"
                            label={t("products:scan")}
                            onPress={() => setScanning(true)}
                        />
                    }
                />
            }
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
                items={singled ? [singled] : undefined}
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
                    <CountRow
                        product={product}
                        figure={figures[product.id]}
                        autoFocus={product === singled}
                        onType={type}
                        onDate={expiry => keep({ ...figures[product.id], expiry })}
                    />
                )}
            />
            {scanning && <ScanSheet onScan={scan.run} onClose={() => setScanning(false)} />}
            {review && (
                <CountReview locationId={locationId} {...review} onClose={() => setReview(null)} />
            )}
        </Page>
    );
};

export default CountSheet;
