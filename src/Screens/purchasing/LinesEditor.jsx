import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { findByScan, getProduct, saveProduct } from "../../Api/products/products";
import { getStartingPrice } from "../../Api/purchasing/lines";
import { Button, Column, confirm, Row, showFailure, Text, toast } from "../../Components";
import { useAction, useFormat, useShop } from "../../Hooks";
import ProductPicker from "../products/ProductPicker";
import ScanSheet from "../products/ScanSheet";
import LineCard from "./LineCard";
import { typedLine } from "./typedLines";

const FIELDS = ["qty", "unitCost", "amount", "free", "expiry"];

/** The pack in which a product's next line starts: null for its unit, undefined if it needs no other line. */
const packToAdd = (kind, lines, product, scanned) => {
    const own = lines.filter(line => line.productId === product.id);
    if (kind === "order" && own.length > 0) return undefined;
    const isUnused = pack => product.tracksExpiry || own.every(line => line.pack?.id !== pack?.id);
    return (scanned ? [scanned.pack] : [null, ...product.packs]).find(isUnused);
};

/**
 * Edits a form's `lines`. Its `kind` is "delivery", "order", "sendBack", or "fromDelivery" for goods
 * that go back from one delivery, which takes no other products.
 */
const LinesEditor = ({ kind, form, locationId, supplierId }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const route = useRoute();
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    const { value: lines, error } = form.field("lines");

    // Errors are kept by position, so they all go when the lines change.
    const setLines = next => {
        const flagged = Object.keys(form.errors).filter(name => name.startsWith("lines."));
        form.set({ ...Object.fromEntries(flagged.map(name => [name, null])), lines: next });
    };
    // A line is added after a look-up, to the lines as they are by then.
    const latest = useRef(lines);
    useEffect(() => {
        latest.current = lines;
    });
    const add = async (productId, scanned) => {
        const [product, price] = await Promise.all([
            getProduct(shop, productId, locationId),
            getStartingPrice(shop, { locationId, supplierId, productId }),
        ]);
        const now = latest.current;
        const pack = packToAdd(kind, now, product, scanned);
        if (pack === undefined) return toast(t("lines.already", { name: product.name }));
        const line = typedLine(format, product, { pack, price });
        return setLines([...now, { ...line, isAdded: true, detailed: now.at(-1)?.detailed }]);
    };
    const restore = async ({ id, name }) => {
        const sure = await confirm({
            title: t("lines.restoreTitle", { name }),
            message: t("lines.restoreMessage"),
            confirmLabel: t("lines.restore"),
        });
        return sure && saveProduct(shop, { id, archived: false });
    };
    const scan = useAction(async code => {
        const product = await findByScan(shop, code);
        if (!product) toast(t("products:unknownCode", { code }), { error: true });
        else if (!product.archived || kind === "sendBack" || (await restore(product)))
            await add(product.id, product);
    });
    const create = name => {
        close();
        navigation.navigate("ProductEdit", { name, addTo: route.name });
    };

    const createdId = route.params?.addProductId;
    const addCreated = useEffectEvent(add);
    useEffect(() => {
        if (createdId) addCreated(createdId).catch(showFailure);
    }, [createdId]);

    return (
        <Column gap="ms">
            {lines.map((line, index) => (
                <LineCard
                    key={line.key}
                    line={line}
                    kind={kind}
                    autoFocus={!line.qty && (lines.length === 1 || line.isAdded)}
                    errors={Object.fromEntries(
                        FIELDS.map(name => [name, form.field(`lines.${index}.${name}`).error]),
                    )}
                    onChange={changes =>
                        setLines(
                            lines.map(other => (other === line ? { ...line, ...changes } : other)),
                        )
                    }
                    onRemove={() => setLines(lines.filter(other => other !== line))}
                />
            ))}
            {Boolean(error) && (
                <Text role="alert" tone="red">
                    {error}
                </Text>
            )}
            {kind !== "fromDelivery" && (
                <Row>
                    <Button
                        grow={2}
                        kind="tint"
                        icon="plus"
                        title={t("lines.add")}
                        onPress={() => setSheet("pick")}
                    />
                    <Button
                        grow
                        kind="tint"
                        icon="barcode-scan"
                        title={t("lines.scan")}
                        onPress={() => setSheet("scan")}
                    />
                </Row>
            )}
            <ProductPicker
                visible={sheet === "pick"}
                params={{ locationId }}
                onPick={product => add(product.id).catch(showFailure)}
                onAdd={kind === "sendBack" ? undefined : create}
                onClose={close}
            />
            {sheet === "scan" && <ScanSheet onScan={scan.run} onClose={close} />}
        </Column>
    );
};

export default LinesEditor;
