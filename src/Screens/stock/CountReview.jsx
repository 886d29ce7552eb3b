import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { finishCount } from "../../Api/stock/counting";
import { Button, Divider, ListRow, PagedList, Sheet, Text, toast } from "../../Components";
import { useAction, useFormat, useShop } from "../../Hooks";
import Difference from "./Difference";

const CountReview = ({ locationId, lines, differences, onClose }) => {
    const { t } = useTranslation("stock");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const submit = useAction(async () => {
        await finishCount(shop, locationId, lines);
        onClose();
        toast(t("count.done", { count: differences.length }));
        navigation.goBack();
    });
    return (
        <Sheet
            scroll={false}
            title={t("count.review")}
            onClose={onClose}
            footer={<Button title={t("count.submit")} busy={submit.busy} onPress={submit.run} />}
        >
            <PagedList
                items={differences}
                keyOf={line => line.productId}
                separator={Divider}
                header={<Text tone="muted">{t("count.summary", { count: lines.length })}</Text>}
                empty={{ icon: "check", hue: "green", title: t("count.allAgree") }}
                renderItem={line => (
                    <ListRow
                        title={line.name}
                        subtitle={t("count.found", {
                            expected: format.quantity(line.expected),
                            counted: format.quantity(line.counted),
                        })}
                        right={<Difference {...line} />}
                    />
                )}
            />
        </Sheet>
    );
};

export default CountReview;
