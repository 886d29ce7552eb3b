import { useTranslation } from "react-i18next";
import { errorText } from "../../Config/errorText";
import EmptyState from "../lists/EmptyState";

const ErrorState = ({ error, title, onRetry }) => {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="alert-circle-outline"
            hue="red"
            title={title ?? t("failed")}
            hint={errorText(error)}
            action={{ title: t("retry"), onPress: onRetry }}
        />
    );
};

export default ErrorState;
