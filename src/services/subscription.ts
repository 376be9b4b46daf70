/** Removes the listener that a subscription registered. */
export type Unsubscribe = () => void;
