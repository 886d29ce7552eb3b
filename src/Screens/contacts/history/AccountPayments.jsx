import { useTranslation } from "react-i18next";
import { listAccountPayments } from "../../../Api/contacts/history";
import { PagedList } from "../../../Components";
import { usePagedQuery } from "../../../Hooks";
import StatementLine from "../statement/StatementLine";

const AccountPayments = ({ account, scope }) => {
    const { t } = useTranslation("contacts");
    const empty = {
        icon: "cash",
        title: t("history.noPayments"),
        hint: scope.from && t("history.widen"),
    };
    return (
        <PagedList
            query={usePagedQuery(listAccountPayments, scope)}
            empty={!scope.query && empty}
            renderItem={line => <StatementLine line={line} party={account.kind} />}
        />
    );
};

export default AccountPayments;
