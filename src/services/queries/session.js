// The queries that stay subscribed while a business is open. `persist: 'pinned'` always keeps them for offline use.

export const BUSINESS_QUERY = { rootDocument: 'business', persist: 'pinned' };
export const PREFERENCES_QUERY = { rootDocument: 'user', persist: 'pinned' };
export const STAFF_QUERY = { collection: 'staff', persist: 'pinned' };
export const SERVICES_QUERY = { collection: 'services', persist: 'pinned' };
export const PRODUCTS_QUERY = { collection: 'products' };
export const CUSTOMER_DIRECTORY_QUERY = { collection: 'customerDirectory', persist: 'pinned' };
