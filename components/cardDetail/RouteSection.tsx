import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';
import { CHANGE_TYPE_LABELS } from '@/domain/labels';

import { MethodBadge } from '../MethodBadge';
import { Section } from '../Section';
import { Caption, Text } from '../Text';
import { StateProgress } from './StateProgress';

/** A longer route takes the smaller font, so that the gate stays on the first screenful. */
const MAX_LARGE_ROUTE_LENGTH = 60;

export function RouteSection({
  endpoint: { method, route, changeType, state },
}: {
  endpoint: Endpoint;
}): ReactElement {
  return (
    <Section>
      <View style={styles.kindLine}>
        <MethodBadge method={method} />
        <Caption>{CHANGE_TYPE_LABELS[changeType]}</Caption>
      </View>
      <Text
        selectable
        role="heading"
        variant={route.length > MAX_LARGE_ROUTE_LENGTH ? 'code' : 'codeLarge'}
      >
        {route}
      </Text>
      <StateProgress state={state} />
    </Section>
  );
}

const styles = StyleSheet.create({
  kindLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
