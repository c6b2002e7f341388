import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CodeBoxes } from '../../../components/CodeBoxes';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { SHARE_CODE_LENGTH } from '../../../domain/crawls/shareCode';
import { radii, sizes, spacing } from '../../../theme/metrics';

/** The QR code with its margin. */
const QR_TILE_HEIGHT_FRACTION = 0.25;

export function InvitationSkeleton() {
  const tileSize = useWindowDimensions().height * QR_TILE_HEIGHT_FRACTION;

  return (
    <SkeletonGroup accessibilityLabel="Getting a code" style={styles.container}>
      <CodeBoxes code="" length={SHARE_CODE_LENGTH} />
      <View style={styles.centered}>
        <Skeleton
          width={tileSize}
          height={tileSize}
          borderRadius={radii.tile}
        />
        <Skeleton width={140} height={14} />
      </View>
      <Skeleton height={sizes.button} borderRadius={radii.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gutter, paddingTop: spacing.sm },
  centered: { alignItems: 'center', gap: spacing.gutter },
});
