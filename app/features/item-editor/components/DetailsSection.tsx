import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useSettings } from '@app/hooks/useSettings';

import type { ItemFormState } from '../hooks/useItemForm';
import { ContainerSuggestions } from './ContainerSuggestions';
import { FormTextField } from './FormTextField';

type Props = { form: ItemFormState };

/** The memo, and the optional fields, which start collapsed unless one has a value. */
export function DetailsSection({ form }: Props): ReactElement {
  const { values, errors } = form;
  const { currencyCode } = useSettings();
  const [isExpanded, setIsExpanded] = useState(
    values.containerName !== '' ||
      values.quantity !== '1' ||
      values.unitPrice !== '',
  );
  if (
    !isExpanded &&
    (errors.containerName || errors.quantity || errors.unitPrice)
  ) {
    setIsExpanded(true);
  }

  return (
    <ListSection>
      <FormTextField
        form={form}
        fieldName="memo"
        label="Memo"
        placeholder="Size, condition, who gave it to you…"
        multiline
      />
      <ListRow
        title="More details"
        hasChevron
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View>
          <FormTextField
            form={form}
            fieldName="containerName"
            label="Box or shelf"
            placeholder="Top shelf, blue bin…"
            returnKeyType="done"
          />
          <ContainerSuggestions
            spaceId={values.spaceId}
            typedName={values.containerName}
            onSelect={form.updateValues}
          />
        </View>
      )}
      {isExpanded && (
        <FormTextField
          form={form}
          fieldName="quantity"
          label="Quantity"
          placeholder="1"
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {isExpanded && (
        <FormTextField
          form={form}
          fieldName="unitPrice"
          label={`Price per unit (${currencyCode})`}
          placeholder="0.00"
          inputMode="decimal"
        />
      )}
    </ListSection>
  );
}
