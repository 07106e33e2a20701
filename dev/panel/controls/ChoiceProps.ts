export type Options<Value> = readonly (readonly [
  value: Value,
  label: string,
])[];

export interface ChoiceProps<Value> {
  label: string;
  options: Options<Value>;
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
}
