import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { saveOrder } from "../../Api/purchasing/orders";
import { DateField, LocationSwitcher, Page } from "../../Components";
import { useForm, useFormat, useLocation, useShop } from "../../Hooks";
import ContactField from "../contacts/ContactField";
import LinesEditor from "./LinesEditor";
import LinesFooter from "./LinesFooter";
import { typedLinesOf, useLines } from "./useLines";

const OrderForm = ({ order }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const here = useLocation();
    const withLines = useLines();
    const [initial] = useState(() => ({
        supplierId: order?.supplierId ?? null,
        expectedDate: order?.expectedDate ?? null,
        lines: order ? typedLinesOf(format, order, order.lines) : [],
    }));
    const form = useForm({
        initial,
        onSubmit: values =>
            withLines(values.lines, async lines => {
                const fields = order
                    ? { ...form.changed, id: order.id }
                    : { ...values, locationId: here.id };
                const saved = await saveOrder(shop, { ...fields, ...(fields.lines && { lines }) });
                if (order) navigation.goBack();
                else navigation.replace("Order", { id: saved.id });
            }),
    });
    return (
        <Page
            form
            title={t(order ? "order.edit" : "order.new")}
            subtitle={order?.number}
            footer={<LinesFooter form={form} title={t("order.save")} />}
        >
            {!order && <LocationSwitcher />}
            <ContactField
                required
                kind="supplier"
                label={t("supplier")}
                {...form.field("supplierId")}
            />
            <DateField clearable label={t("order.expected")} {...form.field("expectedDate")} />
            <LinesEditor form={form} />
        </Page>
    );
};

export default OrderForm;
