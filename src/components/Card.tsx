import {Children, Fragment, isValidElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, spacing, useColors} from '../theme';

export const Divider = () => (
  <View style={[styles.divider, {backgroundColor: useColors().outline}]} />
);

export const Card = ({style, ...props}: ViewProps) => {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 2px 10px ${colors.cardShadow}`,
        },
        style,
      ]}
    />
  );
};

/** A card of rows with a divider between each two. */
export const ListCard = ({children, style, ...props}: ViewProps) => (
  <Card {...props} style={[styles.list, style]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.gap, padding: spacing.card, borderRadius: radius.card},
  list: {gap: 0, paddingVertical: 6},
  divider: {height: 1},
});
