import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useColors} from './theme';

/** Defines the colour variables that Tailwind classes read. Each window needs one. */
export const ThemeScope = ({children}: PropsWithChildren): ReactElement => {
  const colors = useColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([role, color]) => [
            `--color-${role}`,
            color,
          ]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
};
