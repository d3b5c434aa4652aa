import { Children } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from './Text';

export const CARD = 'overflow-hidden rounded-2xl border border-line bg-card';

export function Card({ className = '', ...rest }: ViewProps) {
  return <View className={`${CARD} ${className}`} {...rest} />;
}

/** A card with a hairline between its rows. */
export function RowCard({ children }: Pick<ViewProps, 'children'>) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}

export interface CardEnds {
  first: boolean;
  last: boolean;
}

/** One row of a card that a virtualized list draws a row at a time. */
export function CardSlice({ first, last, children }: CardEnds & Pick<ViewProps, 'children'>) {
  const ends = `${first ? 'rounded-t-2xl border-t' : ''} ${last ? 'mb-2.5 rounded-b-2xl' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-b border-line bg-card ${ends}`}>
      {children}
    </View>
  );
}

export function TitledCard({ title, children }: { title: string } & Pick<ViewProps, 'children'>) {
  return (
    <Card className="gap-1.5 p-3.5">
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}
