import type { components } from './schema.generated';

/** The API's bodies by name, such as `ApiSchemas['ListingPublic']`. */
export type ApiSchemas = components['schemas'];
