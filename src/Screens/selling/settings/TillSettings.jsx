import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ListRow, Page, Text } from "../../../Components";
import { useFormat, useShop } from "../../../Hooks";
import PriceLevelSheet from "./PriceLevelSheet";
import RoundingSheet from "./RoundingSheet";

const TillSettings = () => {
    const { t } = useTranslation("selling");
    const format = useFormat();
    const { priceLevels = [], roundTo } = useShop().business;
    const [level, setLevel] = useState(null);
    const [rounding, setRounding] = useState(false);
    return (
        <Page title={t("settings.title")}>
            <Card title={t("settings.levels")}>
                <Text tone="muted">{t("settings.levelsHint")}</Text>
                {priceLevels
                    .filter(one => !one.archived)
                    .map(one => (
                        <ListRow
                            key={one.id}
                            icon="tag-outline"
                            hue="green"
                            title={one.name}
                            onPress={() => setLevel(one)}
                        />
                    ))}
                <Button
                    kind="tint"
                    icon="plus"
                    title={t("settings.addLevel")}
                    onPress={() => setLevel({})}
                />
            </Card>
            <Card title={t("settings.rounding")}>
                <ListRow
                    icon="cash"
                    hue="orange"
                    title={
                        roundTo
                            ? t("settings.roundsTo", { step: format.money(roundTo) })
                            : t("settings.noRounding")
                    }
                    subtitle={t("settings.roundingHint")}
                    onPress={() => setRounding(true)}
                />
            </Card>
            {level && <PriceLevelSheet level={level} onClose={() => setLevel(null)} />}
            {rounding && <RoundingSheet onClose={() => setRounding(false)} />}
        </Page>
    );
};

export default TillSettings;
