import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PRESETS, periodOf } from "../../Config/periods";
import { useFormat } from "../../Hooks/useFormat";
import { useShop } from "../../Hooks/useShop";
import Button from "../buttons/Button";
import Chips from "./Chips";
import DateField from "./DateField";
import Divider from "../layout/Divider";
import PickerField from "./PickerField";
import Sheet from "../sheets/Sheet";

const RangeSheet = ({ value, presets, onChange, onClose }) => {
    const { t } = useTranslation();
    const today = useShop().today();
    const [from, setFrom] = useState(value.from ?? today);
    const [to, setTo] = useState(value.to ?? today);
    const choose = range => {
        onClose();
        onChange(range);
    };
    const apply = () => {
        const [first, last] = [from, to].sort();
        choose({ preset: "custom", from: first, to: last });
    };
    return (
        <Sheet
            title={t("range.label")}
            onClose={onClose}
            footer={<Button title={t("apply")} disabled={!from || !to} onPress={apply} />}
        >
            <Chips
                wrap
                label={t("range.label")}
                options={presets.map(preset => ({ value: preset, label: t(`range.${preset}`) }))}
                value={value.preset}
                onChange={preset => choose(periodOf(preset, today))}
            />
            <Divider />
            <DateField label={t("range.from")} value={from} max={today} onChange={setFrom} />
            <DateField label={t("range.to")} value={to} max={today} onChange={setTo} />
        </Sheet>
    );
};

/** `value` is { preset, from, to }, as `useDateRange` keeps it. */
const DateRange = ({ value, onChange, allowAll, grow }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const dates = value.from && format.period(value);
    const custom = value.preset === "custom";
    return (
        <>
            <PickerField
                hideLabel
                grow={grow}
                icon="calendar-range"
                label={t("range.label")}
                text={custom ? dates : t(`range.${value.preset}`)}
                detail={!custom && !grow && dates}
                onPress={() => setOpen(true)}
            />
            {open && (
                <RangeSheet
                    value={value}
                    presets={allowAll ? [...PRESETS, "all"] : PRESETS}
                    onChange={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

export default DateRange;
