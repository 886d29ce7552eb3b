import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { receiveGoods } from "../../Api/purchasing/deliveries";
import { findInvoice, getOrder } from "../../Api/purchasing/purchases";
import { confirm, LocationSwitcher, Notice, Page, TextField, toast } from "../../Components";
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
import { offeredMethods } from "../../Rules/money/methods";
import { billTotal, linesTotal } from "../../Rules/purchasing/bill";
import { insist } from "../../Rules/Refusal";
import ContactField from "../contacts/ContactField";
import BalanceAfter from "./BalanceAfter";
import BillFields, { paperMismatch } from "./BillFields";
import LinesEditor from "./LinesEditor";
import LinesFooter from "./LinesFooter";
import OrderField from "./OrderField";
import PaidFields, { paidOf } from "./PaidFields";
import { linesSoFar, typedLine, withLines } from "./typedLines";
import { useLinkedOrder } from "./useLinkedOrder";

const AMOUNTS = ["paid", "discount", "charges", "tax", "paperTotal"];

const forAmounts = value => Object.fromEntries(AMOUNTS.map(name => [name, value]));

const ReceiveForm = ({ product, price, order: givenOrder, supplierId: givenSupplierId = null }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const id = useRecordId();
    const { fieldsFor, mayReceive } = useLinkedOrder();

    const mayDiffer = paperTotal => {
        const message = paperMismatch(t, format, total, paperTotal);
        const confirmLabel = t("receive.anyway");
        return !message || confirm({ title: t("bill.differs"), message, confirmLabel });
    };

    const save = async (values, lines) => {
        const paid = paidOf(values, total);
        insist(paid !== null, "required", {}, "paid");
        if (!(await mayDiffer(values.paperTotal))) return false;
        if (order && !(await mayReceive(order))) return false;
        const delivery = await receiveGoods(shop, {
            ...values,
            ...{ id, locationId, lines, orderId: order?.id, tenders: { [values.method]: paid } },
            reference: paid > 0 && values.method !== "cash" ? values.reference : null,
        });
        toast(t("receive.done", { number: delivery.number }));
        return navigation.goBack();
    };

    const form = useForm({
        initial: {
            ...forAmounts(null),
            ...{ supplierId: givenSupplierId, order: null, invoiceNumber: "", photoId: null },
            ...{ date: undefined, paying: "nothing", method: "cash", reference: "" },
            lines: product ? [typedLine(format, product, { price })] : [],
            ...(givenOrder && fieldsFor(givenOrder)),
        },
        types: forAmounts("amount"),
        aliases: Object.fromEntries(
            offeredMethods(shop.business).map(method => [`tenders.${method}`, "paid"]),
        ),
        onSubmit(values) {
            // The date is undefined for today, and null while it is only half typed.
            insist(values.date !== null, "required", {}, "date");
            return withLines(format, values.lines, lines => save(values, lines));
        },
    });
    const { supplierId, order, invoiceNumber, lines } = form.values;
    const locationId = useLocation(order?.locationId).id;
    const bill = { ...form.values, lines: linesSoFar(format, lines) };
    const total = Math.max(0, billTotal(bill));
    const twin = useShopQuery(
        supplierId && invoiceNumber.trim() && !form.busy && findInvoice,
        supplierId,
        invoiceNumber,
    ).data;

    const unlinked = () => ({ order: null, lines: lines.map(line => ({ ...line, note: null })) });
    const link = useAction(async orderId =>
        form.set(orderId ? fieldsFor(await getOrder(shop, orderId), lines) : unlinked()),
    );

    return (
        <Page
            form
            title={t("receive.title")}
            subtitle={useLocationName(order && locationId)}
            footer={<LinesFooter form={form} total={total} title={t("receive.title")} />}
        >
            {!order && <LocationSwitcher />}
            <Notice text={order && t("receive.orderHint")} />
            <LinesEditor kind="delivery" {...{ form, locationId, supplierId }} />
            <ContactField
                kind="supplier"
                label={t("supplier")}
                {...form.field("supplierId")}
                onChange={chosen =>
                    form.set({ supplierId: chosen, ...(chosen !== supplierId && unlinked()) })
                }
            />
            <OrderField {...{ locationId, supplierId, order }} onChange={link.run} />
            <TextField kind="code" label={t("invoiceNumber")} {...form.field("invoiceNumber")} />
            <Notice
                hue="orange"
                text={
                    twin && t("receive.twin", { number: twin.number, date: format.date(twin.date) })
                }
            />
            <BillFields form={form} linesTotal={linesTotal(bill.lines)} total={total} />
            <PaidFields form={form} />
            {total > 0 && (
                <BalanceAfter supplierId={supplierId} by={total - paidOf(form.values, total)} />
            )}
        </Page>
    );
};

export default ReceiveForm;
