import { useState } from "react";
import { useTranslation } from "react-i18next";
import { offerMethod } from "../../Api/money/methods";
import { Button, ListRow, Notice, Page, showFailure, SwitchField } from "../../Components";
import { useFormat, useShop } from "../../Hooks";
import RowGroup from "../settings/RowGroup";
import MethodSheet from "./MethodSheet";

const PaymentMethods = () => {
    const { t } = useTranslation("money", { keyPrefix: "ways" });
    const shop = useShop();
    const format = useFormat();
    const [editing, setEditing] = useState(null);
    const { methods = [], hiddenMethods = [] } = shop.business;
    return (
        <Page
            title={t("title")}
            footer={<Button icon="plus" title={t("add")} onPress={() => setEditing({})} />}
        >
            <RowGroup>
                <ListRow title={format.method("cash")} subtitle={t("always")} />
                {["card", "transfer"].map(id => (
                    <SwitchField
                        key={id}
                        label={format.method(id)}
                        value={!hiddenMethods.includes(id)}
                        onChange={on => offerMethod(shop, id, on).catch(showFailure)}
                    />
                ))}
                {methods.map(method => (
                    <ListRow
                        key={method.id}
                        title={method.name}
                        subtitle={method.archived && t("archived")}
                        onPress={() => setEditing(method)}
                    />
                ))}
            </RowGroup>
            <Notice text={t("hint")} />
            {editing && <MethodSheet method={editing} onClose={() => setEditing(null)} />}
        </Page>
    );
};

export default PaymentMethods;
