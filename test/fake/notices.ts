import { page } from './records';

/** Tests put a notice in the inbox with `state.notify`. */
export function notices(state) {
  state.notices = [];
  state.notify = (notice) => {
    const seq = state.notices.length + 1;
    state.notices.unshift({ id: String(seq), seq, read: false, createdAt: new Date(), ...notice });
    state.echo.push({ type: 'notice' });
  };

  return {
    listNotices: () => ({ ...page(state.notices), unread: state.notices.filter(({ read }) => !read).length }),
    markNoticesRead({ body }) {
      for (const notice of state.notices) notice.read ||= notice.seq <= body.upTo;
    },
  };
}
