// Nothing is laid out under Jest, and lists and maps draw nothing until they have a size.
import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { Measured } from '~/components/layout/Measured';

export const FRAME = { x: 0, y: 0, width: 390, height: 500 };
const ROW_HEIGHT = 110;

View.prototype.measure.mockImplementation(function (report) {
  report(0, 0, FRAME.width, this instanceof ScrollView ? FRAME.height : ROW_HEIGHT, 0, 0);
});

export function layOut() {
  for (const measured of screen.UNSAFE_queryAllByType(Measured)) {
    const { children, onLayout } = measured.children[0].props;
    if (children === undefined) onLayout({ nativeEvent: { layout: FRAME } });
  }
}
