import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';

export const FormIntro = ({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement => (
  <View className="gap-1 px-1 pt-2">
    <AppText role="heading" variant="headline">
      {title}
    </AppText>
    <HintText>{message}</HintText>
  </View>
);
