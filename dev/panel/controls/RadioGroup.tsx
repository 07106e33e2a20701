import type { ChoiceProps } from './ChoiceProps';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={label}
              checked={optionValue === value}
              onChange={() => onChange(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
