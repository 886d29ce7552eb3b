import { useTranslation } from "react-i18next";
import { openOrdersAt } from "../../Api/purchasing/purchases";
import { SelectField } from "../../Components";
import { useFormat, useShopQuery } from "../../Hooks";

/** Links a delivery to an open order. Nothing when there is none to link to. */
const OrderField = ({ locationId, supplierId, value, onChange, error }) => {
    const { t } = useTranslation("purchasing");
    const format = useFormat();
    const options = (useShopQuery(openOrdersAt, locationId).data ?? [])
        .filter(order => !supplierId || order.supplierId === supplierId || order.id === value)
        .map(order => ({
            value: order.id,
            label: `${order.number} · ${order.supplierName}`,
            hint: format.money(order.total),
        }));
    if (options.length === 0) return null;
    return (
        <SelectField
            icon="clipboard-list-outline"
            label={t("order.title")}
            placeholder={t("receive.noOrder")}
            options={options}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
            error={error}
        />
    );
};

export default OrderField;
