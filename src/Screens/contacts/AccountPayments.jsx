import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { listAccountPayments } from "../../Api/history";
import { PagedList, TransactionCard } from "../../Components";
import { useFormat, usePagedQuery } from "../../Hooks";
import { entryName } from "../../Paper/statement";

const AccountPayments = ({ account, scope }) => {
    const { t } = useTranslation("contacts");
    const { navigate } = useNavigation();
    const format = useFormat();
    return (
        <PagedList
            query={usePagedQuery(listAccountPayments, scope)}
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
                    subtitle={[
                        format.date(entry.date),
                        entry.method && t(`methods.${entry.method}`),
                    ]
                        .filter(Boolean)
                        .join(" · ")}
                    value={format.money(Math.abs(entry.amount))}
                    valueTone={entry.reversed ? "muted" : "blue"}
                    pills={[entry.reversed && { text: t("status.reversed"), hue: "grey" }]}
                    onPress={() => navigate("PaymentReceipt", { id: entry.id })}
                />
            )}
        />
    );
};

export default AccountPayments;
