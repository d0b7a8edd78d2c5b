import { useState, type ReactElement } from 'react';
import FormScreen from '../../components/ui/FormScreen';
import FormText from '../../components/ui/FormText';
import Group from '../../components/ui/Group';
import SaveOrCancel from '../../components/ui/SaveOrCancel';
import { newId } from '../../device/ids';
import { useCheckedForm } from '../../hooks/forms';
import { useSaveInquiry } from '../../hooks/inquiries';
import {
  BLANK_INQUIRY,
  inquiryInputOf,
  inquirySchema,
} from '../../rules/inquiries';
import type { ScreenProps } from '../../types/navigation';

export default function InquiryForm({
  navigation,
}: ScreenProps<'InquiryForm'>): ReactElement {
  const [inquiryId] = useState(newId);
  const form = useCheckedForm(inquirySchema, BLANK_INQUIRY);
  const { control } = form;
  const save = useSaveInquiry(inquiryId);

  const submit = (): void =>
    form.submit(typed => {
      save.run(inquiryInputOf(typed), () => {
        form.isSettled.current = true;
        navigation.replace('InquiryDetail', { inquiryId });
      });
    });

  return (
    <FormScreen
      title="New inquiry"
      form={form}
      footer={<SaveOrCancel onSave={submit} isBusy={save.isBusy} />}
    >
      <Group caption="From">
        <FormText control={control} name="name" label="Name" kind="name" />
        <FormText
          control={control}
          name="company"
          label="Company"
          kind="name"
        />
        <FormText control={control} name="email" label="E-mail" kind="email" />
        <FormText
          control={control}
          name="phone"
          label="Phone"
          kind="phone"
          hint="Optional."
        />
      </Group>
      <Group caption="Inquiry">
        <FormText control={control} name="topic" label="Topic" />
        <FormText
          control={control}
          name="message"
          label="Message"
          kind="paragraphs"
          hint="Saving keeps it on this device. Nothing is sent."
        />
      </Group>
    </FormScreen>
  );
}
