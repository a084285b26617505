import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { getImageDataUri } from './base64.ts';
import type { PreparedFile } from './prepare-file.ts';
import { useFilePicker } from './use-file-picker.tsx';
import { IconButton } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { avatarSizes, spacing } from '../../ui/theme.ts';

interface Props {
  file: PreparedFile | null;
  onChange: (file: PreparedFile | null) => void;
}

function ChosenFileCard({
  file: { fileName, thumbnailBase64 },
  onRemove,
}: {
  file: PreparedFile;
  onRemove: () => void;
}): ReactElement {
  const thumbnail = thumbnailBase64 ? (
    <Image source={{ uri: getImageDataUri(thumbnailBase64) }} style={styles.thumbnail} />
  ) : null;

  return (
    <ListCard>
      <ListRow
        title={fileName ?? 'Photo'}
        icon="file-pdf-box"
        leading={thumbnail}
        trailing={<IconButton icon="close" label="Choose another file" onPress={onRemove} />}
      />
    </ListCard>
  );
}

export function FileInput({ file, onChange }: Props): ReactElement {
  const pickAction = useFilePicker(onChange);

  if (file) return <ChosenFileCard file={file} onRemove={() => onChange(null)} />;
  if (pickAction.isRunning) {
    return (
      <ListCard>
        <ListRow title="Getting your file ready" leading={<ActivityIndicator aria-hidden />} />
      </ListCard>
    );
  }

  return (
    <Column>
      {pickAction.errorNotice}
      <ListCard>
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          description="Needs your permission to use the camera"
          onPress={() => pickAction.run('camera')}
        />
        <ListRow
          icon="image-outline"
          title="Choose a photo"
          description="Its location is removed"
          onPress={() => pickAction.run('library')}
        />
        <ListRow
          icon="folder-outline"
          title="Choose a file"
          description="PDF or image, up to 25 MB"
          onPress={() => pickAction.run('files')}
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: avatarSizes.large, height: avatarSizes.large, borderRadius: spacing.small },
});
