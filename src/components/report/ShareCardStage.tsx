import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { CARD_WIDTH, MIN_CARD_HEIGHT } from './ShareCard';

/** Frames the card and scales it to the screen. Neither affects the captured image. */
export function ShareCardStage({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const [cardHeight, setCardHeight] = useState(MIN_CARD_HEIGHT);
  const scale = Math.min(1, (width - 2 * spacing.large) / CARD_WIDTH);
  return (
    <View style={[styles.frame, { width: CARD_WIDTH * scale, height: cardHeight * scale }]}>
      <View
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
        style={[styles.content, { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 'auto',
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: `0 0 0 1px ${surfaces.chrome.divider}`,
  },
  content: { position: 'absolute', width: CARD_WIDTH },
});
