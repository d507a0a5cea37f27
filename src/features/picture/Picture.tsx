import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { AppPath } from '../../services/types';
import { radius, useColors } from '../../ui/theme';

export function Picture({ path, ...props }: ImageProps & { path: AppPath }) {
  const { files } = useServices();
  // Never cached on disk, so that no copy outlives a deleted photo.
  return (
    <Image source={{ uri: files.uri(path) }} cachePolicy="memory" recyclingKey={path} {...props} />
  );
}

/** The whole picture, across the page. A missing file takes no room. */
export function WidePicture({ path, label }: { path: AppPath; label: string }) {
  const colors = useColors();
  const [missingPath, setMissingPath] = useState<AppPath | null>(null);
  if (path === missingPath) return null;
  return (
    <Picture
      path={path}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      onError={() => setMissingPath(path)}
      style={[styles.wide, { backgroundColor: colors.track }]}
    />
  );
}

const styles = StyleSheet.create({ wide: { height: 180, borderRadius: radius.card } });
