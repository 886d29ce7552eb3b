import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { getFirstSteps } from "../../Api/home/home";
import { Button, Card, ListRow, Notice } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useShop, useShopQuery } from "../../Hooks";

const t = wordsIn("home", "steps");

const STEPS = [
    { key: "product", icon: "tag-plus-outline", to: ["ProductEdit"] },
    { key: "stock", icon: "package-variant-closed", to: ["Receive"], needsProduct: true },
    { key: "customer", icon: "account-plus-outline", to: ["Contacts", { kind: "customer" }] },
    { key: "sale", icon: "cart-outline", to: ["Sell"], needsProduct: true },
];

const IMPORTS = [
    { key: "product", to: ["ProductImport"] },
    { key: "customer", to: ["ContactImport", { kind: "customer" }] },
];

/** Leads a new shop to its first sale, and then leaves. */
const FirstSteps = () => {
    const { navigate } = useNavigation();
    const shop = useShop();
    const { data: done } = useShopQuery(shop.historyReady && getFirstSteps);
    if (!done || (done.product && done.sale)) return null;
    if (!shop.can("manageProducts"))
        return <Notice title={t("noProducts")} text={!done.product && t("askManager")} />;
    return (
        <Card title={t(done.product ? "title" : "noProducts")}>
            {STEPS.map(({ key, icon, to, needsProduct }) => {
                const title = t(`${key}.title`);
                if (done[key])
                    return (
                        <ListRow
                            key={key}
                            icon="check"
                            hue="green"
                            title={title}
                            subtitle={t("done")}
                        />
                    );
                const open = done.product || !needsProduct;
                return (
                    <ListRow
                        key={key}
                        icon={icon}
                        hue={open ? "blue" : "grey"}
                        title={title}
                        subtitle={t(`${key}.hint`)}
                        onPress={open ? () => navigate(...to) : undefined}
                    />
                );
            })}
            {IMPORTS.filter(({ key }) => !done[key]).map(({ key, to }) => (
                <Button
                    key={key}
                    small
                    kind="tint"
                    icon="file-import-outline"
                    title={t(`${key}.import`)}
                    onPress={() => navigate(...to)}
                />
            ))}
        </Card>
    );
};

export default memo(FirstSteps);
