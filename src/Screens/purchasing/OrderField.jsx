import { useTranslation } from "react-i18next";
import { openOrdersAt } from "../../Api/purchasing/purchases";
import { SelectField } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat, useShopQuery } from "../../Hooks";

/** Links a delivery to an open order. Nothing when there is none to link to. */
const OrderField = ({ locationId, supplierId, order: linked, onChange }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const options = (useShopQuery(openOrdersAt, locationId).data ?? [])
        .filter(order => !supplierId || order.supplierId === supplierId)
        .map(order => ({
            value: order.id,
            label: dotted(order.number, order.supplierName),
            hint: format.money(order.total),
        }));
    if (options.length === 0 && !linked) return null;
    return (
        <SelectField
            icon="clipboard-list-outline"
            label={t("order.title")}
            placeholder={t("receive.noOrder")}
            options={options}
            value={linked?.id}
            text={linked && dotted(linked.number, linked.supplier?.name)}
            onChange={onChange}
            onClear={() => onChange(null)}
        />
    );
};

export default OrderField;
