import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, ListRow, Row, Sheet, Text } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { remainingQuantities } from "../../Rules/selling/returns";
import { useVoid } from "./useVoid";

/** What can be done about a sale, and the returns that it has had. */
const SaleActions = ({ sale }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const voiding = useVoid(sale);
    const [warning, setWarning] = useState(false);
    const returns = sale.returns.filter(one => !one.partial);
    const mayRefund = shop.can("refund") && !sale.reversed;

    const startReturn = () => navigation.navigate("SaleReturn", { saleId: sale.id });
    const fromWarning = next => () => {
        setWarning(false);
        next();
    };
    const buttons = [
        mayRefund &&
            remainingQuantities(sale, returns).some(qty => qty > 0) && {
                title: t("returning.action"),
                icon: "keyboard-return",
                hue: "orange",
                onPress: startReturn,
            },
        mayRefund &&
            sale.returns.length === 0 && {
                title: t("void.action"),
                icon: "cancel",
                hue: "red",
                onPress: sale.date < shop.today() ? () => setWarning(true) : voiding.run,
            },
        shop.can("sell") && {
            title: t("receipt.sellAgain"),
            icon: "repeat",
            hue: "green",
            onPress: () => navigation.popTo("Sell", { againFromId: sale.id }),
        },
        sale.contactId && {
            title: t("customer.label"),
            label: t("receipt.openCustomer", { name: sale.contactName }),
            icon: "account-outline",
            onPress: () => navigation.navigate("Contact", { id: sale.contactId }),
        },
    ].filter(Boolean);

    return (
        <>
            <Row wrap align="stretch">
                {buttons.map(button => (
                    <Button key={button.title} small kind="tint" style={styles.half} {...button} />
                ))}
            </Row>
            {returns.length > 0 && (
                <Card title={t("receipt.returns")}>
                    {returns.map(({ id, number, at, total }) => (
                        <ListRow
                            key={id}
                            chevron
                            icon="keyboard-return"
                            hue="orange"
                            title={number}
                            subtitle={format.dateTime(at)}
                            value={format.money(total)}
                            onPress={() => navigation.push("Receipt", { id })}
                        />
                    ))}
                </Card>
            )}
            <Sheet
                visible={warning}
                title={t("void.title", { number: sale.number })}
                onClose={() => setWarning(false)}
            >
                <Text>{t("void.earlier", { date: format.date(sale.date) })}</Text>
                <Button title={t("void.instead")} onPress={fromWarning(startReturn)} />
                <Button
                    kind="tint"
                    hue="red"
                    title={t("void.anyway")}
                    onPress={fromWarning(voiding.run)}
                />
            </Sheet>
        </>
    );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "40%" } });

export default SaleActions;
