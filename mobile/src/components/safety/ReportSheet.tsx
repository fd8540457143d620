import {
  reportFormSchema,
  type ReportReason,
  type ReportTargetType,
} from '@semestay/contract/safety';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  AppText,
  RadioGroup,
  Sheet,
  showToast,
  SubmitButton,
  type SheetControlProps,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendReport } from '@/lib/api/safety';

export const REPORT_CONFIRMATION = 'Thank you. Our support team will review your report.';

const titles: Record<ReportTargetType, string> = {
  user: 'Report this person',
  listing: 'Report this listing',
  message: 'Report this message',
};

const reasonOptions: { value: ReportReason; label: string }[] = [
  { value: 'scam', label: 'A scam, or payment outside the app' },
  { value: 'not_genuine', label: 'Fake, copied or misleading' },
  { value: 'harassment', label: 'Harassment or abuse' },
  { value: 'discrimination', label: 'Discrimination' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps extends SheetControlProps {
  targetType: ReportTargetType;
  targetId: string;
  onReported?: () => void;
}

export function ReportSheet({
  isOpen,
  onClose,
  targetType,
  targetId,
  onReported = () => showToast(REPORT_CONFIRMATION),
}: ReportSheetProps): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: reportFormSchema,
    defaultValues: { details: '' },
    onSubmit: async (report) => {
      await sendReport({ ...report, targetType, targetId });
      form.reset();
      onClose();
      onReported();
    },
  });
  const reason = useController({ control: form.control, name: 'reason' });

  const footer = (
    <SubmitButton
      label="Send report"
      error={submitError}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={titles[targetType]} footer={footer}>
      <AppText color="muted">
        Only our support team sees this. They won’t say who reported it.
      </AppText>
      <RadioGroup
        label="What is wrong?"
        options={reasonOptions}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error?.message}
      />
      <FormField
        control={form.control}
        name="details"
        label="What happened? (optional)"
        kind="multiline"
      />
    </Sheet>
  );
}
