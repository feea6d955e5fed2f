const PREFIX = 'app.mesura:';

/** A sample's id in the store. It marks the sample as Mesura's, whichever phone or build wrote it. */
export const ownId = (id: string) => PREFIX + id;
export const isOwnId = (storeId?: string | null) => storeId?.startsWith(PREFIX) ?? false;
