import { useState } from "react";
import OptionSheet from "../sheets/OptionSheet";
import PickerField from "./PickerField";

const SelectField = ({ options, value, onChange, ...field }) => {
    const [open, setOpen] = useState(false);
    return (
        <>
            <PickerField
                text={options.find(option => option.value === value)?.label}
                onPress={() => setOpen(true)}
                {...field}
            />
            <OptionSheet
                visible={open}
                title={field.label}
                options={options}
                value={value}
                onChange={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default SelectField;
