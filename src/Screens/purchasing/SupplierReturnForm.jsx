import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { returnToSupplier } from "../../Api/purchasing/deliveries";
import { quoteSendingBack } from "../../Api/purchasing/sendingBack";
import {
    AmountField,
    confirm,
    LocationSwitcher,
    Notice,
    Page,
    TextField,
    toast,
} from "../../Components";
import { inPacks } from "../../Config/packText";
import { dotted } from "../../Config/phrases";
import {
    useForm,
    useFormat,
    useLocation,
    useLocationName,
    useRecordId,
    useShop,
    useSteadyQuery,
} from "../../Hooks";
import { billTotal } from "../../Rules/purchasing/bill";
import BalanceAfter from "./BalanceAfter";
import LinesEditor from "./LinesEditor";
import LinesFooter from "./LinesFooter";
import { linesSoFar, typedLinesOf, withLines } from "./typedLines";

const SupplierReturnForm = ({ supplierId, delivery }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const id = useRecordId();
    const locationId = useLocation(delivery?.locationId).id;
    const source = { locationId, supplierId, deliveryId: delivery?.id };

    const blankLine = line => ({
        ...line,
        qty: null,
        note: dotted(
            line.expiry && t("lines.expires", { date: format.date(line.expiry) }),
            t("sendBack.upTo", {
                quantity: inPacks(format, line.qty, delivery.products[line.productId] ?? {}),
            }),
        ),
    });

    const isMeant = ({ beyond, dearer }) => {
        const message = [
            ...beyond.map(({ name, left }) =>
                t(delivery ? "sendBack.beyondDelivery" : "sendBack.beyond", {
                    name,
                    quantity: format.quantity(left),
                }),
            ),
            ...dearer.map(({ name, charged }) =>
                t("sendBack.dearer", { name, cost: format.money(charged) }),
            ),
        ].join("\n");
        const confirmLabel = t("sendBack.anyway");
        return !message || confirm({ title: t("sendBack.moreTitle"), message, confirmLabel });
    };

    const form = useForm({
        initial: {
            reason: "",
            tax: null,
            lines: delivery ? typedLinesOf(format, delivery, delivery.left.map(blankLine)) : [],
        },
        types: { tax: "amount" },
        onSubmit: values =>
            withLines(format, values.lines, async lines => {
                const quote = await quoteSendingBack(shop, { ...source, lines });
                if (!(await isMeant(quote))) return false;
                const sent = await returnToSupplier(shop, {
                    ...{ ...values, ...source, id, lines },
                    moreThanCame: quote.beyond.length > 0,
                });
                const amount = format.money(sent.total);
                toast(t("sendBack.done", { amount, name: sent.contactName }));
                return navigation.goBack();
            }),
    });
    const lines = linesSoFar(format, form.values.lines);
    const usualTax = useSteadyQuery(quoteSendingBack, { ...source, lines }).data?.tax ?? 0;
    const total = billTotal({ lines, tax: form.values.tax ?? usualTax });
    const tax = form.field("tax");
    const discounted =
        delivery?.discount && t("sendBack.discounted", { amount: format.money(delivery.discount) });

    return (
        <Page
            form
            title={t("sendBack.title")}
            subtitle={useLocationName(delivery && locationId)}
            footer={<LinesFooter form={form} total={total} title={t("sendBack.title")} />}
        >
            {!delivery && <LocationSwitcher />}
            <Notice
                text={
                    delivery
                        ? t("sendBack.fromDelivery", { number: delivery.number })
                        : t("sendBack.hint")
                }
            />
            <Notice hue="orange" text={discounted} />
            <LinesEditor
                kind={delivery ? "fromDelivery" : "sendBack"}
                {...{ form, locationId, supplierId }}
            />
            {Boolean(usualTax || tax.value) && (
                <AmountField
                    label={t("sendBack.tax")}
                    placeholder={format.amountText(usualTax)}
                    hint={t("sendBack.taxHint", { amount: format.money(usualTax) })}
                    {...tax}
                />
            )}
            <TextField label={t("reason")} {...form.field("reason")} />
            <BalanceAfter supplierId={supplierId} by={-total} />
        </Page>
    );
};

export default SupplierReturnForm;
