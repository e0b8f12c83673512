import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../constants/timing';

const cover = [StyleSheet.absoluteFill, { zIndex: 1 }];

/** Covers its parent for a moment, so that what has just appeared under a finger takes no second tap. */
export function TapShield(): ReactElement | null {
  const [covering, setCovering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setCovering(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A view that draws nothing would be flattened away on a phone.
  return covering ? <View collapsable={false} style={cover} /> : null;
}
