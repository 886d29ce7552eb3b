import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { findByScan, getProduct } from "../../Api/products/products";
import { Button, Column, Row, showFailure, Text, toast } from "../../Components";
import { useAction, useFormat, useShop } from "../../Hooks";
import ProductPicker from "../products/ProductPicker";
import ScanSheet from "../products/ScanSheet";
import LineCard from "./LineCard";
import { typedLine } from "./useLines";

const FIELDS = ["qty", "unitCost", "expiry"];

/** Edits a form's `lines`. `dated` lines take expiry dates, and a `closed` list takes no other products. */
const LinesEditor = ({ form, dated = false, closed = false }) => {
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
    const add = product => {
        const anotherBatch = dated && product.tracksExpiry;
        if (!anotherBatch && lines.some(line => line.productId === product.id))
            toast(t("lines.already", { name: product.name }));
        else setLines([...lines, typedLine(format, product)]);
    };
    const scan = useAction(async code => {
        const product = await findByScan(shop, code);
        if (product) add(product);
        else toast(t("products:unknownCode", { code }), { error: true });
    });
    const create = name => {
        close();
        navigation.navigate("ProductEdit", { name, addTo: route.name });
    };

    const createdId = route.params?.addProductId;
    const addCreated = useEffectEvent(add);
    useEffect(() => {
        if (createdId)
            getProduct(shop, createdId).then(product => addCreated(product), showFailure);
    }, [shop, createdId]);

    return (
        <Column gap="ms">
            {lines.map((line, index) => (
                <LineCard
                    key={line.key}
                    line={line}
                    dated={dated}
                    autoFocus={lines.length === 1 && !line.qty}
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
            {!closed && (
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
            <ProductPicker visible={sheet === "pick"} onPick={add} onAdd={create} onClose={close} />
            {sheet === "scan" && <ScanSheet onScan={scan.run} onClose={close} />}
        </Column>
    );
};

export default LinesEditor;
