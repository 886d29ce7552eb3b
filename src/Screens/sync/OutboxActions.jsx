import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { bookAsPayment, discardItem, retryItem, saveAsArchived } from "../../Api/sync/outbox";
import { Button, Column, confirm, Row } from "../../Components";
import { errorText } from "../../Config/errorText";
import { useAction, useFormat, useShop } from "../../Hooks";
import { isPlanRefusal } from "../../stores/failures";
import SameProductButton from "../products/SameProductButton";

const EDITORS = {
    product: "ProductEdit",
    contact: "ContactEdit",
    order: "OrderEdit",
    expense: "ExpenseEdit",
    category: "Categories",
    location: "Locations",
    business: "BusinessDetails",
};

/** What can be done about an item that is refused or waiting. */
const OutboxActions = ({ item: { seq, error, remedies, payload, document }, title }) => {
    const { t } = useTranslation("sync");
    const navigation = useNavigation();
    const shop = useShop();
    const format = useFormat();
    const { run, busy } = useAction(async (remedy, question) => {
        if (!question || (await confirm(question))) await remedy(shop, seq);
    });

    const asking = (name, remedy, { danger, further } = {}) => {
        const words = part =>
            t(`sync.${name}.${part}`, { what: title, amount: format.money(remedies.payOut) });
        const question = {
            title: words("title"),
            message: [words("message"), further].filter(Boolean).join(" "),
            confirmLabel: words("action"),
            danger,
        };
        return { title: words("action"), onPress: () => run(remedy, question) };
    };
    // A screen that this member may not use is not among the routes.
    const opening = (screen, label, params) =>
        navigation.getState().routeNames.includes(screen) && {
            title: label,
            onPress: () => navigation.navigate(screen, params),
        };

    const customer = (document?.target ?? document)?.contactName;
    const fixes = [
        isPlanRefusal(error)
            ? opening("Plan", t("upgrade.seePlans"))
            : opening(EDITORS[remedies.edit], t("sync.fix"), {
                  id: payload.rowId,
                  kind: document?.party,
                  refusal: { field: error.field, message: errorText(error) },
              }),
        remedies.archive &&
            asking("archive", saveAsArchived, {
                further: remedies.edit === "product" && t("sync.archive.codes"),
            }),
        remedies.payOut + remedies.payIn > 0 &&
            asking(payload.corrects ? "difference" : "payOut", bookAsPayment, {
                further: !payload.corrects && customer && t("sync.payOut.owed", { name: customer }),
            }),
    ].filter(Boolean);
    const shared = { small: true, disabled: busy };

    return (
        <Column gap="sm">
            {fixes.map((fix, index) => (
                <Button key={fix.title} kind={index ? "tint" : "solid"} {...shared} {...fix} />
            ))}
            {remedies.edit === "product" && payload.isNew && (
                <SameProductButton id={payload.rowId} />
            )}
            <Row>
                <Button
                    grow
                    kind="tint"
                    title={t("retry")}
                    onPress={() => run(retryItem)}
                    {...shared}
                />
                <Button
                    grow
                    kind="tint"
                    hue="red"
                    {...shared}
                    {...asking("discard", discardItem, { danger: true })}
                />
            </Row>
        </Column>
    );
};

export default OutboxActions;
