import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Page, showFailure, toast } from "../../../Components";
import { wordsIn } from "../../../Config/i18n";
import { lineQuantity } from "../../../Config/packText";
import { sizes } from "../../../Config/theme";
import { useFormat, useLocationName, useShop } from "../../../Hooks";
import { createTill } from "../../../stores/selling/till";
import CartBar from "../cart/CartBar";
import CartPanel, { PANEL_WIDTH } from "../cart/CartPanel";
import ScannerFocus from "../scanning/ScannerFocus";
import { useKeyboardScanner } from "../scanning/useKeyboardScanner";
import { TillContext } from "../useTill";
import Finder from "./Finder";
import TillSheets from "./TillSheets";
import { useArrivals } from "./useArrivals";

const t = wordsIn("selling");

const Till = ({ cart }) => {
    const shop = useShop();
    const format = useFormat();
    const { width } = useWindowDimensions();
    const wide = width >= sizes.page;
    const parked = useStore(cart.store, state => state.parked);
    const [till] = useState(() =>
        createTill(shop, cart, {
            added: line =>
                toast(t("scan.added", { name: line.name, qty: lineQuantity(format, line) })),
            ignored: code => toast(t("scan.whilePaying", { code }), { error: true }),
            failed: showFailure,
        }),
    );
    useKeyboardScanner(till.scan);
    useArrivals(till);

    return (
        <TillContext value={till}>
            <Page
                wide={wide}
                title={t("title")}
                subtitle={useLocationName(cart.locationId)}
                scroll={false}
                actions={[
                    parked > 0 && {
                        icon: "pause-circle-outline",
                        label: t("parked.title"),
                        count: parked,
                        onPress: () => till.open("parked"),
                    },
                ]}
                footer={!wide && <CartBar withCart />}
            >
                <View style={styles.sides}>
                    <Finder gridWidth={wide ? width - PANEL_WIDTH : 0} />
                    {wide && <CartPanel />}
                </View>
                <TillSheets />
                <ScannerFocus onScan={till.scan} />
            </Page>
        </TillContext>
    );
};

const styles = StyleSheet.create({ sides: { flex: 1, flexDirection: "row" } });

// Not memo(Till): inside a memo, React 19.2 never updates an effect event.
export default Till;
