import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { reverse } from "../../Api/contacts/payments";
import {
    askReason,
    Button,
    Card,
    LabelValue,
    ListRow,
    Notice,
    Page,
    Row,
    toast,
} from "../../Components";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { METHODS } from "../../Rules/money/methods";
import { insist } from "../../Rules/Refusal";
import { tendered } from "../../Rules/selling/pricing";
import DeliveryCard from "./DeliveryCard";
import LinesCard from "./LinesCard";

const DeliveryView = ({ doc }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const { navigate, push } = useNavigation();
    const { id, kind, contactId, tenders = {}, reversal, sentBack, open } = doc;
    const paid = tendered(tenders);
    const paymentStays =
        paid > 0
            ? t(contactId ? "delivery.paymentStays" : "delivery.cashStays", {
                  amount: format.money(paid),
                  name: doc.contactName,
              })
            : null;
    const sentences = (...parts) => parts.filter(Boolean).join(" ");

    const undo = useAction(async () => {
        insist(sentBack.length === 0, "deliveryHasReturn");
        const reason = await askReason({
            title: t("delivery.reverseTitle", { number: doc.number }),
            message: sentences(
                t(`delivery.reverseMessage.${contactId ? kind : "noSupplier"}`),
                doc.countedSince && t("delivery.countedSince"),
                paymentStays,
            ),
            confirmLabel: t("delivery.reverse"),
            danger: true,
        });
        if (!reason) return;
        await reverse(shop, { targetId: id, reason });
        toast(t("delivery.reversed"));
    });

    const actions = shop.can("manageStock") && !doc.reversed && (
        <Row>
            <Button
                grow
                kind="outline"
                hue="red"
                title={t("delivery.reverse")}

                onPress={undo.run}
            />
            {Boolean(contactId) && doc.left.length > 0 && (
                <Button
                    grow={2}
                    kind="outline"
                    icon="keyboard-return"
                    title={t("sendBack.title")}
                    onPress={() =>
                        navigate("SupplierReturn", { supplierId: contactId, deliveryId: id })
                    }
                />
            )}
        </Row>
    );
    const links = [
        contactId && {
            icon: "truck-outline",
            title: t("delivery.openSupplier"),
            to: ["Contact", { id: contactId }],
        },
        doc.orderId &&
            shop.can("manageStock") && {
                icon: "clipboard-list-outline",
                title: t("order.title"),
                to: ["Order", { id: doc.orderId }],
            },
        doc.deliveryId && {
            icon: "truck-check-outline",
            title: t("delivery.original"),
            to: ["Delivery", { id: doc.deliveryId }],
        },
        ...sentBack.map(back => ({
            icon: "keyboard-return",
            title: t("delivery.kinds.supplierReturn"),
            subtitle: back.number,
            value: format.money(back.total),
            to: ["Delivery", { id: back.id }],
        })),
    ].filter(Boolean);

    return (
        <Page
            title={t(`delivery.kinds.${kind}`)}
            subtitle={useLocationName(doc.locationId)}
            footer={actions}
        >
            {reversal && (
                <Notice
                    hue="red"
                    title={t("delivery.reversedOn", {
                        date: format.date(reversal.date),
                        reason: reversal.reason,
                    })}
                    text={paymentStays ?? t("delivery.countsNowhere")}
                />
            )}
            <DeliveryCard doc={doc} />
            <LinesCard
                record={doc}
                noteOf={line =>
                    line.expiry && t("lines.expires", { date: format.date(line.expiry) })
                }
            >
                {METHODS.filter(method => tenders[method] > 0).map(method => (
                    <LabelValue
                        key={method}
                        label={t("delivery.paidBy", { method: t(`methods.${method}`) })}
                        value={format.money(tenders[method])}
                    />
                ))}
                {open > 0 && (
                    <LabelValue
                        label={t("delivery.open")}
                        tone="orange"
                        value={format.money(open)}
                    />
                )}
                {open > 0 && <LabelValue label={t("delivery.due")} value={format.date(doc.due)} />}
                {Boolean(doc.reason) && <LabelValue label={t("reason")} value={doc.reason} />}
                {open > 0 && shop.can("recordMoney") && (
                    <Button
                        small
                        kind="tint"
                        hue="green"
                        icon="cash"
                        title={t("delivery.pay")}
                        onPress={() => navigate("Payment", { contactId, billId: id })}
                    />
                )}
            </LinesCard>
            {links.length > 0 && (
                <Card>
                    {links.map(({ to, ...row }) => (
                        <ListRow key={to[1].id} hue="teal" {...row} onPress={() => push(...to)} />
                    ))}
                </Card>
            )}
        </Page>
    );
};

export default DeliveryView;
