import { endpoints } from '@care/domain/api/endpoints';
import { formatBytes } from '@care/domain/bytes/format-bytes';
import type { Document } from '@care/domain/documents/document';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { getImageDataUri } from './base64.ts';
import { describeDocument } from './describe-document.ts';
import { documentKindIcons } from './document-icons.ts';
import { useCachedImage } from './use-cached-image.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { BORDER_WIDTH, CORNER_RADIUS, spacing, useAppTheme } from '../../ui/theme.ts';

function Thumbnail({ document }: { document: Document }): ReactElement {
  const { colors } = useAppTheme();
  const { id: documentId, childId, storageKey, hasThumbnail, kind, mimeType, sizeBytes } = document;
  const params = { childId, documentId };
  const thumbnailBase64 = useCachedImage(
    hasThumbnail
      ? {
          childId,
          storageKey,
          createUrl: (api) => api.sendRequest(endpoints.createThumbnailUrl, { params }),
        }
      : null,
  );

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}>
      {thumbnailBase64 ? (
        <Image source={{ uri: getImageDataUri(thumbnailBase64) }} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon name={documentKindIcons[kind]} size="large" color={colors.primary} />
          <Text variant="secondary" color={colors.onPrimaryContainer}>
            {`${mimeType === 'application/pdf' ? 'PDF' : 'Photo'} · ${formatBytes(sizeBytes)}`}
          </Text>
        </>
      )}
    </View>
  );
}

export function DocumentTile({ document }: { document: Document }): ReactElement {
  const { colors } = useAppTheme();
  const description = describeDocument(document);

  return (
    <TouchableRipple
      role="button"
      aria-label={`${document.title}. ${description}`}
      onPress={() => router.navigate(`/document?documentId=${document.id}`)}
      borderless
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <View>
        <Thumbnail document={document} />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={3}>
            {document.title}
          </Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: CORNER_RADIUS, borderWidth: BORDER_WIDTH },
  thumbnail: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
  },
  caption: { gap: spacing.tiny, padding: spacing.small + spacing.tiny },
});
