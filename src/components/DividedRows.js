import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Divider from './Divider';

export default function DividedRows({ children }) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
