import type { photos as source } from '../en/photos';

export const photos = {} satisfies typeof source;
