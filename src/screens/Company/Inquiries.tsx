import { useCallback, useState, type ReactElement } from 'react';
import InquiryRow from '../../components/Company/InquiryRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import SearchableList from '../../components/ui/SearchableList';
import { useInquiryDeletion, useInquiryList } from '../../hooks/inquiries';
import type { InquirySummary } from '../../types/inquiries';
import type { ScreenProps } from '../../types/navigation';

export default function Inquiries({
  navigation,
}: ScreenProps<'Inquiries'>): ReactElement {
  const [search, setSearch] = useState('');
  const list = useInquiryList(search);
  const askToDelete = useInquiryDeletion();
  const create = (): void => {
    // Or the new inquiry might not be listed on the way back.
    setSearch('');
    navigation.navigate('InquiryForm');
  };
  const open = useCallback(
    (inquiryId: string) => navigation.navigate('InquiryDetail', { inquiryId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: InquirySummary }) => (
      <InquiryRow inquiry={item} onOpen={open} onDelete={askToDelete} />
    ),
    [open, askToDelete],
  );

  return (
    <Screen title="Inquiries">
      <SearchableList
        plural="inquiries"
        search={search}
        onSearch={setSearch}
        list={list}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="inbox-outline"
            title="No inquiries yet"
            hint="Note down who asked for what, and follow it up later."
            action={{ label: 'Add inquiry', onPress: create }}
          />
        }
      />
      <AddButton name="New inquiry" onPress={create} />
    </Screen>
  );
}
