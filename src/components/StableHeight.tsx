import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

/** Never shrinks, so the rows after it keep their positions when an outcome replaces its buttons. */
export const StableHeight = ({children}: PropsWithChildren): ReactElement => {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View className="justify-center" style={{minHeight}}>
      <View
        onLayout={({nativeEvent}) =>
          setMinHeight(Math.max(minHeight, nativeEvent.layout.height))
        }>
        {children}
      </View>
    </View>
  );
};
