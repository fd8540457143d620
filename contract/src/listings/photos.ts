import { z } from 'zod';

export const photoSizeSchema = z.enum(['full', 'card'], 'size must be full or card.');
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoQuerySchema = z.object({
  size: photoSizeSchema.default('full'),
  expires: z.string().max(20).optional(),
  signature: z.string().max(100).optional(),
  /** From a path in `support.open_reports`. */
  reportToken: z.uuid('reportToken must be a UUID.').optional(),
});
export type PhotoQuery = z.infer<typeof photoQuerySchema>;

export const uploadedPhotoSchema = z.object({ id: z.uuid(), url: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
