const column = type => key => ({ key, type });

/** A CSV column shows a row's `key`, under the heading `figures.<key>`. */
export const text = column("text");
export const money = column("money");
export const quantity = column("quantity");
