import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppTextInput } from '@app/components/AppTextInput';
import { FieldError } from '@app/components/FieldError';
import { IconTile } from '@app/components/IconTile';
import { ListSection } from '@app/components/ListSection';
import { MAX_SPACE_NAME_LENGTH, type SpaceFields } from '@app/domain/space';
import type { ValidationCode } from '@app/domain/validation';
import { describeLengthLimit } from '@app/domain/validationMessages';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { FONT_FAMILIES } from '@app/theme/typography';

function getErrorMessage(errorCode: ValidationCode): string {
  switch (errorCode) {
    case 'duplicate_name':
      return 'That name is already used by another space.';
    case 'too_long':
      return describeLengthLimit('the name', MAX_SPACE_NAME_LENGTH);
    default:
      return 'Give this space a name.';
  }
}

type Props = {
  fields: SpaceFields;
  errorCode: ValidationCode | undefined;
  hasAutoFocus: boolean;
  onChangeName(name: string): void;
};

export function SpaceNameField({
  fields,
  errorCode,
  hasAutoFocus,
  onChangeName,
}: Props): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  // Focus scrolls the field into view, where its error can be read.
  useEffect(() => {
    if (errorCode) {
      inputRef.current?.focus();
    }
  }, [errorCode]);

  return (
    <ListSection>
      <View style={styles.content}>
        <IconTile icon={fields.icon} colorHex={fields.colorHex} size={84} />
        <AppTextInput
          ref={inputRef}
          label="Name"
          placeholder="Space name"
          value={fields.name}
          autoFocus={hasAutoFocus}
          returnKeyType="done"
          onChangeText={onChangeName}
          style={[
            styles.input,
            {
              backgroundColor: colors.background,
              borderColor: errorCode ? colors.danger : colors.background,
            },
          ]}
        />
        {errorCode && <FieldError message={getErrorMessage(errorCode)} />}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 8, padding: 16 },
  input: {
    alignSelf: 'stretch',
    minHeight: SPACING.minRowHeight,
    marginTop: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 20,
    textAlign: 'center',
  },
});
