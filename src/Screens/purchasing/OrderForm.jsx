import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveOrder } from "../../Api/purchasing/orders";
import { DateField, LabelValue, LocationSwitcher, Page } from "../../Components";
import { useForm, useFormat, useLocation, useShop } from "../../Hooks";
import { linesTotal, priceOfLines } from "../../Rules/purchasing/bill";
import { hasArrivals } from "../../Rules/purchasing/order";
import ContactField from "../contacts/ContactField";
import LinesEditor from "./LinesEditor";
import LinesFooter from "./LinesFooter";
import { linesSoFar, typedLinesOf, withLines } from "./typedLines";

const withPrice = line => ({ ...line, price: priceOfLines([line]) });

const OrderForm = ({ order }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const here = useLocation();
    const [initial] = useState(() => ({
        supplierId: order?.supplierId ?? null,
        expectedDate: order?.expectedDate ?? null,
        lines: order ? typedLinesOf(format, order, order.lines.map(withPrice)) : [],
    }));
    const form = useForm({
        initial,
        onSubmit: values =>
            withLines(format, values.lines, async lines => {
                const fields = order
                    ? { ...form.changed, id: order.id }
                    : { ...values, locationId: here.id };
                const saved = await saveOrder(shop, { ...fields, ...(fields.lines && { lines }) });
                if (order) navigation.goBack();
                else navigation.replace("Order", { id: saved.id });
            }),
    });
    const total = linesTotal(linesSoFar(format, form.values.lines));
    return (
        <Page
            form
            title={t(order ? "order.edit" : "order.new")}
            subtitle={order?.number}
            footer={<LinesFooter form={form} total={total} title={t("order.save")} />}
        >
            {!order && <LocationSwitcher />}
            {order && hasArrivals(order) ? (
                <LabelValue label={t("supplier")} value={order.supplier?.name} />
            ) : (
                <ContactField
                    required
                    kind="supplier"
                    label={t("supplier")}
                    {...form.field("supplierId")}
                />
            )}
            <DateField clearable label={t("order.expected")} {...form.field("expectedDate")} />
            <LinesEditor
                kind="order"
                form={form}
                locationId={order?.locationId ?? here.id}
                supplierId={form.values.supplierId}
            />
        </Page>
    );
};

export default OrderForm;
