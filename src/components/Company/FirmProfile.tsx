import type { ReactElement } from 'react';
import { COMPANY } from '../../constants/company';
import { initialsOf } from '../../rules/text';
import MarkedList from './MarkedList';

export default function FirmProfile(): ReactElement {
  const { timeline, leaders, methodology } = COMPANY;
  return (
    <>
      <MarkedList
        caption="Timeline"
        entries={timeline.map(({ year, text }) => ({
          mark: String(year),
          text,
        }))}
      />
      <MarkedList
        caption="Leadership"
        entries={leaders.map(({ name, role, bio }) => ({
          mark: initialsOf(name),
          title: name,
          subtitle: role,
          text: bio,
        }))}
      />
      <MarkedList
        caption="Methodology"
        entries={methodology.map(({ step, text }, index) => ({
          mark: String(index + 1),
          title: step,
          text,
        }))}
      />
    </>
  );
}
