import Icon from "../display/Icon";
import ListRow from "../lists/ListRow";

const CheckRow = ({ value, onChange, ...row }) => (
    <ListRow
        role="checkbox"
        aria-checked={value}
        chevron={false}
        onPress={() => onChange(!value)}
        right={
            <Icon
                name={value ? "checkbox-marked" : "checkbox-blank-outline"}
                tone={value ? "blue" : "muted"}
            />
        }
        {...row}
    />
);

export default CheckRow;
