import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';

import { HeaderButton } from '@app/components/HeaderButton';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { useSettings } from '@app/hooks/useSettings';
import { ThemeProvider, useTheme } from '@app/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from '@app/theme/typography';

type Props = { spaceName: string; right?: ReactNode };

/** Applies the enclosing theme to the native header, which renders outside the screen's providers. */
export function QuickAddHeader({ spaceName, right }: Props): ReactElement {
  const navigation = useNavigation();
  const { colors, scheme } = useTheme();
  const { accentHex } = useSettings();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerStyle: { backgroundColor: colors.background },
      headerTitleStyle: {
        color: colors.text,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: TEXT_STYLES.body.fontSize,
      },
    });
  }, [navigation, colors]);

  return (
    <ScreenHeader
      title={`Add to ${spaceName}`}
      left={
        <ThemeProvider theme={scheme} accentHex={accentHex}>
          <HeaderButton label="Cancel" onPress={navigation.goBack} />
        </ThemeProvider>
      }
      right={right}
    />
  );
}
