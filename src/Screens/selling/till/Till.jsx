import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listCategories } from "../../../Api/products/products";
import { Chips, IconButton, Page, SearchBox } from "../../../Components";
import { namedOptions } from "../../../Config/options";
import { useLocation, useShop, useShopQuery } from "../../../Hooks";
import CartBar from "./CartBar";
import CartLines from "./CartLines";
import CartSheet from "./CartSheet";
import ParkedSheet from "./ParkedSheet";
import PaySheet from "./PaySheet";
import Scanner from "../scanning/Scanner";
import Shelf from "./Shelf";
import UnknownCode from "../scanning/UnknownCode";
import { useArrivals } from "./useArrivals";
import { useCartState } from "./useCart";
import { useScanning } from "../scanning/useScanning";
import { useSearchBox } from "../scanning/useSearchBox";

const Till = () => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const location = useLocation();
    const navigation = useNavigation();
    const categories = useShopQuery(listCategories).data ?? [];
    const parked = useCartState(state => state.parked);
    const { scan, addByCode, unknown, setUnknown } = useScanning();
    const { query, setQuery, search, enter } = useSearchBox({ addByCode, setUnknown });
    const [categoryId, setCategoryId] = useState(null);
    const [scanning, setScanning] = useState(false);
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    useArrivals();

    // The camera may catch goods being bagged, which must not change the total being paid.
    const scanUnlessPaying = code => sheet !== "pay" && scan(code);

    const sold = sale => {
        close();
        setQuery("");
        setUnknown(null);
        navigation.navigate("Receipt", { id: sale.id, fresh: true });
    };

    const finder = (
        <>
            <SearchBox
                label={t("find")}
                placeholder={t("findShort")}
                value={query}
                onChange={setQuery}
                onSubmitEditing={({ nativeEvent }) => enter(nativeEvent.text)}
                submitBehavior="submit"
                blurOnSubmit={false}
                right={
                    <IconButton
                        icon="barcode-scan"
                        tone="blue"
                        label={t("scan.open")}
                        onPress={() => setScanning(true)}
                    />
                }
            />
            {categories.length > 0 && !search && (
                <Chips
                    label={t("category")}
                    value={categoryId}
                    onChange={setCategoryId}
                    options={[{ value: null, label: t("all") }, ...namedOptions(categories)]}
                />
            )}
        </>
    );

    return (
        <Page
            title={t("title")}
            subtitle={shop.locations.length > 1 ? location.name : undefined}
            scroll={false}
            actions={[
                parked > 0 && {
                    icon: "pause-circle-outline",
                    label: t("parked.title"),
                    count: parked,
                    onPress: () => setSheet("parked"),
                },
            ]}
            top={
                <>
                    {scanning ? (
                        <Scanner onScan={scanUnlessPaying} onClose={() => setScanning(false)} />
                    ) : (
                        finder
                    )}
                    {unknown && <UnknownCode code={unknown} onClose={() => setUnknown(null)} />}
                </>
            }
            footer={<CartBar onReview={() => setSheet("cart")} onCharge={() => setSheet("pay")} />}
        >
            {scanning ? (
                <CartLines />
            ) : (
                <Shelf query={search} categoryId={search ? null : categoryId} />
            )}
            {sheet === "cart" && <CartSheet onCharge={() => setSheet("pay")} onClose={close} />}
            {sheet === "pay" && <PaySheet onSold={sold} onClose={close} />}
            {sheet === "parked" && <ParkedSheet onClose={close} />}
        </Page>
    );
};

export default Till;
