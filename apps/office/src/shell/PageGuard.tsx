import { Button } from '@mantine/core';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Empty } from '../kit/Empty';

/** Keeps the menu on screen when a page fails, as one does whose code can't be fetched after an update. */
export class PageGuard extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Empty icon="cloud" text="Страница не открылась. Возможно, пропала связь или вышло обновление">
        <Button variant="light" onClick={() => window.location.reload()}>
          Обновить
        </Button>
      </Empty>
    );
  }
}
