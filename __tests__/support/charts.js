export const aBurnDown = changes => ({
  measure: 'Remaining work units',
  formatValue: String,
  series: [
    {
      name: 'Actual',
      points: [
        { day: '2027-03-01', value: 60 },
        { day: '2027-03-08', value: 64 },
        { day: '2027-03-15', value: 41 },
      ],
    },
    {
      name: 'Projection',
      dashed: true,
      tone: 'good',
      points: [
        { day: '2027-03-15', value: 41 },
        { day: '2027-04-12', value: 0 },
      ],
    },
  ],
  marker: { label: 'Target', day: '2027-04-26' },
  ...changes,
});
