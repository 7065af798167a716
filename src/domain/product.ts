/** The non-consumable product's id in App Store Connect and Play Console. */
export const UNLOCK_PRODUCT_ID = 'com.snipling.unlock';

/** Active cuttings allowed without the unlock. */
export const FREE_ACTIVE_LIMIT = 5;
