import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { reverse } from "../../Api/contacts/payments";
import { askReason, Button, LabelValue, Notice, Page, Row, toast } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useAction, useFormat, useLocationName, useShop } from "../../Hooks";
import { sum } from "../../Rules/arithmetic";
import { insist } from "../../Rules/Refusal";
import PhotoViewer from "../products/PhotoViewer";
import DeliveryCard from "./DeliveryCard";
import LinesCard from "./LinesCard";
import RelatedCard from "./RelatedCard";

const DeliveryView = ({ doc }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const { navigate } = useNavigation();
    const { id, kind, contactId, payments, reversal, sentBack, open } = doc;
    const [viewing, setViewing] = useState(false);
    const unreversed = payments.filter(payment => !payment.reversed);
    const paid = sum(unreversed, payment => payment.amount);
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
    const pay = open > 0 && shop.can("recordMoney") && (
        <Button
            icon="cash"
            title={t("delivery.pay")}
            onPress={() =>
                navigate("Payment", { contactId, billId: id, locationId: doc.locationId })
            }
        />
    );
    const related = [
        doc.photoId && {
            icon: "paperclip",
            title: t("bill.photoId"),
            onPress: () => setViewing(true),
        },
        contactId && {
            icon: "truck-outline",
            title: t("delivery.openSupplier"),
            opens: ["Contact", contactId],
        },
        doc.orderId &&
            shop.can("manageStock") && {
                icon: "clipboard-list-outline",
                title: t("order.title"),
                opens: ["Order", doc.orderId],
            },
        doc.deliveryId && {
            icon: "truck-check-outline",
            title: t("delivery.original"),
            opens: ["Delivery", doc.deliveryId],
        },
        ...sentBack.map(back => ({
            icon: "keyboard-return",
            title: t("delivery.kinds.supplierReturn"),
            subtitle: back.number,
            value: format.money(back.total),
            opens: ["Delivery", back.id],
        })),
        ...payments.map(payment => ({
            icon: "cash",
            title: t(payment.reversed ? "delivery.paymentReversed" : "delivery.payment"),
            subtitle: dotted(format.method(payment.method), doc.reference),
            value: format.money(payment.amount),
            valueTone: payment.reversed ? "muted" : undefined,
            opens: ["PaymentReceipt", payment.id],
        })),
    ];
    const expiries = ({ expiry, batches = [{ expiry }] }) =>
        dotted(
            ...batches.map(
                batch => batch.expiry && t("lines.expires", { date: format.date(batch.expiry) }),
            ),
        );

    return (
        <Page
            title={t(`delivery.kinds.${kind}`)}
            subtitle={useLocationName(doc.locationId)}
            footer={
                (actions || pay) && (
                    <>
                        {actions}
                        {pay}
                    </>
                )
            }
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
            <LinesCard record={doc} noteOf={expiries}>
                {unreversed.map(({ method, amount }) => (
                    <LabelValue
                        key={method}
                        label={t("delivery.paidBy", { method: format.method(method) })}
                        value={format.money(amount)}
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
            </LinesCard>
            <RelatedCard rows={related} />
            <PhotoViewer
                id={doc.photoId}
                title={t("bill.photoId")}
                visible={viewing}
                onClose={() => setViewing(false)}
            />
        </Page>
    );
};

export default DeliveryView;
