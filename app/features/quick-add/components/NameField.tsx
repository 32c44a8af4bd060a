import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppTextInput } from '@app/components/AppTextInput';
import { Button } from '@app/components/Button';
import { FieldError } from '@app/components/FieldError';
import { itemFieldsSchema, MAX_ITEM_NAME_LENGTH } from '@app/domain/item';
import type { BatchPhoto } from '@app/domain/photoBatch';
import { describeLengthLimit } from '@app/domain/validationMessages';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = {
  photo: BatchPhoto;
  submitLabel: string;
  isBusy: boolean;
  onChangeName(name: string): void;
  /** Called only with a valid name. */
  onSubmit(): void;
};

/** One input serves every photo, because remounting it would close the keyboard. */
export function NameField({
  photo,
  submitLabel,
  isBusy,
  onChangeName,
  onSubmit,
}: Props): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [rejectedPhotoId, setRejectedPhotoId] = useState<string | null>(null);
  const { name } = photo.fields;
  const errorCode =
    itemFieldsSchema.shape.name.safeParse(name).error?.issues[0]?.message;

  useEffect(() => {
    if (!isBusy) {
      inputRef.current?.focus();
    }
  }, [photo.id, isBusy]);

  function submitName(): void {
    setRejectedPhotoId(errorCode ? photo.id : null);
    if (!errorCode) {
      onSubmit();
    }
  }

  return (
    <>
      <View style={[styles.row, { backgroundColor: colors.surface }]}>
        <AppTextInput
          ref={inputRef}
          label="Name"
          placeholder="What is it?"
          value={name}
          readOnly={isBusy}
          autoFocus
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          // react-native-web knows only this older form of submitBehavior.
          blurOnSubmit={false}
          onChangeText={onChangeName}
          onSubmitEditing={submitName}
          style={styles.input}
        />
        <Button
          label={submitLabel}
          isBusy={isBusy}
          onPress={submitName}
          style={styles.button}
        />
      </View>
      {errorCode === 'required' && rejectedPhotoId === photo.id && (
        <FieldError message="Type a name, or tap Done to name it later." />
      )}
      {errorCode === 'too_long' && (
        <FieldError
          message={describeLengthLimit('the name', MAX_ITEM_NAME_LENGTH)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADIUS.section },
  input: { flex: 1, paddingLeft: 14 },
  button: {
    minHeight: SPACING.minTouchTarget,
    marginHorizontal: 7,
    marginVertical: 5,
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
  },
});
