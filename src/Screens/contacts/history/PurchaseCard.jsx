import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow, Pill, Row, Text } from "../../../Components";
import { lineQuantity } from "../../../Config/packText";
import { dotted } from "../../../Config/phrases";
import { statusPill } from "../../../Config/statusPill";
import { useFormat, useShop } from "../../../Hooks";
import { entryName, invoiceText } from "../../../Paper/entries";

const PurchaseCard = ({ doc, account }) => {
    const { id, number, status, open, total } = doc;
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const isSale = doc.kind === "sale";
    const facts = dotted(
        format.date(doc.date),
        t("history.items", { count: doc.lineCount }),
        invoiceText(doc.invoiceNumber),
    );
    return (
        <Card>
            <ListRow
                title={entryName(doc)}
                subtitle={facts}
                value={format.money(total)}
                valueTone={doc.reversed ? "muted" : "blue"}
                valueCaption={
                    open > 0 && open < total && t("history.left", { amount: format.money(open) })
                }
                onPress={() => navigate(isSale ? "Receipt" : "Delivery", { id })}
            />
            {doc.found?.map((line, n) => (
                <Text key={n} variant="label">
                    {t("history.found", {
                        name: line.name,
                        qty: lineQuantity(format, line),
                        price: format.money(line.price),
                    })}
                </Text>
            ))}
            <Row spread wrap>
                {status && <Pill {...statusPill(doc)} />}
                {isSale && !account.archived && shop.can("sell") && (
                    <Button
                        small
                        kind="text"
                        icon="cart-plus"
                        title={t("history.again")}
                        label={t("history.againLabel", { number })}
                        onPress={() =>
                            navigate("Sell", { customerId: account.id, againFromId: id })
                        }
                    />
                )}
            </Row>
        </Card>
    );
};

export default memo(PurchaseCard);
