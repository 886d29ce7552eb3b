import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { receiveGoods } from "../../Api/purchasing/deliveries";
import { findInvoice, getOrder } from "../../Api/purchasing/purchases";
import { LocationSwitcher, Notice, Page, TextField, toast } from "../../Components";
import {
    useAction,
    useForm,
    useFormat,
    useLocation,
    useLocationName,
    useRecordId,
    useShop,
    useShopQuery,
} from "../../Hooks";
import { METHODS } from "../../Rules/money/methods";
import { outstandingLines } from "../../Rules/purchasing/purchasing";
import { insist } from "../../Rules/Refusal";
import ContactField from "../contacts/ContactField";
import BalanceAfter from "./BalanceAfter";
import LinesEditor from "./LinesEditor";
import LinesFooter from "./LinesFooter";
import OrderField from "./OrderField";
import PaidFields, { paidOf } from "./PaidFields";
import { totalSoFar, typedLine, typedLinesOf, useLines } from "./useLines";

const ReceiveForm = ({ product, order, supplierId: givenSupplierId = null }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const id = useRecordId();

    const fromOrder = linked => ({
        orderId: linked.id,
        orderLocationId: linked.locationId,
        supplierId: linked.supplierId,
        lines: typedLinesOf(format, linked, outstandingLines(linked), line => ({
            note: t("receive.awaited", { quantity: format.quantity(line.qty) }),
        })),
    });

    const form = useForm({
        initial: {
            supplierId: givenSupplierId,
            orderId: null,
            invoiceNumber: "",
            paying: "nothing",
            paid: null,
            method: "cash",
            lines: product ? [typedLine(format, product)] : [],
            ...(order && fromOrder(order)),
        },
        types: { paid: "amount" },
        aliases: Object.fromEntries(METHODS.map(method => [`tenders.${method}`, "paid"])),
        onSubmit: values =>
            withLines(values.lines, async lines => {
                const paid = paidOf(values, totalSoFar(format, values.lines));
                insist(paid !== null, "required", {}, "paid");
                const delivery = await receiveGoods(shop, {
                    ...values,
                    id,
                    locationId,
                    lines,
                    tenders: { [values.method]: paid },
                });
                toast(t("receive.done", { number: delivery.number }));
                navigation.goBack();
            }),
    });
    const { supplierId, orderId, orderLocationId, invoiceNumber, lines } = form.values;
    const withLines = useLines({ optional: Boolean(orderId) });
    const locationId = useLocation(orderId && orderLocationId).id;
    const total = totalSoFar(format, lines);
    const twin = useShopQuery(
        supplierId && invoiceNumber.trim() && !form.busy && findInvoice,
        supplierId,
        invoiceNumber,
    ).data;

    const link = useAction(async chosenId => {
        if (!chosenId)
            return form.set({ orderId: null, lines: lines.map(line => ({ ...line, note: null })) });
        const linked = fromOrder(await getOrder(shop, chosenId));
        // Quantities that have been typed stay as they are.
        return form.set(lines.some(line => line.qty) ? { ...linked, lines } : linked);
    });

    return (
        <Page
            form
            title={t("receive.title")}
            subtitle={useLocationName(orderId && locationId)}
            footer={<LinesFooter form={form} title={t("receive.title")} />}
        >
            {!orderId && <LocationSwitcher />}
            <Notice text={orderId && t("receive.orderHint")} />
            <LinesEditor dated form={form} />
            <ContactField
                kind="supplier"
                label={t("supplier")}
                {...form.field("supplierId")}
                onChange={chosen =>
                    form.set({
                        supplierId: chosen,
                        orderId: chosen === supplierId ? orderId : null,
                    })
                }
            />
            <OrderField
                locationId={locationId}
                supplierId={supplierId}
                {...form.field("orderId")}
                onChange={link.run}
            />
            <TextField kind="code" label={t("invoiceNumber")} {...form.field("invoiceNumber")} />
            <Notice
                hue="orange"
                text={
                    twin && t("receive.twin", { number: twin.number, date: format.date(twin.date) })
                }
            />
            <PaidFields form={form} />
            {total > 0 && (
                <BalanceAfter supplierId={supplierId} by={total - paidOf(form.values, total)} />
            )}
        </Page>
    );
};

export default ReceiveForm;
