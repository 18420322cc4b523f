import { SearchOutlined } from '@ant-design/icons';
import { Input } from 'antd';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { MAX_NAME_LENGTH } from '../utils/rules';

const DEBOUNCE_MS = 250;

interface SearchInputProps {
  placeholder: string;
  value: string | undefined;
  /** Receives `undefined` for blank text. */
  onSearch(text?: string): void;
}

export function SearchInput({
  placeholder,
  value = '',
  onSearch,
}: SearchInputProps): ReactNode {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    // A menu link clears the search from outside.
    if (value === '') {
      setText('');
    }
  }

  const search = text.trim();
  const submitSearch = useEffectEvent(() => onSearch(search || undefined));
  useEffect(() => {
    if (search !== value) {
      const timer = setTimeout(() => submitSearch(), DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [search, value]);

  return (
    <Input
      allowClear
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      prefix={<SearchOutlined aria-hidden />}
      maxLength={MAX_NAME_LENGTH}
      value={text}
      onChange={event => setText(event.target.value)}
      // Enter must not submit a surrounding form.
      onPressEnter={event => event.preventDefault()}
    />
  );
}
