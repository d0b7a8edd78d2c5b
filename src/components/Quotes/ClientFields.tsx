import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckedForm } from '../../hooks/forms';
import { useClients } from '../../hooks/quotes';
import { typedClient } from '../../rules/quotes/form';
import { theme } from '../../theme';
import type { Client, TypedQuote } from '../../types/quotes';
import Chip from '../ui/Chip';
import ChipStrip from '../ui/ChipStrip';
import FormText from '../ui/FormText';
import Group from '../ui/Group';
import Typography from '../ui/Typography';

type Props = { form: CheckedForm<TypedQuote> };

function labelOf({ clientCompany, clientName }: Client): string {
  return clientName ? `${clientCompany} · ${clientName}` : clientCompany;
}

function ClientFields({ form }: Props): ReactElement {
  const { control } = form;
  const [search, setSearch] = useState('');
  const clients = useClients(search);

  function fillWith(client: Client): void {
    for (const [name, value] of Object.entries(typedClient(client))) {
      form.setValue(name as keyof Client, value, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Group caption="Client">
      {/* Always the same height, so that the fields stay put while matches come and go. */}
      <View style={styles.suggestions}>
        {clients?.length === 0 ? (
          <Typography variant="secondary">
            {search
              ? 'No earlier client matches.'
              : 'Clients you have quoted will appear here.'}
          </Typography>
        ) : (
          <ChipStrip name={search ? 'Matching clients' : 'Recent clients'}>
            {clients?.map(client => (
              <Chip
                key={labelOf(client)}
                label={labelOf(client)}
                onPress={() => fillWith(client)}
              />
            ))}
          </ChipStrip>
        )}
      </View>
      <FormText
        control={control}
        name="clientName"
        label="Client name"
        kind="name"
        onChangeText={setSearch}
      />
      <FormText
        control={control}
        name="clientCompany"
        label="Company"
        kind="name"
        onChangeText={setSearch}
      />
      <FormText
        control={control}
        name="clientEmail"
        label="E-mail"
        kind="email"
      />
      <FormText
        control={control}
        name="clientPhone"
        label="Phone"
        kind="phone"
      />
    </Group>
  );
}

export default memo(ClientFields);

const styles = StyleSheet.create({
  suggestions: {
    minHeight: theme.target,
    justifyContent: 'center',
    marginTop: -theme.space.sm,
    marginBottom: -theme.space.xs,
  },
});
