import { registerAvatarRoutes } from './avatar-routes.ts';
import { registerDownloadRoutes } from './download-routes.ts';
import { registerEditRoutes } from './edit-routes.ts';
import { deleteAbandonedUploadsJob, deleteFilesJob } from './jobs.ts';
import { registerUploadRoutes } from './upload-routes.ts';
import type { Feature } from '../../context.ts';

export const documentsFeature: Feature = {
  registerRoutes(server, context) {
    registerUploadRoutes(server, context);
    registerDownloadRoutes(server, context);
    registerEditRoutes(server, context);
    registerAvatarRoutes(server, context);
  },
  jobs: [deleteFilesJob, deleteAbandonedUploadsJob],
};
