/** The payment methods that every business has. One that the owner names has an id of "m_…". */
export const METHODS = ["cash", "card", "transfer"];

export const METHOD_ID = /^(cash|card|transfer|m_[\w-]{1,30})$/;

/** The ids of the methods that a business offers. */
export const offeredMethods = ({ methods = [], hiddenMethods = [] }) => [
    ...METHODS.filter(id => !hiddenMethods.includes(id)),
    ...methods.filter(method => !method.archived).map(method => method.id),
];

/** The methods to list: those that are offered, and any other that is among the `used` ones. */
export const methodsShown = (business, used) => [
    ...new Set([...offeredMethods(business), ...used]),
];
