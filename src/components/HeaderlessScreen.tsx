import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Centres its content outside any navigator. The blue strip keeps the light status bar readable. */
export const HeaderlessScreen = ({
  children,
}: PropsWithChildren): ReactElement => {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{paddingBottom: bottom}}>
      <View className="bg-primary" style={{height: top}} />
      <ScrollView contentContainerClassName="grow justify-center gap-2 p-4">
        {children}
      </ScrollView>
    </View>
  );
};
