import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, ListRow, Row, Text } from "../../../Components";
import { lineQuantity } from "../../../Config/packText";
import { dotted, stacked } from "../../../Config/phrases";
import { statusPill } from "../../../Config/statusPill";
import { useFormat, useShop } from "../../../Hooks";
import { entryName, invoiceText } from "../../../Paper/entries";
import RowCard from "../RowCard";

const PurchaseCard = ({ doc, account }) => {
    const { id, number, open, total } = doc;
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const isSale = doc.kind === "sale";
    const maySellAgain = isSale && !account.archived && shop.can("sell");
    const status = statusPill(doc);
    const facts = dotted(format.date(doc.date), t("history.items", { count: doc.lineCount }));
    const left = open > 0 && open < total && t("history.left", { amount: format.money(open) });
    return (
        <RowCard stripe={status?.hue}>
            <Row gap="ms">
                <ListRow
                    style={styles.facts}
                    title={entryName(doc)}
                    subtitle={stacked(facts, invoiceText(doc.invoiceNumber), left)}
                    value={format.money(total)}
                    valueTone={doc.reversed ? "muted" : "blue"}
                    valueCaption={status?.text}
                    chevron={!maySellAgain}
                    onPress={() => navigate(isSale ? "Receipt" : "Delivery", { id })}
                />
                {maySellAgain && (
                    <IconButton
                        tinted
                        tone="green"
                        icon="cart-plus"
                        label={t("history.again", { number })}
                        onPress={() =>
                            navigate("Sell", { customerId: account.id, againFromId: id })
                        }
                    />
                )}
            </Row>
            {doc.found?.map((line, n) => (
                <Text key={n} variant="label">
                    {t("history.found", {
                        name: line.name,
                        qty: lineQuantity(format, line),
                        price: format.money(line.price),
                    })}
                </Text>
            ))}
        </RowCard>
    );
};

const styles = StyleSheet.create({ facts: { flex: 1 } });

export default memo(PurchaseCard);
