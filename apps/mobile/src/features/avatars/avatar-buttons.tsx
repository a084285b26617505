import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/button.tsx';
import { MINIMUM_TARGET_SIZE, spacing } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { useFilePicker } from '../documents/use-file-picker.tsx';

interface Props {
  hasAvatar: boolean;
  /** Receives a small JPEG in base64, or null to remove the avatar. A rejection is shown. */
  onChange: (avatarBase64: string | null) => Promise<void> | void;
}

export function AvatarButtons({ hasAvatar, onChange }: Props): ReactElement {
  const { files } = useServices();
  const pickAction = useFilePicker(async ({ uri, thumbnailBase64 }) => {
    files.deleteFile(uri);
    if (thumbnailBase64) await onChange(thumbnailBase64);
  });
  const removeAction = useAction(async () => onChange(null));

  if (pickAction.isRunning || removeAction.isRunning) {
    return <ActivityIndicator aria-label="Updating the photo" style={styles.buttons} />;
  }

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        <Button variant="text" label="Take photo" onPress={() => pickAction.run('camera')} />
        <Button variant="text" label="Choose photo" onPress={() => pickAction.run('library')} />
        {hasAvatar && (
          <Button
            variant="text"
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={removeAction.run}
          />
        )}
      </View>
      {pickAction.errorNotice}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.small },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: MINIMUM_TARGET_SIZE,
  },
});
