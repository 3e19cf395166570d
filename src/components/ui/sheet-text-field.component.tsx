import { type ComponentProps, type ReactElement, useState } from 'react';

import { TextField } from './text-field.component';

interface SheetTextFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'defaultValue'
> {
  /** Read once. A later change would replace what the user has typed. */
  initialText: string;
  onChangeText: (text: string) => void;
}

/** Holds its own text, because a sheet's props arrive one render late and break composition. */
export function SheetTextField({
  initialText,
  onChangeText,
  ...props
}: SheetTextFieldProps): ReactElement {
  const [text, setText] = useState(initialText);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return <TextField autoFocus value={text} onChangeText={changeText} {...props} />;
}
