import Chips from "./Chips";
import Field from "./Field";

const ChoiceField = ({ options, value, onChange, ...field }) => (
    <Field {...field}>
        <Chips wrap label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
);

export default ChoiceField;
