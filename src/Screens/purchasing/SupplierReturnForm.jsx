import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { returnToSupplier } from "../../Api/purchasing/deliveries";
import { LocationSwitcher, Notice, Page, TextField, toast } from "../../Components";
import {
    useForm,
    useFormat,
    useLocation,
    useLocationName,
    useRecordId,
    useShop,
} from "../../Hooks";
import BalanceAfter from "./BalanceAfter";
import LinesEditor from "./LinesEditor";
import LinesFooter from "./LinesFooter";
import { totalSoFar, typedLinesOf, useLines } from "./useLines";

const SupplierReturnForm = ({ supplierId, delivery }) => {
    const { t } = useTranslation("purchasing");
    const shop = useShop();
    const format = useFormat();
    const navigation = useNavigation();
    const id = useRecordId();
    const withLines = useLines({ optional: Boolean(delivery) });
    const locationId = useLocation(delivery?.locationId).id;
    const upTo = line => ({
        qty: null,
        note: t("sendBack.upTo", { quantity: format.quantity(line.qty) }),
    });

    const form = useForm({
        initial: {
            reason: "",
            lines: delivery ? typedLinesOf(format, delivery, delivery.left, upTo) : [],
        },
        onSubmit: values =>
            withLines(values.lines, async lines => {
                const sent = await returnToSupplier(shop, {
                    id,
                    locationId,
                    supplierId,
                    lines,
                    deliveryId: delivery?.id,
                    reason: values.reason,
                });
                toast(
                    t("sendBack.done", {
                        amount: format.money(sent.total),
                        name: sent.contactName,
                    }),
                );
                navigation.goBack();
            }),
    });
    const total = totalSoFar(format, form.values.lines);

    return (
        <Page
            form
            title={t("sendBack.title")}
            subtitle={useLocationName(delivery && locationId)}
            footer={<LinesFooter form={form} title={t("sendBack.title")} />}
        >
            {!delivery && <LocationSwitcher />}
            <Notice
                text={
                    delivery
                        ? t("sendBack.fromDelivery", { number: delivery.number })
                        : t("sendBack.hint")
                }
            />
            <LinesEditor form={form} closed={Boolean(delivery)} />
            <TextField label={t("reason")} {...form.field("reason")} />
            <BalanceAfter supplierId={supplierId} by={-total} />
        </Page>
    );
};

export default SupplierReturnForm;
