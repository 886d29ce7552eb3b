import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { describeInvite } from "../../Api/signIn/users";
import { useSession } from "../../stores/session";

/** The values for a sentence about the invite on offer. Until the server has answered, it is said in general. */
export const useInvite = () => {
    const { t } = useTranslation();
    const { client, link } = useSession();
    const { data } = useQuery({
        queryKey: ["invite", link?.token],
        queryFn: () => describeInvite(client, link.token),
        enabled: link?.kind === "invite" && client !== null,
    });
    return (
        data && {
            context: "named",
            business: data.businessName,
            role: t(`roles.${data.role}`).toLowerCase(),
        }
    );
};
