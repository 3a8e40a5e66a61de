import { useRef, type ReactElement, type ReactNode } from 'react';

interface FileButtonProps {
  accept?: string;
  onSelect(file: File): void;
  children: ReactNode;
}

export function FileButton({ accept, onSelect, children }: FileButtonProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={input}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Clearing the value lets the same file raise another change event.
          target.value = '';
          if (file) onSelect(file);
        }}
      />
      <button onClick={() => input.current?.click()}>{children}</button>
    </>
  );
}
