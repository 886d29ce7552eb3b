/** The name under which the keystore holds a database's key. */
export const keyNameOf = database => `key.${database}`;
