import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addBarcode } from "../../../Api/products/products";
import { Button, Column, IconButton, Notice, OptionSheet, Row } from "../../../Components";
import { namedOptions } from "../../../Config/options";
import { useAction, useShop } from "../../../Hooks";
import ProductPicker from "../../products/ProductPicker";
import { useTill, useTillView } from "../useTill";

/** Gives an unknown `code` to a new product or to one that exists, which then goes into the cart. */
const GiveCode = ({ code }) => {
    const { t } = useTranslation("selling");
    const navigation = useNavigation();
    const till = useTill();
    const [picking, setPicking] = useState(false);
    const [packed, setPacked] = useState(null);
    const addNew = () => {
        till.settle("missed");
        navigation.navigate("ProductEdit", { barcode: code, addTo: "Sell" });
    };
    const shop = useShop();
    const give = useAction(async (product, packId) => {
        await addBarcode(shop, product.id, code, packId);
        till.settle("missed");
        await till.scan(code);
    });
    return (
        <Row wrap>
            <Button grow small kind="tint" icon="plus" title={t("addProduct")} onPress={addNew} />
            <Button
                grow
                small
                kind="tint"
                title={t("scan.existing")}
                onPress={() => setPicking(true)}
            />
            <ProductPicker
                visible={picking}
                onPick={product =>
                    product.packs.length > 0 ? setPacked(product) : give.run(product)
                }
                onClose={() => setPicking(false)}
            />
            {packed && (
                <OptionSheet
                    title={t("scan.whichPack", { name: packed.name })}
                    options={[
                        { value: null, label: packed.unit ?? t("products:packs.single") },
                        ...namedOptions(packed.packs),
                    ]}
                    onChange={packId => give.run(packed, packId)}
                    onClose={() => setPacked(null)}
                />
            )}
        </Row>
    );
};

/** The scans that added nothing, one at a time, until each is dealt with or dismissed. */
const MissedCodes = () => {
    const { t } = useTranslation("selling");
    const mayAdd = useShop().can("manageProducts");
    const till = useTill();
    const [first, ...others] = useTillView(view => view.missed);
    if (!first) return null;
    const unknown = mayAdd ? "scan.unknown" : "scan.askManager";
    const sentences = [
        t(first.name ? "scan.archived" : unknown, first),
        others.length > 0 && t("scan.othersMissed", { count: others.length }),
    ];
    return (
        <Column gap="xs">
            <Row gap="xxs" align="flex-start">
                <Column grow>
                    <Notice hue="orange" text={sentences.filter(Boolean).join(" ")} />
                </Column>
                <IconButton
                    icon="close"
                    label={t("scan.dismiss")}
                    onPress={() => till.settle("missed")}
                />
            </Row>
            {mayAdd && !first.name && <GiveCode code={first.code} />}
        </Column>
    );
};

export default MissedCodes;
