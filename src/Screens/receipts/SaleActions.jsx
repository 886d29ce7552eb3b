import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, ListRow, Row, Sheet, Text } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import { useApproval } from "../counter/useApproval";
import { useVoid } from "./useVoid";

/** What can be done about a sale, and the returns that it has had. */
const SaleActions = ({ sale }) => {
    const { t } = useTranslation("selling");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const approval = useApproval();
    const voiding = useVoid(sale, approval);
    const [warning, setWarning] = useState(false);
    const returns = sale.returns.filter(one => !one.partial);
    const hasRight = shop.can("refund");
    const mayRefund =
        (hasRight || shop.counter.canApprove("refund")) && !sale.reversed && !sale.writtenOff;
    const mayVoid = mayRefund && !sale.returned;
    const closed = sale.date <= (shop.business.closedThrough ?? "");

    const startReturn = () => navigation.navigate("SaleReturn", { saleId: sale.id });
    const fromWarning = next => () => {
        setWarning(false);
        next();
    };
    const buttons = [
        mayRefund &&
            sale.returned !== "whole" && {
                title: t("returning.action"),
                icon: "keyboard-return",
                hue: "orange",
                onPress: startReturn,
            },
        mayVoid &&
            hasRight &&
            !closed && {
                title: t("receipt.correct"),
                icon: "pencil-outline",
                onPress: () => navigation.popTo("Sell", { correcting: sale.id }),
            },
        mayVoid && {
            title: t("void.action"),
            icon: "cancel",
            hue: "red",
            onPress: closed || sale.date < shop.today() ? () => setWarning(true) : voiding.run,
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
                <Card title={t(`sales.returned.${sale.returned}`)}>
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
                <Text>
                    {t(closed ? "void.closed" : "void.earlier", { date: format.date(sale.date) })}
                </Text>
                <Button title={t("void.instead")} onPress={fromWarning(startReturn)} />
                {!closed && (
                    <Button
                        kind="tint"
                        hue="red"
                        title={t("void.anyway")}
                        onPress={fromWarning(voiding.run)}
                    />
                )}
            </Sheet>
            {approval.sheet}
        </>
    );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "40%" } });

export default SaleActions;
