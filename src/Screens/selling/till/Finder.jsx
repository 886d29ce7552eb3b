import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { listCategories } from "../../../Api/products/products";
import { Chips, Column, IconButton, SearchBox } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { namedOptions } from "../../../Config/options";
import { space } from "../../../Config/theme";
import { useShopQuery } from "../../../Hooks";
import CartLines from "../cart/CartLines";
import MissedCodes from "../scanning/MissedCodes";
import Scanner from "../scanning/Scanner";
import { useTill, useTillView } from "../useTill";
import SaleBanner from "./SaleBanner";
import TillProducts from "./TillProducts";

const t = wordsIn("selling");

/** A search that has been used stays as the placeholder, so that the next scan starts afresh. */
const TillSearch = ({ onCamera }) => {
    const till = useTill();
    const text = useTillView(view => view.text);
    const search = useTillView(view => view.search);
    return (
        <SearchBox
            label={t("find")}
            placeholder={search || t("findShort")}
            value={text}
            onChange={till.type}
            onSubmitEditing={({ nativeEvent }) => till.enter(nativeEvent.text)}
            submitBehavior="submit"
            blurOnSubmit={false}
            right={
                search ? (
                    <IconButton
                        icon="close-circle"
                        label={t("clearSearch")}
                        onPress={till.clearSearch}
                    />
                ) : (
                    <IconButton
                        icon="barcode-scan"
                        tone="blue"
                        label={t("scan.open")}
                        onPress={onCamera}
                    />
                )
            }
        />
    );
};

/** The ways to find a product. With a `gridWidth` the products are a grid, and the cart is in view. */
const Finder = ({ gridWidth }) => {
    const till = useTill();
    const search = useTillView(view => view.search);
    const categories = useShopQuery(listCategories).data ?? [];
    const [chosenId, setChosenId] = useState(null);
    const [scanning, setScanning] = useState(false);
    const categoryId = !search && categories.some(({ id }) => id === chosenId) ? chosenId : null;

    return (
        <View style={styles.fill}>
            <Column gap="xs" style={styles.top}>
                <SaleBanner />
                {scanning ? (
                    <Scanner onScan={till.scan} onClose={() => setScanning(false)} />
                ) : (
                    <TillSearch onCamera={() => setScanning(true)} />
                )}
                {categories.length > 0 && !search && !scanning && (
                    <Chips
                        label={t("category")}
                        value={categoryId}
                        onChange={setChosenId}
                        options={[{ value: null, label: t("all") }, ...namedOptions(categories)]}
                    />
                )}
                <MissedCodes />
            </Column>
            {scanning && !gridWidth ? (
                <CartLines />
            ) : (
                <TillProducts query={search} categoryId={categoryId} gridWidth={gridWidth} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    top: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});

export default memo(Finder);
