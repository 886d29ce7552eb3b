import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { markHidden } from "../../../Api/documents";
import { listAccountPayments } from "../../../Api/contacts/history";
import { PagedList, TransactionCard } from "../../../Components";
import { dotted } from "../../../Config/phrases";
import { useFormat, usePagedQuery } from "../../../Hooks";
import { entryName } from "../../../Paper/entries";

const loadPayments = async (shop, scope) => {
    const page = await listAccountPayments(shop, scope);
    return { ...page, items: await markHidden(shop, page.items) };
};

const AccountPayments = ({ account, scope }) => {
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const format = useFormat();
    return (
        <PagedList
            query={usePagedQuery(loadPayments, scope)}
            empty={{
                icon: "cash",
                title: t("history.noPayments"),
                hint: scope.from && t("history.widen"),
            }}
            renderItem={entry => (
                <TransactionCard
                    icon={entry.kind === "payment" ? "cash" : "eraser"}
                    hue={entry.amount < 0 ? "green" : "orange"}
                    title={entryName(entry, account.kind)}
                    subtitle={dotted(
                        format.date(entry.date),
                        entry.method && t(`methods.${entry.method}`),
                    )}
                    value={format.money(Math.abs(entry.amount))}
                    valueTone={entry.reversed ? "muted" : "blue"}
                    pills={[entry.reversed && { text: t("billStatus.reversed"), hue: "grey" }]}
                    onPress={
                        entry.hidden
                            ? undefined
                            : () => navigate("PaymentReceipt", { id: entry.id })
                    }
                />
            )}
        />
    );
};

export default AccountPayments;
