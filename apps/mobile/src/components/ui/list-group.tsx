import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Separator } from './separator';

interface ListGroupProps {
  title?: string;
  footer?: string;
  /** One row for each child. */
  children: ReactNode;
}

export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="badge" color="foregroundMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={SPACING.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="secondary" color="foregroundMuted" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.sm },
  title: { paddingHorizontal: SPACING.lg, fontWeight: '600', letterSpacing: 0.3, textTransform: 'uppercase' },
  card: { padding: 0 },
  footer: { paddingHorizontal: SPACING.lg },
});
