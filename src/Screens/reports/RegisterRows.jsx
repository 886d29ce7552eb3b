import { useState } from "react";
import { registerCsv } from "../../Api/reports/registers";
import { Icon, ListRow, Text } from "../../Components";
import { useAction } from "../../Hooks";
import RowGroup from "../settings/RowGroup";
import { registerColumns } from "./registerColumns";

const LOOKS = {
    sales: { icon: "receipt-text-outline", hue: "blue" },
    purchases: { icon: "truck-check-outline", hue: "teal" },
    payments: { icon: "cash-multiple", hue: "green" },
};

const RegisterRows = ({ view }) => {
    const { t, shop, filter, share } = view;
    const [chosen, setChosen] = useState(null);
    const saving = useAction(async name => {
        setChosen(name);
        const text = await registerCsv(shop, name, filter.query, registerColumns(view)[name]);
        await share(t(`registers.${name}.title`), text);
    });
    return (
        <>
            <RowGroup>
                {Object.entries(LOOKS).map(([name, look]) => (
                    <ListRow
                        key={name}
                        {...look}
                        title={t(`registers.${name}.title`)}
                        subtitle={t(
                            saving.busy && name === chosen
                                ? "registers.making"
                                : `registers.${name}.hint`,
                        )}
                        chevron={false}
                        right={<Icon name="tray-arrow-down" size="md" tone="blue" />}
                        disabled={saving.busy}
                        onPress={() => saving.run(name)}
                    />
                ))}
            </RowGroup>
            <Text variant="caption" tone="muted">
                {t("registers.hint")}
            </Text>
        </>
    );
};

export default RegisterRows;
