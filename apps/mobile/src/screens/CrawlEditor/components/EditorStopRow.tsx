import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAccessibilityActions } from '../../../components/createAccessibilityActions';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { SwipeRow } from '../../../components/SwipeRow';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { StopRow } from '../../../containers/StopRow';
import type { CrawlWithPubs, StopWithPub } from '../../../domain/crawls/crawl';
import { formatStopOutcome } from '../../../domain/crawls/crawlText';
import type { Leg } from '../../../domain/crawls/leg';
import {
  checkVisitOpening,
  isClosedDuringVisit,
  type Visit,
} from '../../../domain/crawls/schedule';
import { sizes } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useStopActions } from '../hooks/useStopActions';

interface EditorStopRowProps {
  crawl: CrawlWithPubs;
  stop: StopWithPub;
  visit?: Visit | null;
  nextLeg?: Leg;
  isDragged: boolean;
  onDragStart: () => void;
}

export function EditorStopRow({
  crawl,
  stop,
  visit,
  nextLeg,
  isDragged,
  onDragStart,
}: EditorStopRowProps) {
  const { shadows } = useTheme();
  const { canEdit, menuItems, openPub, swapStop, removeStop } = useStopActions(
    crawl,
    stop,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { pub, position, status } = stop;
  const accessibilityProps = createAccessibilityActions(
    Object.fromEntries(menuItems.map(item => [item.label, item.onPress])),
  );
  const rowProps = {
    ...accessibilityProps,
    pub,
    status,
    visit,
    nextLeg,
    stopNumber: position + 1,
    outcomeText: formatStopOutcome(crawl, stop),
    onPress: menuItems.length > 1 ? () => setIsMenuOpen(true) : openPub,
  };
  const editControls = (
    <>
      {isClosedDuringVisit(checkVisitOpening(pub, visit)) && (
        <TextButton
          label="Swap"
          accessibilityLabel={`Swap ${pub.name}`}
          onPress={swapStop}
        />
      )}
      <Touchable
        {...accessibilityProps}
        accessibilityLabel={`Drag to reorder ${pub.name}`}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon icon={faGripLines} color="textMuted" />
      </Touchable>
    </>
  );

  return (
    <View
      testID={isDragged ? 'dragged-stop' : undefined}
      style={isDragged && shadows.floating}
    >
      {canEdit ? (
        // A swipe would cancel the list's pan, which leaves its drag active.
        <SwipeRow
          itemName={pub.name}
          isDisabled={isDragged}
          onRemove={removeStop}
        >
          <StopRow
            {...rowProps}
            onLongPress={onDragStart}
            trailing={editControls}
          />
        </SwipeRow>
      ) : (
        <StopRow {...rowProps} />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={pub.name}
          subtitle={pub.address ?? undefined}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
