import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { crawlNameSchema, type Crawl } from '../domain/crawls/crawl';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

const formSchema = z.object({ name: crawlNameSchema });

interface CrawlNameDialogProps {
  title: string;
  submitLabel: string;
  initialName: string;
  /** Resolves to the saved crawl, or to null on a failure, which keeps the dialog open. */
  onSubmit: (name: string) => Promise<Crawl | null>;
  onClose: () => void;
}

export function CrawlNameDialog({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onClose,
}: CrawlNameDialogProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    if (await onSubmit(name)) {
      onClose();
    }
  });

  return (
    <Dialog
      title={title}
      actions={[
        {
          label: submitLabel,
          isBusy: formState.isSubmitting,
          onPress: submitForm,
        },
      ]}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Crawl name"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
            returnKeyType="done"
            autoFocus
            selectTextOnFocus
          />
        )}
      />
    </Dialog>
  );
}
