import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import InquiryStanding from '../../components/Company/InquiryStanding';
import MailButton from '../../components/Company/MailButton';
import PersonContact from '../../components/Company/PersonContact';
import ActionRow from '../../components/ui/ActionRow';
import Button from '../../components/ui/Button';
import Group from '../../components/ui/Group';
import IconText from '../../components/ui/IconText';
import MissingRecord from '../../components/ui/MissingRecord';
import ScrollScreen from '../../components/ui/ScrollScreen';
import Typography from '../../components/ui/Typography';
import { COMPANY } from '../../constants/company';
import { NOT_SENT } from '../../constants/labels';
import {
  useFollowedUpMark,
  useInquiry,
  useInquiryDeletion,
} from '../../hooks/inquiries';
import { inquiryMail, inquiryReply } from '../../rules/handoffs/messages';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export default function InquiryDetail({
  navigation,
  route: { params },
}: ScreenProps<'InquiryDetail'>): ReactElement {
  const inquiry = useInquiry(params.inquiryId);
  const mark = useFollowedUpMark(params.inquiryId);
  const askToDelete = useInquiryDeletion();
  if (!inquiry) {
    return <MissingRecord title="Inquiry" noun="inquiry" record={inquiry} />;
  }

  return (
    <ScrollScreen
      title="Inquiry"
      footer={
        <Button
          label="Start quote"
          icon="file-document-plus-outline"
          onPress={() => navigation.navigate('QuoteEdit', params)}
        />
      }
    >
      <View style={styles.summary}>
        <Typography variant="display" level={2}>
          {inquiry.topic}
        </Typography>
        <InquiryStanding inquiry={inquiry} />
        <IconText icon="cellphone" text={NOT_SENT} />
      </View>
      <Group caption="From">
        <PersonContact
          name={inquiry.name}
          company={inquiry.company}
          phone={inquiry.phone}
          mail={inquiryReply(inquiry, COMPANY)}
          mailLabel="Reply"
        />
        <ActionRow
          label="Followed up"
          isChecked={inquiry.isFollowedUp}
          onPress={() => mark.run(!inquiry.isFollowedUp)}
        />
      </Group>
      <Group caption="Message">
        <Typography selectable>{inquiry.message}</Typography>
        <MailButton
          label="Compose e-mail"
          copyName="Copy inquiry"
          mail={inquiryMail(inquiry, COMPANY)}
        />
        <Typography variant="meta">{`Addressed to ${COMPANY.contact.email}, for you to send.`}</Typography>
      </Group>
      <Button
        label="Delete"
        look="dangerOutline"
        icon="trash-can-outline"
        onPress={() => askToDelete(inquiry, navigation.goBack)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: theme.space.sm } });
