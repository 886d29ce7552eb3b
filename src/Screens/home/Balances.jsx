import { useNavigation } from "@react-navigation/native";
import { Button, Card, Divider, ListRow, Text } from "../../Components";
import { wordsIn } from "../../Config/i18n";
import { useFormat, useShop } from "../../Hooks";
import { useOpener } from "../useOpener";

const t = wordsIn("home", "balances");

const Balances = ({ day: { customers, suppliers } }) => {
    const opener = useOpener(useNavigation().navigate);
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
            {...opener("Contacts", { kind, filter: owed > 0 ? "owing" : "all" })}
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
                    {...opener("Contacts", { kind: "customer", filter: "overdue" })}
                />
            )}
            <Divider />
            {line("supplier", suppliers)}
        </Card>
    );
};

export default Balances;
