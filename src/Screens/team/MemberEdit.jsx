import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getMember } from "../../Api/business/team";
import { LoadedPage } from "../../Components";
import { useShopQuery } from "../../Hooks";
import InviteLink from "./InviteLink";
import MemberForm from "./MemberForm";

/** Invites someone or, given `id`, changes their access. */
const MemberEdit = ({ route }) => {
    const { t } = useTranslation("team");
    const id = route.params?.id;
    const query = useShopQuery(id && getMember, id);
    const [invite, setInvite] = useState(null);

    if (invite) return <InviteLink {...invite} />;
    if (!id) return <MemberForm onInvited={setInvite} />;
    return (
        <LoadedPage query={query} title={t("member")}>
            {member => <MemberForm member={member} onInvited={setInvite} />}
        </LoadedPage>
    );
};

export default MemberEdit;
