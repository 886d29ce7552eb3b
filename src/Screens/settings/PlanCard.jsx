import { useTranslation } from "react-i18next";
import { Card, Column, Icon, Pill, Row, Text } from "../../Components";
import { FREE_LIMITS } from "../../Rules/business/plans";

const PlanCard = ({ plan, isCurrent, children }) => {
    const { t } = useTranslation("settings");
    const features = t(`plan.features.${plan}`, { returnObjects: true, ...FREE_LIMITS });
    return (
        <Card
            selected={isCurrent}
            title={t(`plan.names.${plan}`)}
            action={isCurrent && <Pill solid hue="blue" text={t("plan.current")} />}
        >
            {Object.entries(features).map(([name, text]) => (
                <Row key={name} align="flex-start">
                    <Icon name="check" size="md" tone="green" />
                    <Column grow>
                        <Text>{text}</Text>
                    </Column>
                </Row>
            ))}
            {children}
        </Card>
    );
};

export default PlanCard;
