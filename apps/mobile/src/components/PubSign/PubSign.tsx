import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getInitials, selectEmblem, selectSignColor } from './signDesign';

interface PubSignProps {
  pub: { id: string; name: string };
  size?: number;
}

export const PubSign = memo(({ pub, size = 48 }: PubSignProps) => {
  const { colors } = useTheme();
  const emblem = selectEmblem(pub.name);

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        padding: Math.round(size * 0.07),
        borderRadius: size * 0.24,
        backgroundColor: selectSignColor(pub.id),
      }}
    >
      <View
        style={[
          styles.keyline,
          { borderRadius: size * 0.18, borderColor: colors.signKeyline },
        ]}
      >
        {emblem ? (
          <Icon icon={emblem} size={Math.round(size * 0.45)} color="signGold" />
        ) : (
          <AppText
            weight="bold"
            color="signGold"
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.46 }}
          >
            {getInitials(pub.name)}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keyline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});
