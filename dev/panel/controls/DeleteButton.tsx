import X from 'lucide-react-native/icons/x';

export function DeleteButton({
  itemName,
  onClick,
}: {
  itemName: string;
  onClick: () => void;
}) {
  return (
    <button
      className="delete-button"
      aria-label={`Delete ${itemName}`}
      onClick={onClick}
    >
      <X size={14} aria-hidden />
    </button>
  );
}
