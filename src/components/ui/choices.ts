/** The props of any control that picks one of a few values. */
export type ChoiceProps<Value> = {
  name: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};
