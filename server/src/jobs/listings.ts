import {
  deletePhotoFiles,
  deletePhotoFilesJob,
  eraseUnattachedPhotos,
} from '../workflows/media/erase-photos';
import { flagReusedPhotos, flagReusedPhotosJob } from '../workflows/media/flag-reused-photos';
import { defineJob, type Job, type Sweep } from './job';

export const listingJobs: Job[] = [
  defineJob(deletePhotoFilesJob, (context, { mediaIds }) => deletePhotoFiles(context, mediaIds)),
  defineJob(flagReusedPhotosJob, (context, { listingId }) => flagReusedPhotos(context, listingId)),
];

export const listingSweeps: Sweep[] = [eraseUnattachedPhotos];
