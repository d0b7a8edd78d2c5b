import type { ReactElement } from 'react';
import { COMPANY } from '../../constants/company';
import { deviceMarks } from '../../device/locale';
import { mailAboutQuote, quoteFollowUp } from '../../rules/handoffs/messages';
import type { Quote } from '../../types/quotes';
import MailButton from '../Company/MailButton';
import PersonContact from '../Company/PersonContact';

export default function ClientContactActions({
  quote,
}: {
  quote: Quote;
}): ReactElement {
  return (
    <>
      <PersonContact
        name={quote.clientName}
        company={quote.clientCompany}
        phone={quote.clientPhone}
        mail={mailAboutQuote(quote, COMPANY)}
        mailLabel="E-mail"
      />
      {quote.status === 'sent' && (
        <MailButton
          label="Follow up"
          copyName="Copy follow-up"
          mail={quoteFollowUp(quote, COMPANY, deviceMarks)}
        />
      )}
    </>
  );
}
