import { useState, type ReactNode } from 'react';
import { useSpendCode } from '@/hooks/card';
import { useSecondsUntil } from '@/hooks/clock';
import { useOnline } from '@/hooks/queries';
import { formatSpan } from '@/utils/dates';
import { BigCode, Button, Note, Panel, Sheet, Txt } from '../common';

function LiveCode({ code, expiresAt, onRenew }: { code: string; expiresAt: string; onRenew(): void }): ReactNode {
  const seconds = useSecondsUntil(expiresAt);
  if (seconds === 0) return <Button title="Получить новый код" onPress={onRenew} />;
  return (
    <Panel tone="primary" className="gap-2">
      <BigCode code={code} />
      <Txt
        kind="caption"
        tone="neutral"
        className="text-center"
      >{`Действует ещё ${formatSpan(seconds * 1000)}, на одну покупку`}</Txt>
    </Panel>
  );
}

/** The one-use code without which a till won't spend bonuses. */
export function SpendCode(): ReactNode {
  const [open, setOpen] = useState(false);
  const { data, mutate, isPending } = useSpendCode();
  const request = (): void => mutate(undefined, { onSuccess: () => setOpen(true) });
  return (
    <>
      {useOnline() ? (
        <Button look="soft" glyph="pin" title="Потратить бонусы на кассе" busy={isPending} onPress={request} />
      ) : (
        <Note glyph="sms" text="Чтобы потратить бонусы без интернета, попросите кассира прислать код в СМС." />
      )}
      <Sheet open={open} title="Назовите код кассиру" onClose={() => setOpen(false)}>
        {data && <LiveCode {...data} onRenew={request} />}
      </Sheet>
    </>
  );
}
