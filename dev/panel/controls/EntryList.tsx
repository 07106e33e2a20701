import { DeleteButton } from './DeleteButton';

const MAX_ROW_COUNT = 20;

interface Row {
  title: string;
  /** Empty details are left out. */
  details: (string | false | null | undefined)[];
  notes?: string;
  color?: string;
}

interface EntryListProps<Item> {
  /** Oldest first. */
  items: Item[];
  emptyText: string;
  describeItem: (item: Item) => Row;
  /** Receives the remaining items after a deletion. */
  onChange: (items: Item[]) => void;
}

/** Lists the latest `items`, newest first. */
export function EntryList<Item>({
  items,
  emptyText,
  describeItem,
  onChange,
}: EntryListProps<Item>) {
  if (items.length === 0) return <p className="hint">{emptyText}</p>;
  const latestItems = items.slice(-MAX_ROW_COUNT).reverse();
  const hiddenCount = items.length - latestItems.length;

  return (
    <>
      <ul className="entry-list">
        {latestItems.map((item, index) => {
          const { title, details, notes, color } = describeItem(item);
          return (
            <li key={index} title={notes}>
              <div style={{ borderColor: color }}>
                <h3>{title}</h3>
                <p className="hint">{details.filter(Boolean).join(' · ')}</p>
              </div>
              <DeleteButton
                itemName={title}
                onClick={() => onChange(items.filter(other => other !== item))}
              />
            </li>
          );
        })}
      </ul>
      {hiddenCount > 0 && (
        <p className="hint">and {hiddenCount.toLocaleString()} more</p>
      )}
    </>
  );
}
