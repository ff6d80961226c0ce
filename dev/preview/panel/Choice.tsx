interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function Choice<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="choice">
        {options.map(option => (
          <button
            key={option.label}
            aria-pressed={option.value === selectedValue}
            onClick={() => onSelect(option.value)}
          >
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}
