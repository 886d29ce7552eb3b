import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, Divider, ListRow, Text } from "../../Components";
import { useFormat, useShop } from "../../Hooks";

const Balances = ({ day: { customers, suppliers } }) => {
    const { t } = useTranslation("home", { keyPrefix: "balances" });
    const { navigate } = useNavigation();
    const format = useFormat();
    const several = useShop().allLocations.length > 1;
    const line = (kind, { owed, overdue }) => (
        <ListRow
            title={t(kind)}
            subtitle={
                overdue > 0 ? t("overdue", { amount: format.money(overdue) }) : t("noneOverdue")
            }
            value={format.money(owed)}
            valueTone={format.balance(owed, kind).tone}
            onPress={() => navigate("Contacts", { kind, filter: owed > 0 ? "owing" : "all" })}
        />
    );
    return (
        <Card
            title={t("title")}
            action={
                several && (
                    <Text variant="caption" tone="muted">
                        {t("everywhere")}
                    </Text>
                )
            }
        >
            {line("customer", customers)}
            {customers.overdue > 0 && (
                <Button
                    small
                    kind="tint"
                    hue="red"
                    icon="clock-alert-outline"
                    title={t("chase")}
                    onPress={() => navigate("Contacts", { kind: "customer", filter: "overdue" })}
                />
            )}
            <Divider />
            {line("supplier", suppliers)}
        </Card>
    );
};

export default Balances;
