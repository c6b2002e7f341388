import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconButton } from '../../../components/IconButton';
import { StackScreen } from '../../../components/StackScreen';
import { useToast } from '../../../components/ToastProvider';
import type { DrinkEntry } from '../../../domain/drinks/drink';
import {
  createDrinkFormSchema,
  createEmptyFormValues,
  getDrinkFormValues,
} from '../../../domain/drinks/drinkForm';
import { formatDrinkTitle } from '../../../domain/drinks/drinkText';
import { useDrinkActions } from '../../../hooks/useDrinkActions';
import { useServices } from '../../../services/ServicesContext';
import {
  useAddDrinkMutation,
  useUpdateDrinkMutation,
} from '../../../store/drinks/drinksApi';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useDrinkPub } from '../hooks/useDrinkPub';
import { MeasureFields } from './MeasureFields';
import { NameField } from './NameField';
import { NotesField } from './NotesField';
import { RatingInput } from './RatingInput';
import { SaveBar } from './SaveBar';
import { SelectField } from './SelectField';
import { TimeField } from './TimeField';
import { TypeChips } from './TypeChips';

const PUB_SOURCE_LABELS = { crawl: 'Current stop', nearest: 'Nearest pub' };

interface DrinkFormProps {
  /** Null when adding a drink. */
  drink: DrinkEntry | null;
  chosenPubId: string | null | undefined;
}

export function DrinkForm({ drink, chosenPubId }: DrinkFormProps) {
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const [addDrink, addition] = useAddDrinkMutation();
  const [updateDrink, update] = useUpdateDrinkMutation();
  const { removeDrink } = useDrinkActions();
  const { pubId, pubName, pubSource } = useDrinkPub(drink, chosenPubId);
  const schema = useMemo(
    () => createDrinkFormSchema(() => clock.getNow(), drink?.loggedAt),
    [clock, drink],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: drink
      ? getDrinkFormValues(drink)
      : createEmptyFormValues(clock.getNow()),
  });
  const { isDirty, isSubmitting } = form.formState;
  const confirmation = useDiscardConfirmation(
    isDirty || (drink !== null && pubId !== drink.pubId),
  );

  const submitForm = form.handleSubmit(
    async values => {
      const input = { ...values, pubId };
      const { error } = await (drink
        ? updateDrink({ drink, input })
        : addDrink(input));
      haptics.playFeedback(error ? 'error' : 'selection');
      if (!error) {
        showToast({
          message: `${formatDrinkTitle(input)} ${drink ? 'updated' : 'logged'}`,
        });
        confirmation.closeWithoutConfirmation();
      }
    },
    () => haptics.playFeedback('error'),
  );

  async function handleDelete() {
    if (drink && (await removeDrink(drink))) {
      confirmation.closeWithoutConfirmation();
    }
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={drink ? 'Edit drink' : 'Add drink'}
        backLabel="Cancel"
        headerAction={
          drink && (
            <IconButton
              icon={faTrashCan}
              color="dangerText"
              accessibilityLabel="Delete drink"
              onPress={handleDelete}
            />
          )
        }
        footer={
          <SaveBar
            isSaving={isSubmitting}
            hasFailed={addition.isError || update.isError}
            onSave={submitForm}
          />
        }
      >
        <FormScrollView>
          <TypeChips />
          <NameField />
          <MeasureFields />
          <Controller
            control={form.control}
            name="rating"
            render={({ field }) => (
              <Field label="Rating">
                <RatingInput rating={field.value} onChange={field.onChange} />
              </Field>
            )}
          />
          <SelectField
            label="Pub"
            value={pubName}
            placeholder="Choose a pub (optional)"
            suffix={pubSource ? PUB_SOURCE_LABELS[pubSource] : undefined}
            onPress={() => navigation.navigate('ChooseDrinkPub')}
          />
          <TimeField />
          <NotesField />
        </FormScrollView>
      </StackScreen>
      {confirmation.isConfirming && (
        <Dialog
          title={drink ? 'Discard your changes?' : 'Discard this drink?'}
          message="What you entered hasn't been saved."
          actions={[
            {
              label: 'Discard',
              variant: 'danger',
              onPress: confirmation.discardChanges,
            },
          ]}
          closeLabel="Keep editing"
          onClose={confirmation.keepChanges}
        />
      )}
    </FormProvider>
  );
}
