import { useState, type ReactElement } from 'react';

import { prepareFile, type PreparedFile } from './prepare-file.ts';
import type { FileSource } from '../../services/media-service.ts';
import { useServices } from '../../services/services.ts';
import { Notice } from '../../ui/notice.tsx';
import { SystemSettingsButton } from '../../ui/system-settings-button.tsx';
import { useSubmitAction, type SubmitAction } from '../../ui/use-submit-action.tsx';

function CameraDeniedNotice(): ReactElement {
  return (
    <Notice
      tone="caution"
      icon="camera-off-outline"
      message="To take a photo, allow the camera in your phone's Settings."
    >
      <SystemSettingsButton />
    </Notice>
  );
}

/** Picks, checks and compresses a file. `errorNotice` explains a refusal. */
export function useFilePicker(
  onFilePrepared: (file: PreparedFile) => Promise<void> | void,
): SubmitAction<[FileSource]> {
  const services = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const pickAction = useSubmitAction(async (source: FileSource) => {
    const isDenied = source === 'camera' && !(await services.media.requestCameraPermission());
    setIsCameraDenied(isDenied);
    if (isDenied) return;

    const pickedFile = await services.media.pickFile(source);
    if (pickedFile) await onFilePrepared(await prepareFile(services, pickedFile));
  });

  return {
    ...pickAction,
    errorNotice: isCameraDenied ? <CameraDeniedNotice /> : pickAction.errorNotice,
  };
}
