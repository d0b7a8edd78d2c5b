import { Fragment, type ReactElement } from 'react';
import Divider from '../ui/Divider';
import Group from '../ui/Group';
import MarkedRow, { type MarkedRowProps } from './MarkedRow';

type Props = { caption: string; entries: MarkedRowProps[] };

export default function MarkedList({
  caption,
  entries,
}: Props): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  return (
    <Group caption={caption}>
      {entries.map((entry, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <MarkedRow {...entry} />
        </Fragment>
      ))}
    </Group>
  );
}
