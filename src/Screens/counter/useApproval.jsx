import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet, Text } from "../../Components";
import { errorText } from "../../Config/errorText";
import { useShop } from "../../Hooks";
import PinPad from "./PinPad";

/**
 * Lets the member approve one action for staff, by PIN. The caller draws `sheet`. Both functions
 * resolve to the action's result, or to false if the sheet was closed.
 */
export const useApproval = () => {
    const { t } = useTranslation("counter");
    const shop = useShop();
    const [question, setQuestion] = useState(null);

    const ask = async (permission, action, reason) => {
        const approved = await new Promise(answer => setQuestion({ permission, reason, answer }));
        setQuestion(null);
        return approved ? approved(action) : false;
    };

    return {
        /** For an action that needs `permission`. `reason` tells the member what they approve. */
        withPermission: (permission, action, reason) =>
            shop.can(permission) ? action() : ask(permission, action, reason),

        /** For a sale, which is tried again with approval if it passes one of the owner's limits. */
        async withinLimits(action) {
            try {
                return await action();
            } catch (error) {
                if (!error.breaches || !shop.counter.canApprove("passLimits")) throw error;
                const reasons = new Set(error.breaches.map(breach => errorText(breach)));
                return ask("passLimits", action, [...reasons].join("\n"));
            }
        },

        sheet: question && (
            <Sheet title={t("approval.title")} onClose={() => question.answer(null)}>
                {Boolean(question.reason) && <Text align="center">{question.reason}</Text>}
                <Text variant="strong" align="center">
                    {t("approval.ask", { name: shop.nameOf({ userId: shop.userId }) })}
                </Text>
                <PinPad
                    onEnter={async pin =>
                        question.answer(await shop.counter.approve(question.permission, pin))
                    }
                />
            </Sheet>
        ),
    };
};
