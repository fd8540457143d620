import { z } from 'zod';

/** A UUID received from a client, lowercased so that it compares equal to stored ids. */
export const idSchema = z.guid('Expected a UUID.').toLowerCase();

/** A photo URL received from a client: one that `POST /media` or a stored record returned. */
export const photoUrlSchema = z.string('Add a photo that you uploaded.').max(500);
