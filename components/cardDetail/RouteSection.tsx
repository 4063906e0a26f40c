import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, spacing, textStyles } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import { CHANGE_TYPE_LABELS } from '@/domain/labels';

import { MethodBadge } from '../MethodBadge';
import { Section } from '../Section';
import { Caption, Text } from '../Text';
import { StateProgress } from './StateProgress';

/** IBM Plex Mono advances 0.6 em per character. */
const LARGE_CHARACTER_WIDTH = 0.6 * textStyles.codeLarge.fontSize;

export function RouteSection({
  endpoint: { method, route, changeType, state },
}: {
  endpoint: Endpoint;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLargeLine = route.length * LARGE_CHARACTER_WIDTH * fontScale <= width - 2 * GUTTER;
  return (
    <Section>
      <View style={styles.kindLine}>
        <MethodBadge method={method} />
        <Caption>{CHANGE_TYPE_LABELS[changeType]}</Caption>
      </View>
      <Text selectable role="heading" variant={fitsOneLargeLine ? 'codeLarge' : 'codeMedium'}>
        {route}
      </Text>
      <StateProgress state={state} />
    </Section>
  );
}

const styles = StyleSheet.create({
  kindLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
