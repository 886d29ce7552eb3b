import { LabelValue } from "../../Components";
import { dotted } from "../../Config/phrases";
import { useFormat, useShop } from "../../Hooks";
import { levelsInUse } from "../../Rules/products/product";

/** What a product's packs sell for, and its prices by level. Nothing for a product with one price. */
const OtherPrices = ({ product }) => {
    const format = useFormat();
    const levels = levelsInUse(useShop().business);
    const byLevel = ({ prices }, packName) =>
        levels.map(({ id, name }) => [dotted(packName, name), prices?.[id]]);
    const ofPack = pack => [
        [`${pack.name} (${format.quantity(pack.size, product.unit)})`, pack.price],
        ...byLevel(pack, pack.name),
    ];
    return [...byLevel(product), ...(product.packs ?? []).flatMap(ofPack)]
        .filter(([, price]) => price > 0)
        .map(([label, price]) => (
            <LabelValue key={label} label={label} value={format.money(price)} />
        ));
};

export default OtherPrices;
