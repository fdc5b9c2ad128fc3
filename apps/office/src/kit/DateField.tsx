import '@mantine/dates/styles.css';
import 'dayjs/locale/ru';
import { ActionIcon, Popover, TextInput } from '@mantine/core';
import { DatePicker } from '@mantine/dates';
import { useDisclosure } from '@mantine/hooks';
import { IconCalendar } from '@tabler/icons-react';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useField } from './fields';
import { parseDate } from './parse-date';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const CALENDAR_LABELS = {
  previousMonth: 'Предыдущий месяц',
  nextMonth: 'Следующий месяц',
  previousYear: 'Предыдущий год',
  nextYear: 'Следующий год',
};

function CalendarButton({ date, onPick }: { date: string | undefined; onPick(date: string): void }): ReactNode {
  const [isOpen, { toggle, close }] = useDisclosure();
  return (
    <Popover opened={isOpen} onDismiss={close} position="bottom-end" shadow="md">
      <Popover.Target>
        <ActionIcon
          variant="subtle"
          color="neutral"
          aria-label="Календарь"
          // Keeps Escape from also closing the enclosing drawer or modal.
          data-mantine-stop-propagation={isOpen}
          onClick={toggle}
          onBlur={close}
          onKeyDown={({ key }) => key === 'Escape' && close()}
        >
          <IconCalendar size={18} />
        </ActionIcon>
      </Popover.Target>
      {/* Focus stays on the button, whose blur closes the calendar. */}
      <Popover.Dropdown onMouseDown={(event) => event.preventDefault()}>
        <DatePicker
          locale="ru"
          maxLevel="year"
          weekendDays={[]}
          hideOutsideDates
          ariaLabels={CALENDAR_LABELS}
          defaultDate={date}
          value={date ?? null}
          onChange={(pickedDate) => {
            if (pickedDate) onPick(pickedDate);
            close();
          }}
        />
      </Popover.Dropdown>
    </Popover>
  );
}

interface Props {
  name: string;
  label: string;
  description?: string;
  withTime?: boolean;
}

/**
 * Holds `YYYY-MM-DD`, or with `withTime` an ISO timestamp shown in local time, or null while the text is invalid.
 * A native date input follows the browser's language, and in English would read 05.01 as May 1.
 */
export function DateField({ withTime = false, ...inputProps }: Props): ReactNode {
  const field = useField(inputProps.name);
  const displayFormat = withTime ? 'DD.MM.YYYY HH:mm' : 'DD.MM.YYYY';
  const placeholder = withTime ? 'ДД.ММ.ГГГГ ЧЧ:ММ' : 'ДД.ММ.ГГГГ';
  const [text, setText] = useState(field.value ? dayjs(field.value).format(displayFormat) : '');
  const parsedDate = parseDate(text, { withTime });

  function changeText(newText: string): void {
    const newDate = parseDate(newText, { withTime });
    setText(newText);
    if (!newDate) field.onChange(null);
    else field.onChange(withTime ? newDate.toISOString() : newDate.format(ISO_DATE_FORMAT));
  }

  function pickDate(date: string): void {
    const time = parsedDate?.format('HH:mm') ?? '00:00';
    changeText(dayjs(`${date}T${time}`).format(displayFormat));
  }

  return (
    <TextInput
      {...inputProps}
      {...field}
      autoComplete="off"
      placeholder={placeholder}
      value={text}
      error={field.error && !parsedDate ? `Введите дату как ${placeholder}` : field.error}
      onChange={({ target }) => changeText(target.value)}
      rightSection={<CalendarButton date={parsedDate?.format(ISO_DATE_FORMAT)} onPick={pickDate} />}
    />
  );
}
